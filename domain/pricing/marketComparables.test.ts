import { SUBMARINER } from '@/test/support/samples';
import { emptyCatalogue, mergeRows } from '../catalogue/catalogue';
import { convertSaleToComparable, findComparableListings } from './marketComparables';

function buildCatalogue(overrides) {
  const createdAt = new Date('2026-03-01');
  const summary = {
    ...SUBMARINER,
    id: 'a',
    sellerId: 's',
    thumbUrl: null,
    tier: 'none',
    tierExpiresAt: null,
    createdAt,
    ...overrides,
  };
  return mergeRows(emptyCatalogue(), [{ id: 'a', version: 1, changedAt: createdAt, summary }]);
}

test.each([
  ['the same model and reference', {}, 1],
  ['the same model only', { reference: '16610' }, 1],
  ['the same brand and reference', { model: 'Diver', reference: '126610 ln' }, 1],
  ['the same brand only', { model: 'Daytona', reference: '116500LN' }, 0],
  ['the same reference only', { brand: 'Tudor', model: 'Pelagos' }, 0],
])('finds the expected comparables for a listing with %s', (_name, overrides, expectedCount) => {
  expect(findComparableListings(buildCatalogue(overrides), SUBMARINER)).toHaveLength(expectedCount);
});

test('a sale without a final price is an asking price', () => {
  expect(convertSaleToComparable({ ...SUBMARINER, isFinalPrice: false }).kind).toBe('asking');
});
