import { addConversation } from '@/dev/seed/addConversation';
import { addOffer } from '@/dev/seed/addOffer';
import { addSavedWatch } from '@/dev/seed/addSaved';
import { EDIT_RATE_LIMIT } from '@/domain/listings/limits';
import { duplicateAndReverse } from '../support/IsolatedBackend';
import { SellerDriver } from '../support/SellerDriver';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
let seller;

beforeEach(async () => {
  seller = new SellerDriver(backend, await backend.createUser());
});

const createListing = (overrides = {}) =>
  backend.createListing(seller.account, { priceIls: 40_000, ...overrides });
const updateStock = (changes) => backend.callFunction(seller.account, 'updateStock', { changes });
const buildReprice = ({ id }, priceIls = 36_000) => ({ id, action: 'reprice', priceIls });
const countInterest = ({ id }) =>
  backend.callFunction(seller.account, 'countListingInterest', { ids: [id] });

test('a new price is public only after the safety check', async () => {
  const listing = await createListing();
  await updateStock([buildReprice(listing)]);
  expect((await seller.readListing(listing.id)).listing.priceIls).toBe(40_000);
  await backend.deliverTriggers();
  expect((await seller.readListing(listing.id)).listing.priceIls).toBe(36_000);
});

test('a repeated reprice alerts a saver once per listing', async () => {
  const buyer = await backend.createUser();
  const listings = [await createListing(), await createListing()];
  for (const listing of listings) await addSavedWatch(backend.server, buyer.id, listing);
  await backend.deliverTriggers();

  const changes = listings.map((listing) => buildReprice(listing));
  await updateStock(changes);
  await backend.deliverTriggers(duplicateAndReverse);
  await updateStock(changes);
  await backend.deliverTriggers(duplicateAndReverse);
  expect(await backend.readPushes(buyer)).toHaveLength(2);
});

test('a reprice keeps an edit that is still unchecked', async () => {
  const listing = await createListing();
  await seller.editListing(listing.id, { description: 'Serviced.' });
  await updateStock([buildReprice(listing)]);
  await backend.deliverTriggers();
  expect((await seller.readListing(listing.id)).listing).toMatchObject({
    description: 'Serviced.',
    priceIls: 36_000,
  });
});

test('each change in a batch has its own result', async () => {
  const results = await updateStock([
    buildReprice(await createListing()),
    buildReprice(await createListing(), 999),
    buildReprice(await createListing({ status: 'sold' })),
    buildReprice(await backend.createListing(await backend.createUser())),
  ]);
  expect(results.map(({ error }) => error?.code)).toEqual([
    undefined,
    'dealer.errors.priceRange',
    'listings.errors.status.sold',
    'common.errors.notFound',
  ]);
});

test('a listing with a held edit is not repriced', async () => {
  const listing = await createListing();
  await seller.editListing(listing.id, { description: 'Lowballers can fuck off' });
  await backend.deliverTriggers();
  expect(await updateStock([buildReprice(listing)])).toMatchObject([
    { error: { code: 'listings.errors.status.pending' } },
  ]);
});

test.each([
  ['pause', 'active', 'paused'],
  ['resume', 'paused', 'active'],
])('%s applies to every listing in the batch', async (action, status, expectedStatus) => {
  const listings = [await createListing({ status }), await createListing({ status })];
  await updateStock(listings.map(({ id }) => ({ id, action })));
  expect(await backend.readCollection('listings')).toMatchObject([
    { status: expectedStatus },
    { status: expectedStatus },
  ]);
});

test('every repriced listing counts towards the daily edit limit', async () => {
  await backend.db
    .doc(`users/${seller.account.id}/quotas/${EDIT_RATE_LIMIT.name}`)
    .set({ windowStart: backend.server.now(), count: EDIT_RATE_LIMIT.max - 1 });
  const changes = [buildReprice(await createListing()), buildReprice(await createListing())];
  await expect(updateStock(changes)).rejects.toMatchObject({
    code: 'listings.errors.tooManyEdits',
  });
});

test("interest counts saves and buyers' offers, but not the seller's counters", async () => {
  const listing = await createListing();
  const [buyer, otherBuyer] = [await backend.createUser(), await backend.createUser()];
  await addSavedWatch(backend.server, buyer.id, listing);
  await addSavedWatch(backend.server, otherBuyer.id, listing);
  const conversation = await addConversation(backend.server, listing, buyer.id);
  await addOffer(backend.server, conversation, 35_000, { status: 'declined' });
  await addOffer(backend.server, conversation, 38_000, { madeBy: 'seller', isCounter: true });
  expect(await countInterest(listing)).toEqual({ [listing.id]: { saveCount: 2, offerCount: 1 } });
});

test("interest omits another seller's listing", async () => {
  expect(await countInterest(await backend.createListing(await backend.createUser()))).toEqual({});
});
