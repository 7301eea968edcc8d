import { createBillingLedger } from '@/dev/billing/createBillingLedger';
import { after, DAY } from '@/domain/time/durations';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const NOW = new Date('2027-03-01T10:00:00Z');
const addDays = (dayCount) => after(NOW, dayCount * DAY);

const backend = setUpIsolatedBackend();
const ledger = createBillingLedger(backend.stackConfig);
let seller, listing;

beforeEach(async () => {
  backend.setTime(NOW);
  seller = await backend.createUser();
  listing = await createListing();
});

const createListing = (overrides = {}, owner = seller) =>
  backend.createListing(owner, { photoUrls: [], ...overrides });
const createReceipt = (tier, overrides = {}) =>
  ledger.addReceipt({
    buyerId: seller.id,
    listingId: listing.id,
    tier,
    state: 'paid',
    ...overrides,
  });
const redeemReceipt = (receipt, overrides = {}) =>
  backend.callFunction(seller, 'redeemReceipt', { ...receipt, ...overrides });
const buyTier = (tier) => redeemReceipt(createReceipt(tier));
const readListing = ({ id } = listing) => backend.readDocument(`listings/${id}`);

async function expectNoGrant(redemption, code) {
  await expect(redemption).rejects.toMatchObject({ code });
  expect(await backend.readCollection('promotions')).toEqual([]);
  expect(await readListing()).toMatchObject({ tier: 'none', tierExpiresAt: null });
}

describe('a valid receipt', () => {
  test.each([
    ['diamond', 14],
    ['gold', 7],
    ['silver', 3],
  ])('grants %s for %i days', async (tier, dayCount) => {
    await buyTier(tier);
    expect(await readListing()).toMatchObject({ tier, tierExpiresAt: addDays(dayCount) });
  });

  test('is recorded as a promotion', async () => {
    const receipt = createReceipt('gold');
    await redeemReceipt(receipt);
    expect(await backend.readCollection('promotions')).toEqual([
      {
        id: expect.any(String),
        listingId: listing.id,
        sellerId: seller.id,
        tier: 'gold',
        purchasedAt: NOW,
        expiresAt: addDays(7),
        receiptId: receipt.receiptId,
      },
    ]);
  });

  test.each([
    { behaviour: 'extends the same tier', tier: 'gold', purchaseDay: 2, expiryDay: 14 },
    { behaviour: 'starts a higher tier now', tier: 'diamond', purchaseDay: 2, expiryDay: 16 },
    {
      behaviour: 'starts a lower tier after expiry',
      tier: 'silver',
      purchaseDay: 7,
      expiryDay: 10,
    },
    { behaviour: 'restarts an expired tier', tier: 'gold', purchaseDay: 9, expiryDay: 16 },
  ])('$behaviour', async ({ tier, purchaseDay, expiryDay }) => {
    await buyTier('gold');
    backend.setTime(addDays(purchaseDay));
    await buyTier(tier);
    expect(await readListing()).toMatchObject({ tier, tierExpiresAt: addDays(expiryDay) });
  });

  test('is rejected below the current tier', async () => {
    await buyTier('gold');
    await expect(buyTier('silver')).rejects.toMatchObject({ code: 'promotion.errors.lowerTier' });
  });

  test('grants once when sent ten times concurrently', async () => {
    const receipt = createReceipt('gold');
    const grants = await Promise.all(Array.from({ length: 10 }, () => redeemReceipt(receipt)));
    expect(grants).toEqual(Array(10).fill(grants[0]));
    expect(await backend.readCollection('promotions')).toHaveLength(1);
    expect(await readListing()).toMatchObject({ tierExpiresAt: addDays(7) });
  });

  test('returns its first grant when sent again for another listing', async () => {
    const receipt = createReceipt('gold');
    const firstGrant = await redeemReceipt(receipt);
    const otherListing = await createListing();
    expect(await redeemReceipt(receipt, { listingId: otherListing.id })).toEqual(firstGrant);
    expect(await readListing(otherListing)).toMatchObject({ tier: 'none' });
  });
});

describe('nothing is granted', () => {
  const INVALID_RECEIPT = 'promotion.errors.invalidReceipt';

  test('for a forged receipt', () =>
    expectNoGrant(
      redeemReceipt(createReceipt('gold'), { receiptId: 'forged/1' }),
      INVALID_RECEIPT,
    ));

  test("for another user's receipt", () =>
    expectNoGrant(redeemReceipt(createReceipt('gold', { buyerId: 'other' })), INVALID_RECEIPT));

  test("for a cheaper tier's receipt", () =>
    expectNoGrant(redeemReceipt(createReceipt('silver'), { tier: 'diamond' }), INVALID_RECEIPT));

  test('for a pending payment', () =>
    expectNoGrant(redeemReceipt(createReceipt('gold', { state: 'pending' })), INVALID_RECEIPT));

  test('without a verifier', async () => {
    backend.server.receipts = undefined;
    await expectNoGrant(buyTier('gold'), 'promotion.errors.unavailable');
  });

  test("on another seller's listing", async () => {
    listing = await createListing({}, await backend.createUser());
    await expectNoGrant(buyTier('gold'), 'promotion.errors.notOwner');
  });

  test.each(['pending', 'paused', 'sold', 'rejected', 'removed'])(
    'on a %s listing',
    async (status) => {
      listing = await createListing({ status });
      await expectNoGrant(buyTier('gold'), 'promotion.errors.notActive');
    },
  );
});

describe('expireTiers', () => {
  test.each(['active', 'paused'])(
    'resets the expired tier of a listing that is %s',
    async (status) => {
      listing = await createListing({ status, tier: 'gold', tierExpiresAt: NOW });
      await backend.runJobs('expireTiers');
      expect(await readListing()).toMatchObject({ status, tier: 'none', tierExpiresAt: null });
    },
  );

  test('keeps a tier that has not expired', async () => {
    listing = await createListing({ tier: 'gold', tierExpiresAt: after(NOW, 1) });
    await backend.runJobs('expireTiers');
    expect(await readListing()).toMatchObject({ tier: 'gold' });
  });
});
