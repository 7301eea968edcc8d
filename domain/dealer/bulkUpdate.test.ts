import { applyBulkResult, planBulkRow } from './bulkUpdate';

const ITEM = { listing: { id: 'a', priceIls: 40_000 }, review: {} };

const planReduction = (amountIls) =>
  planBulkRow(ITEM, 'reprice', { unit: 'shekels', delta: -amountIls });

test('the preview fails a row whose new price is out of range', () => {
  expect(planReduction(39_001)).toMatchObject({
    status: 'failed',
    error: { code: 'dealer.errors.priceRange' },
  });
});

test.each([
  ['checking', { status: 'active', priceIls: 40_000 }],
  ['done', { status: 'active', priceIls: 36_000 }],
  ['failed', { status: 'rejected', priceIls: 40_000 }],
  ['failed', undefined],
])('an accepted reprice is %s when the listing is %j', (expectedStatus, currentListing) => {
  const row = applyBulkResult(planReduction(4_000), { id: 'a', error: null }, currentListing);
  expect(row.status).toBe(expectedStatus);
});
