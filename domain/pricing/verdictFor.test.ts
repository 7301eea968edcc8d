import { verdictFor } from './verdictFor';

const range = { low: 40_000, high: 50_000, thin: false };

test.each([
  [39_999, 'below'],
  [40_000, 'within'],
  [50_000, 'within'],
  [50_001, 'above'],
  [0, null],
  [NaN, null],
])('%d against 40,000 to 50,000 is %s', (price, verdict) => {
  expect(verdictFor(price, range)).toBe(verdict);
});

test('gives no verdict on thin evidence or none', () => {
  expect(verdictFor(90_000, { ...range, thin: true })).toBeNull();
  expect(verdictFor(90_000, null)).toBeNull();
});
