import { existsSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { decodeSnapshot } from '@/domain/catalogue/decodeSnapshot';
import { listingById } from '@/domain/catalogue/lookups';
import { DAY } from '@/domain/time/durations';
import { readSnapshot } from '@/functions/src/catalogue/snapshotStore';
import { DATABASE_FORMAT_VERSION } from '@/functions/src/format/recordDatabaseFormat';
import { DATA_INVENTORY } from '@/functions/src/privacy/dataInventory';
import { createAlertsService } from '@/services/alerts/createAlertsService';
import { createBlocksService } from '@/services/blocks/createBlocksService';
import { createChatService } from '@/services/chat/createChatService';
import { createListingsService } from '@/services/listings/createListingsService';
import { createOffersService } from '@/services/offers/createOffersService';
import { createPricingService } from '@/services/pricing/createPricingService';
import { createSalesService } from '@/services/sales/createSalesService';
import { createSavedService } from '@/services/saved/createSavedService';
import dataExportV1 from '../formats/dataExport.v1.json';
import fixtureV1 from '../formats/firestore.v1.json';
import { importDocuments } from '../formats/firestoreFixture';
import {
  findPathsContaining,
  getCollectionName,
  readAllDocuments,
} from '../support/readAllStoredData';
import { SellerDriver } from '../support/SellerDriver';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const FORMAT_PATH = 'databaseFormat/current';

const backend = setUpIsolatedBackend();

describe('recordDatabaseFormat', () => {
  test('writes the current version if none is stored', async () => {
    await backend.runJobs('recordDatabaseFormat');
    expect(await backend.readDocument(FORMAT_PATH)).toMatchObject({
      version: DATABASE_FORMAT_VERSION,
    });
  });

  test('keeps a stored version', async () => {
    await backend.db.doc(FORMAT_PATH).set({ version: 0 });
    await backend.runJobs('recordDatabaseFormat');
    expect(await backend.readDocument(FORMAT_PATH)).toMatchObject({ version: 0 });
  });
});

test('the current version has a fixture', () => {
  expect(existsSync(`test/formats/firestore.v${DATABASE_FORMAT_VERSION}.json`)).toBe(true);
});

test('the fixture has a document of every collection', () => {
  expect(new Set(Object.keys(fixtureV1.documents).map(getCollectionName))).toEqual(
    new Set(DATA_INVENTORY.map(({ collection }) => collection)),
  );
});

describe('a version 1 database', () => {
  const { ids, documents, generatedAt } = fixtureV1;
  const { email } = documents[`users/${ids.user}/private/account`];
  const user = { id: ids.user, email, emailConfirmed: false, role: 'user' };
  const seller = new SellerDriver(backend, user);

  const connectService = (createService) => createService({ db: backend.getClient(user) });
  const readConversation = (id) => backend.readDocument(`conversations/${id}`);
  const readOffer = (id) => backend.readDocument(`offers/${id}`);

  function readFirstValue(subscribe, ...args) {
    let unsubscribe;
    return new Promise((next, error) => {
      unsubscribe = subscribe(...args, { next, error });
    }).finally(() => unsubscribe());
  }

  // The rules use the real clock, so the timestamps are moved to the present.
  beforeEach(() => importDocuments(backend.db, documents, Date.now() - Date.parse(generatedAt)));

  test.each([
    ['watchAlerts', createAlertsService, [ids.user, 10]],
    ['watchBlocks', createBlocksService, [ids.user]],
    ['watchInbox', createChatService, [ids.user, 'offers', 10]],
    ['watchMessages', createChatService, [ids.sellingChat, 10]],
    ['watchOffers', createOffersService, [documents[`conversations/${ids.sellingChat}`], 10]],
    ['watchRecentlySold', createSalesService, [10]],
    ['watchSavedSearches', createSavedService, [ids.user]],
    ['watchSavedWatches', createSavedService, [ids.user]],
    ['watchSellerListings', createListingsService, [ids.user, 10]],
    ['watchSellerReviews', createListingsService, [ids.user, 10]],
    ['watchTopModels', createPricingService, [10]],
    ['watchEntries', createPricingService, ['rolex--submariner']],
  ])('has results for %s', async (method, createService, args) => {
    expect(await readFirstValue(connectService(createService)[method], ...args)).not.toEqual([]);
  });

  test('has a readable catalogue snapshot', async () => {
    const { bytes } = await readSnapshot(backend.db);
    const catalogue = decodeSnapshot(gunzipSync(bytes).toString());
    expect(listingById(catalogue, ids.listing)).toMatchObject({ priceIls: 45_000, tier: 'gold' });
  });

  test('accepts a message in a conversation', async () => {
    const conversation = await readConversation(ids.sellingChat);
    await connectService(createChatService).sendMessage({
      id: 'message1',
      conversation,
      senderId: user.id,
      text: 'Hello',
    });
    await backend.deliverTriggers();
    expect(await readConversation(ids.sellingChat)).toMatchObject({
      lastMessage: { text: 'Hello' },
    });
  });

  test('allows the buyer to withdraw an offer', async () => {
    await connectService(createOffersService).withdrawOffer(await readOffer(ids.sentOffer));
    expect(await readOffer(ids.sentOffer)).toMatchObject({ status: 'withdrawn' });
  });

  test('allows a saved watch to be removed', async () => {
    const saved = connectService(createSavedService);
    await saved.removeWatch(user.id, ids.counterpartListing);
    expect(await readFirstValue(saved.watchSavedWatches, user.id)).toEqual([]);
  });

  test('allows the seller to accept an offer', async () => {
    await backend.callFunction(user, 'answerOffer', {
      offerId: ids.receivedOffer,
      action: 'accept',
    });
    expect(await readOffer(ids.receivedOffer)).toMatchObject({ status: 'accepted' });
  });

  test('alerts a saver to an edit that lowers the price', async () => {
    await seller.editListing(ids.listing, { priceIls: 42_000 });
    await backend.deliverTriggers();
    expect(backend.readPushes({ id: ids.counterpart }).at(-1).body).toContain('45,000 → 42,000');
  });

  test('counts a new sale with the stored one', async () => {
    await backend.callFunction(user, 'markSold', { listingId: ids.listing, soldPriceIls: 44_000 });
    await backend.deliverTriggers();
    expect(await backend.readCollection('indexModels')).toMatchObject([{ salesCount: 2 }]);
  });

  test('has its offers and tiers expired by the jobs', async () => {
    backend.advanceTime(8 * DAY);
    await backend.runJobs();
    expect(await readOffer(ids.receivedOffer)).toMatchObject({ status: 'expired' });
    expect(await seller.readListing(ids.listing)).toMatchObject({ listing: { tier: 'none' } });
  });

  test('exports user data with every field of a version 1 export', async () => {
    const parseWithoutDates = (json) =>
      JSON.parse(json, (key, value) => (key.endsWith('At') ? typeof value : value));
    const { json } = await backend.callFunction(user, 'exportUserData', null);
    expect(parseWithoutDates(json)).toMatchObject(parseWithoutDates(JSON.stringify(dataExportV1)));
  });

  test("keeps a deleted user's name only in report evidence", async () => {
    await backend.callFunction(user, 'deleteAccount', { userId: user.id });
    await backend.deliverTriggers();
    const { displayName } = documents[`users/${user.id}`];
    expect(findPathsContaining(await readAllDocuments(backend.db), [displayName, email])).toEqual([
      `reports/${ids.report}`,
    ]);
  });
});
