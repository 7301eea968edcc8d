import { LISTING_LIMITS } from '@/domain/listings/limits';
import { duplicateAndReverse } from '../support/IsolatedBackend';
import { readAlerts } from '../support/readAlerts';
import { SellerDriver } from '../support/SellerDriver';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
let seller;

beforeEach(async () => {
  seller = new SellerDriver(backend, await backend.createUser());
});

const PHONE = '054-765-4321';

async function submitAndCheck(overrides) {
  const id = await seller.submitListing(overrides);
  await backend.deliverTriggers(duplicateAndReverse);
  return seller.readListing(id);
}

test('a valid listing becomes active', async () => {
  backend.setTime('2026-03-01T10:00:00Z');
  const { listing } = await submitAndCheck({});
  expect(listing).toMatchObject({
    status: 'active',
    publishedAt: new Date('2026-03-01T10:00:00Z'),
    version: 2,
  });
});

test('an approved listing enters the catalogue', async () => {
  const { listing } = await submitAndCheck({});
  expect(await backend.readDocument(`catalogueRows/${listing.id}`)).toMatchObject({
    summary: { reference: '126610LN' },
  });
});

test.each([
  { priceIls: LISTING_LIMITS.minPriceIls },
  { priceIls: LISTING_LIMITS.maxPriceIls },
  { description: 'x'.repeat(LISTING_LIMITS.descriptionLength) },
  { brand: 'Zenith', model: 'El Primero', reference: '03.2040.400' },
])('boundary case %# passes', async (overrides) => {
  expect((await submitAndCheck(overrides)).listing.status).toBe('active');
});

test.each([
  [{ reason: 'noPhotos' }, { photoUrls: [] }],
  [{ reason: 'tooManyPhotos' }, { photoUrls: Array(LISTING_LIMITS.maxPhotos + 1).fill('photo') }],
  [{ reason: 'priceTooLow' }, { priceIls: LISTING_LIMITS.minPriceIls - 1 }],
  [{ reason: 'priceTooHigh' }, { priceIls: LISTING_LIMITS.maxPriceIls + 1 }],
  [{ reason: 'phone', field: 'description', text: PHONE }, { description: `Call ${PHONE}` }],
  [
    { reason: 'email', field: 'description', text: 'shop@example.com' },
    { description: 'Mail shop@example.com' },
  ],
  [
    { reason: 'link', field: 'description', text: 'example.com/shop' },
    { description: 'See example.com/shop' },
  ],
  [{ reason: 'phone', field: 'brand', text: PHONE }, { brand: PHONE }],
  [{ reason: 'phone', field: 'model', text: PHONE }, { model: `Diver ${PHONE}` }],
  [{ reason: 'phone', field: 'reference', text: PHONE }, { reference: PHONE }],
])('a listing is rejected with %j', async (expectedRejection, overrides) => {
  expect(await submitAndCheck(overrides)).toMatchObject({
    listing: { status: 'rejected' },
    review: { rejections: [expectedRejection] },
  });
});

test('the seller is alerted once to a rejection', async () => {
  const { listing } = await submitAndCheck({ priceIls: 1 });
  expect(await readAlerts(backend, seller.account)).toEqual([
    { kind: 'listingReviewed', listingId: listing.id, outcome: 'rejected' },
  ]);
  expect(await backend.readPushes(seller.account)).toHaveLength(1);
});

test('an immediate approval sends no alert', async () => {
  await submitAndCheck({});
  expect(await readAlerts(backend, seller.account)).toEqual([]);
});

test('abusive text holds the listing and opens one report', async () => {
  const stored = await submitAndCheck({ description: 'Lowballers can fuck off' });
  expect(stored).toMatchObject({ listing: { status: 'pending' }, review: { verdict: 'held' } });
  expect(await backend.readCollection('reports')).toMatchObject([
    { targetId: stored.listing.id, status: 'open' },
  ]);
});

test('the retry job checks a revision whose trigger was lost', async () => {
  const id = await seller.submitListing();
  await backend.runJobs('retryListingReviews');
  expect((await seller.readListing(id)).listing.status).toBe('active');
});

test('a storage failure leaves the revision unchecked', async () => {
  const id = await seller.submitListing();
  jest.spyOn(backend.server.media, 'read').mockRejectedValue(new Error('Storage timeout'));
  await expect(backend.deliverTriggers()).rejects.toThrow('Storage timeout');
  expect((await seller.readListing(id)).review.verdict).toBe('unchecked');
});
