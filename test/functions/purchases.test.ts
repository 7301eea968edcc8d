import express from 'express';
import { createBillingLedger } from '@/dev/billing/createBillingLedger';
import { createBillingRouter } from '@/dev/billing/createBillingRouter';
import { createLocalBilling } from '@/dev/billing/createLocalBilling';
import { after, DAY } from '@/domain/time/durations';
import { createPromotionService } from '@/services/promotion/createPromotionService';
import { serveOnLoopback } from '../support/serveOnLoopback';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
const ledger = createBillingLedger(backend.stackConfig);
const getServerUrl = serveOnLoopback(
  express().use('/billing', createBillingRouter(backend.stackConfig)),
);
let seller, listing, service;

const createService = (adapters) =>
  createPromotionService({
    adapters,
    callFunction: (name, input) => backend.callFunction(seller, name, input),
  });

beforeEach(async () => {
  seller = await backend.createUser();
  listing = await createListing();
  service = createService({
    billing: createLocalBilling({ serverUrl: getServerUrl(), userId: () => seller.id }),
  });
});

const createListing = (overrides = {}) =>
  backend.createListing(seller, { photoUrls: [], ...overrides });
const createPaidPurchase = (listingId) =>
  ledger.addReceipt({ buyerId: seller.id, listingId, tier: 'gold', state: 'paid' });
const getReceiptStates = () =>
  ledger
    .listReceipts()
    .filter(({ buyerId }) => buyerId === seller.id)
    .map(({ state }) => state);
const buyGold = () => service.buyPromotion(listing, 'gold');

test('a granted purchase is finished with the store', async () => {
  expect(await buyGold()).toMatchObject({ listingId: listing.id, tier: 'gold' });
  expect(getReceiptStates()).toEqual(['finished']);
});

test('a purchase stays unfinished when its grant fails', async () => {
  backend.server.receipts = undefined;
  await expect(buyGold()).rejects.toMatchObject({ code: 'promotion.errors.unavailable' });
  expect(getReceiptStates()).toEqual(['paid']);
});

test.each([
  ['promotion.errors.lowerTier', { tier: 'diamond', tierExpiresAt: after(new Date(), DAY) }],
  ['promotion.errors.notActive', { status: 'paused' }],
])('%s is thrown before payment', async (code, overrides) => {
  listing = await createListing(overrides);
  await expect(buyGold()).rejects.toMatchObject({ code });
  expect(getReceiptStates()).toEqual([]);
});

test('a paid receipt for a deleted listing is used instead of a new charge', async () => {
  createPaidPurchase('deletedListing');
  expect(await buyGold()).toMatchObject({ listingId: listing.id });
  expect(getReceiptStates()).toEqual(['finished']);
});

test('a pending payment prevents a second charge', async () => {
  ledger.setOutcome(seller.id, 'pending');
  await buyGold();
  expect(await buyGold()).toBeNull();
  expect(getReceiptStates()).toEqual(['pending']);
});

test('a receipt that was granted to another listing is reported as used', async () => {
  const purchase = createPaidPurchase((await createListing()).id);
  await service.recoverPurchases();
  await expect(service.resumePurchase(purchase, listing.id)).rejects.toMatchObject({
    code: 'promotion.errors.alreadyUsed',
  });
});

test('recovery finishes a granted purchase without extending the tier', async () => {
  const grant = await backend.callFunction(seller, 'redeemReceipt', createPaidPurchase(listing.id));
  expect((await service.recoverPurchases()).grants).toEqual([grant]);
  expect(getReceiptStates()).toEqual(['finished']);
});

test('recovery continues past a purchase whose listing is sold', async () => {
  const inapplicablePurchase = createPaidPurchase((await createListing({ status: 'sold' })).id);
  createPaidPurchase(listing.id);
  expect(await service.recoverPurchases()).toMatchObject({
    grants: [{ listingId: listing.id }],
    inapplicablePurchases: [inapplicablePurchase],
  });
});

test('buying is unavailable without a billing adapter', async () => {
  service = createService({});
  await expect(buyGold()).rejects.toMatchObject({ code: 'promotion.errors.unavailable' });
});
