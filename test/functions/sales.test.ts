import { HOUR } from '@/domain/time/durations';
import { readAlerts } from '../support/readAlerts';
import { decideSale, sellListing } from '../support/sales';
import { SellerDriver } from '../support/SellerDriver';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
let seller, listing;

beforeEach(async () => {
  backend.setTime('2026-03-15T10:00:00Z');
  seller = await backend.createUser();
  listing = await backend.createListing(seller, { priceIls: 45_000 });
});

const markSold = (soldPriceIls, caller = seller) =>
  backend.callFunction(caller, 'markSold', { listingId: listing.id, soldPriceIls });
const undoSale = (caller = seller) =>
  backend.callFunction(caller, 'undoSale', { listingId: listing.id });
const readSale = () => backend.readDocument(`sales/${listing.id}`);
const readListing = () => backend.readDocument(`listings/${listing.id}`);

describe('markSold', () => {
  test('marks the listing sold', async () => {
    await markSold(43_000);
    expect(await readListing()).toMatchObject({
      status: 'sold',
      soldPriceIls: 43_000,
      soldAt: backend.server.now(),
    });
  });

  test.each([
    [43_000, { priceIls: 43_000, isFinalPrice: true }],
    [null, { priceIls: 45_000, isFinalPrice: false }],
  ])('records a final price of %s as %j', async (soldPriceIls, expected) => {
    await markSold(soldPriceIls);
    expect(await readSale()).toMatchObject({ ...expected, status: 'counted' });
  });

  test.each([999, 5_000_001])('rejects a final price of %i', async (soldPriceIls) => {
    await expect(markSold(soldPriceIls)).rejects.toThrow('sales.errors.priceOutOfRange');
  });

  test('rejects a caller who is not the seller', async () => {
    await expect(markSold(43_000, await backend.createUser())).rejects.toThrow(
      'common.errors.notFound',
    );
  });

  test.each(['pending', 'rejected', 'removed'])('rejects a %s listing', async (status) => {
    listing = await backend.createListing(seller, { status });
    await expect(markSold(43_000)).rejects.toThrow(`listings.errors.status.${status}`);
  });

  test('a repeated call does not change the sale', async () => {
    await markSold(43_000);
    const firstSale = await readSale();
    backend.advanceTime(HOUR);
    await markSold(43_000);
    expect(await readSale()).toEqual(firstSale);
  });

  test('rejects a second, different final price', async () => {
    await markSold(43_000);
    await expect(markSold(44_000)).rejects.toThrow('listings.errors.status.sold');
  });

  test('counts an outlier while the model has only two counted sales', async () => {
    for (const priceIls of [40_000, 50_000]) await sellListing(backend, seller, priceIls);
    expect(await markSold(900_000)).toEqual({ status: 'counted' });
  });
});

describe('undoSale', () => {
  test('publishes an edit that the sale had cancelled', async () => {
    await new SellerDriver(backend, seller).editListing(listing.id, { priceIls: 44_000 });
    await markSold(43_000);
    await backend.deliverTriggers();
    await undoSale();
    await backend.deliverTriggers();
    expect(await readListing()).toMatchObject({ status: 'active', priceIls: 44_000 });
  });

  test.each(['active', 'paused'])('restores the %s status within 24 hours', async (status) => {
    listing = await sellListing(backend, seller, 43_000, { status });
    backend.advanceTime(24 * HOUR - 1);
    await undoSale();
    expect(await readListing()).toMatchObject({ status, soldPriceIls: null, soldAt: null });
  });

  test('is rejected after 24 hours', async () => {
    await markSold(43_000);
    backend.advanceTime(24 * HOUR);
    await expect(undoSale()).rejects.toThrow('sales.errors.undoExpired');
  });

  test('rejects a caller who is not the seller', async () => {
    await markSold(43_000);
    await expect(undoSale(await backend.createUser())).rejects.toThrow('common.errors.notFound');
  });

  test('a moderator cannot count an undone sale', async () => {
    await markSold(43_000);
    await undoSale();
    await decideSale(backend, listing.id, 'counted');
    expect(await readSale()).toMatchObject({ status: 'undone' });
  });

  test('selling again does not override a void', async () => {
    await markSold(43_000);
    await decideSale(backend, listing.id, 'voided');
    await undoSale();
    expect(await markSold(43_001)).toEqual({ status: 'voided' });
  });
});

describe('with counted sales from 40,000 to 50,000', () => {
  beforeEach(async () => {
    for (const priceIls of [40_000, 45_000, 50_000]) await sellListing(backend, seller, priceIls);
  });

  test.each([
    [250_000, 'counted'],
    [250_001, 'held'],
    [8_000, 'counted'],
    [7_999, 'held'],
  ])('a sale at %i is %s', async (soldPriceIls, status) => {
    expect(await markSold(soldPriceIls)).toEqual({ status });
  });

  test('a held sale opens a system report', async () => {
    await markSold(450_000);
    expect(await backend.readCollection('reports')).toMatchObject([
      { reporterId: null, targetId: listing.id, reason: 'heldSale', status: 'open' },
    ]);
  });

  test('a held sale alerts the seller once', async () => {
    await markSold(450_000);
    await markSold(450_000);
    expect(await readAlerts(backend, seller)).toMatchObject([
      { kind: 'saleReviewed', outcome: 'held' },
    ]);
  });

  test('a held sale does not widen the bounds', async () => {
    await sellListing(backend, seller, 450_000);
    expect(await markSold(460_000)).toEqual({ status: 'held' });
  });

  test('undoing a held sale dismisses its report', async () => {
    await markSold(450_000);
    await undoSale();
    expect(await backend.readCollection('reports')).toMatchObject([{ status: 'dismissed' }]);
  });

  test.each(['counted', 'voided'])(
    'the listing shows that a held sale was %s',
    async (saleStatus) => {
      await markSold(450_000);
      await decideSale(backend, listing.id, saleStatus);
      expect(await readListing()).toMatchObject({ saleStatus });
    },
  );
});
