import { array, assert, integer, property } from 'fast-check';
import { computePriceAxis } from './computePriceAxis';

test('steps are round numbers', () => {
  expect(computePriceAxis([41_250, 46_900])).toEqual({
    minIls: 40_000,
    stepIls: 2_000,
    sectionCount: 4,
  });
});

test('the axis contains every price', () => {
  const anyPrices = array(integer({ min: 1_000, max: 5_000_000 }), { minLength: 1 });
  assert(
    property(anyPrices, (prices) => {
      const { minIls, stepIls, sectionCount } = computePriceAxis(prices);
      expect(minIls).toBeLessThan(Math.min(...prices));
      expect(minIls + stepIls * sectionCount).toBeGreaterThan(Math.max(...prices));
    }),
    { seed: 1 },
  );
});
