import { adjustPrice, parsePriceAdjustment } from './priceAdjustment';

test.each([
  ['lower', 'percent', '10', 36_000],
  ['lower', 'percent', ' 2,5 %', 39_000],
  ['raise', 'percent', '%2.5', 41_000],
  ['lower', 'shekels', '1,500', 38_500],
  ['raise', 'shekels', '2k', 42_000],
])('%s by %s "%s" turns 40,000 into %i', (direction, unit, text, expectedPrice) => {
  expect(adjustPrice(40_000, parsePriceAdjustment({ direction, unit, text }))).toBe(expectedPrice);
});

test('a percentage change is rounded to ten shekels', () => {
  expect(adjustPrice(12_900, { unit: 'percent', delta: -3 })).toBe(12_510);
});

test.each(['', '0', '-5', '91', '1,000', 'five'])('the percentage "%s" is rejected', (text) => {
  expect(parsePriceAdjustment({ direction: 'lower', unit: 'percent', text })).toMatchObject({
    code: 'dealer.errors.percent',
  });
});
