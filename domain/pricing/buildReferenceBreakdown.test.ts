import { buildReferenceBreakdown } from './buildReferenceBreakdown';

const buildSale = (reference, priceIls = 40_000) => ({ brand: 'Rolex', reference, priceIls });

test('spellings of one reference share a row', () => {
  const sales = [
    buildSale('126610LN'),
    buildSale('126610 ln', 41_000),
    buildSale('126610-LN', 45_000),
  ];
  expect(buildReferenceBreakdown(sales)).toEqual([
    { reference: '126610LN', salesCount: 3, avgPriceIls: 42_000 },
  ]);
});

test('a reference with two sales has no average', () => {
  expect(buildReferenceBreakdown([buildSale('16610'), buildSale('16610')])).toMatchObject([
    { avgPriceIls: null },
  ]);
});

test('missing and placeholder references share a row', () => {
  expect(buildReferenceBreakdown([buildSale('N/A'), buildSale(null)])).toMatchObject([
    { reference: null, salesCount: 2 },
  ]);
});
