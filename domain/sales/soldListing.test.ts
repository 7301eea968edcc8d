import { filterVisibleSales } from './soldListing';

const blockedIds = new Set(['blocked']);

test('a counted sale is visible', () => {
  const listing = { sellerId: 'seller', saleStatus: 'counted' };
  expect(filterVisibleSales([listing], blockedIds)).toEqual([listing]);
});

test.each([
  { sellerId: 'seller', saleStatus: 'held' },
  { sellerId: 'seller', saleStatus: 'voided' },
  { sellerId: 'blocked', saleStatus: 'counted' },
])('a $saleStatus sale by $sellerId is omitted', (listing) => {
  expect(filterVisibleSales([listing], blockedIds)).toEqual([]);
});
