import { generateId } from '@/dev/seed/generateId';
import { EDIT_RATE_LIMIT, LISTING_LIMITS, NEW_LISTING_RATE_LIMIT } from '@/domain/listings/limits';
import { SellerDriver } from '../support/SellerDriver';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
let seller;

beforeEach(async () => {
  seller = new SellerDriver(backend, await backend.createUser());
});

const exhaustQuota = ({ name, max }) =>
  backend.db
    .doc(`users/${seller.account.id}/quotas/${name}`)
    .set({ windowStart: backend.server.now(), count: max });

test('a new listing is pending until the check runs', async () => {
  const id = await seller.submitListing();
  expect(await seller.readListing(id)).toMatchObject({
    listing: { status: 'pending', publishedAt: null },
    review: { revision: 1, verdict: 'unchecked' },
  });
});

test('three concurrent submissions with one id create one revision', async () => {
  const content = await backend.buildListingContent(seller.account);
  const input = { id: generateId(), content, stockNumber: null };
  await Promise.all(
    [1, 2, 3].map(() => backend.callFunction(seller.account, 'submitListing', input)),
  );
  expect(await backend.readCollection('listings')).toHaveLength(1);
  expect((await seller.readListing(input.id)).review.revision).toBe(1);
});

test('the submitted text is normalized', async () => {
  const id = await seller.submitListing({
    brand: ' רולקס ',
    model: 'submariner',
    reference: ' ',
    description: 'Full\u202e  set\n\n\n\nUnpolished ',
  });
  expect((await seller.readListing(id)).listing).toMatchObject({
    brand: 'Rolex',
    model: 'Submariner',
    reference: null,
    description: 'Full set\n\nUnpolished',
  });
});

test('server-owned fields in the content are ignored', async () => {
  const id = await seller.submitListing({ tier: 'diamond', sellerId: 'other', hidden: true });
  await backend.deliverTriggers();
  expect((await seller.readListing(id)).listing).toMatchObject({
    tier: 'none',
    sellerId: seller.account.id,
    hidden: false,
  });
});

test.each(['brand', 'model', 'reference', 'description'])(
  'an over-long %s is rejected with its limit',
  async (field) => {
    const max = LISTING_LIMITS[`${field}Length`];
    await expect(seller.submitListing({ [field]: 'x'.repeat(max + 1) })).rejects.toMatchObject({
      code: `listings.errors.tooLong.${field}`,
      values: { max },
    });
  },
);

test.each([
  [{ model: ' \u200f' }, 'listings.errors.modelRequired'],
  [{ year: LISTING_LIMITS.minYear - 1 }, 'listings.errors.year'],
  [{ year: 3000 }, 'listings.errors.year'],
  [{ priceIls: 45_000.5 }, 'common.errors.invalid'],
  [{ city: 'atlantis' }, 'common.errors.invalid'],
])('%j is rejected with %s', async (overrides, code) => {
  await expect(seller.submitListing(overrides)).rejects.toMatchObject({ code });
});

test('submission is unavailable without a media adapter', async () => {
  backend.server.media = undefined;
  await expect(seller.submitListing({ photoUrls: [] })).rejects.toMatchObject({
    code: 'listings.errors.unavailable',
  });
});

test("a user cannot edit another user's listing", async () => {
  const { id } = await backend.createListing(await backend.createUser());
  await expect(seller.editListing(id, { priceIls: 1_000 })).rejects.toMatchObject({
    code: 'common.errors.notFound',
  });
});

test('the model is fixed once the listing has been active', async () => {
  const { id } = await backend.createListing(seller.account);
  await expect(seller.editListing(id, { model: 'Daytona' })).rejects.toMatchObject({
    code: 'listings.errors.modelFixed',
  });
});

test('the model of an unpublished listing can change', async () => {
  const id = await seller.submitListing();
  await seller.editListing(id, { model: 'Datejust' });
  expect((await seller.readListing(id)).listing.modelKey).toBe('rolex--datejust');
});

test.each(['sold', 'removed'])('a %s listing cannot be edited', async (status) => {
  const { id } = await backend.createListing(seller.account, { status });
  await expect(seller.editListing(id, { priceIls: 40_000 })).rejects.toMatchObject({
    code: `listings.errors.status.${status}`,
  });
});

test('a new stock number changes only the private document', async () => {
  const { id } = await backend.createListing(seller.account);
  await seller.editListing(id, {}, 'A-17');
  expect(await seller.readListing(id)).toMatchObject({
    listing: { version: 1 },
    review: { stockNumber: 'A-17', revision: 1, verdict: 'approved' },
  });
});

test('a new listing past the daily limit is rejected', async () => {
  await exhaustQuota(NEW_LISTING_RATE_LIMIT);
  await expect(seller.submitListing()).rejects.toMatchObject({
    code: 'listings.errors.tooManyListings',
    values: { max: NEW_LISTING_RATE_LIMIT.max },
  });
});

test('an edit past the daily limit is rejected', async () => {
  const { id } = await backend.createListing(seller.account);
  await exhaustQuota(EDIT_RATE_LIMIT);
  await expect(seller.editListing(id, { priceIls: 40_000 })).rejects.toMatchObject({
    code: 'listings.errors.tooManyEdits',
  });
});
