import {
  prepareListingRemoval,
  prepareListingRestore,
  prepareRevisionDecision,
  syncSellerVisibility,
} from '@/functions/src/listings/moderateListing';
import { readAlerts } from '../support/readAlerts';
import { SellerDriver } from '../support/SellerDriver';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
let seller;

beforeEach(async () => {
  seller = new SellerDriver(backend, await backend.createUser());
});

/** Resolves to false when `prepareWrite` has nothing to write. */
const commitWrite = (prepareWrite, ...args) =>
  backend.db.runTransaction(async (tx) => {
    const deferredWrite = await prepareWrite(backend.server, tx, ...args);
    deferredWrite?.();
    return deferredWrite !== null;
  });

describe('a held revision', () => {
  let id;

  beforeEach(async () => {
    id = await seller.submitListing({ description: 'Lowballers can fuck off' });
    await backend.deliverTriggers();
  });

  const decideRevision = (approved) =>
    commitWrite(prepareRevisionDecision, {
      listingId: id,
      revision: 1,
      approved,
      reason: 'Reviewed.',
    });

  test('is published on approval', async () => {
    await decideRevision(true);
    expect((await seller.readListing(id)).listing).toMatchObject({
      status: 'active',
      thumbUrl: expect.stringContaining('/thumbs/'),
    });
  });

  test("is rejected with the moderator's reason", async () => {
    await decideRevision(false);
    expect(await seller.readListing(id)).toMatchObject({
      listing: { status: 'rejected' },
      review: { rejections: [{ reason: 'moderator', text: 'Reviewed.' }] },
    });
  });

  test('alerts the seller to its approval even when the trigger is lost', async () => {
    await decideRevision(true);
    await backend.runJobs('retryListingReviews');
    expect(await readAlerts(backend, seller.account)).toMatchObject([
      { outcome: 'held' },
      { outcome: 'approved' },
    ]);
  });

  test('cannot be decided after a newer revision is held', async () => {
    await seller.editListing(id, { priceIls: 40_000 });
    await backend.deliverTriggers();
    expect(await decideRevision(true)).toBe(false);
  });

  test('is not held again for the words that a moderator approved', async () => {
    await decideRevision(true);
    await seller.editListing(id, { priceIls: 40_000 });
    await backend.deliverTriggers();
    expect((await seller.readListing(id)).listing.priceIls).toBe(40_000);
  });

  test('is checked as a new revision when a removal is reversed', async () => {
    await commitWrite(prepareListingRemoval, id, 'Replica.');
    await commitWrite(prepareListingRestore, id);
    await backend.deliverTriggers();
    expect((await seller.readListing(id)).review).toMatchObject({ revision: 2, verdict: 'held' });
  });
});

test('a removal stores its reason for the seller', async () => {
  const { id } = await backend.createListing(seller.account);
  await commitWrite(prepareListingRemoval, id, 'Replica.');
  expect(await seller.readListing(id)).toMatchObject({
    listing: { status: 'removed' },
    review: { removal: { reason: 'Replica.' } },
  });
});

test('a second removal writes nothing', async () => {
  const { id } = await backend.createListing(seller.account, { status: 'removed' });
  expect(await commitWrite(prepareListingRemoval, id, 'Replica.')).toBe(false);
});

test.each(['pending', 'active', 'paused', 'sold', 'rejected'])(
  'reversing a removal returns the listing to %s',
  async (status) => {
    const { id } = await backend.createListing(seller.account, { status });
    await commitWrite(prepareListingRemoval, id, 'Replica.');
    await commitWrite(prepareListingRestore, id);
    expect(await seller.readListing(id)).toMatchObject({
      listing: { status, version: 3 },
      review: { removal: null },
    });
  },
);

test.each([true, false])(
  'syncSellerVisibility copies suspended: %s to every listing',
  async (suspended) => {
    await backend.createListing(seller.account, { hidden: !suspended });
    await backend.createListing(seller.account, { hidden: !suspended, status: 'paused' });
    await backend.db.doc(`users/${seller.account.id}`).update({ suspended });
    await syncSellerVisibility(backend.server, seller.account.id);
    expect(await backend.readCollection('listings')).toMatchObject([
      { hidden: suspended },
      { hidden: suspended },
    ]);
  },
);
