import fc from 'fast-check';
import { oddText, SEEDED } from '../../test/support/oddText';
import { CONDITIONS } from '../listings/types';
import { createEstimator } from './createEstimator';

const NOW = new Date('2027-01-01');
const fields = {
  brand: fc.constant('Rolex'),
  model: fc.constantFrom('Submariner', 'Submariner 41', 'Daytona'),
  reference: fc.constantFrom(undefined, null, '', '126610LN', '126610LV', '116618LB', '5513'),
  year: fc.option(fc.integer({ min: 1950, max: 2027 })),
  condition: fc.constantFrom(...CONDITIONS),
  box: fc.option(fc.boolean()),
  papers: fc.option(fc.boolean()),
};
const watches = fc.record(fields);
const prices = fc.integer({ min: 500, max: 5_000_000 });
const comparables = fc.record({
  ...fields,
  price: prices,
  sellerId: fc.constantFrom(...'abcdefgh'),
  kind: fc.constantFrom('sale', 'asking'),
  at: fc.option(fc.date({ min: new Date('2022-01-01'), max: new Date('2027-06-01') })),
});
const markets = fc.uniqueArray(comparables, { selector: ({ price }) => price, size: 'medium' });
const check = (...parts) => fc.assert(fc.property(...parts), SEEDED);

test('any watch gets an ordered range and a true account of its evidence', () => {
  check(markets, watches, oddText, prices, (market, known, reference, price) => {
    const watch = { ...known, reference };
    const result = createEstimator([...market, { ...watch, price, sellerId: 'a' }], NOW)(watch);
    expect([result.low, result.mid, result.high].every(Number.isInteger)).toBe(true);
    expect(0 < result.low && result.low < result.mid && result.mid < result.high).toBe(true);
    expect(result.comparables.filter(({ kind }) => kind === 'sale')).toHaveLength(result.saleCount);
    expect(result.comparables).toHaveLength(result.saleCount + result.askingCount);
    const sellers = new Set(result.comparables.map(({ sellerId }) => sellerId));
    expect(result.thin || sellers.size >= 3).toBe(true);
  });
});

test('neither the order of comparables nor earlier estimates matter', () => {
  check(markets, watches, watches, (market, earlier, watch) => {
    const reversed = createEstimator([...market].reverse(), NOW);
    reversed(earlier);
    expect(reversed(watch)).toEqual(createEstimator(market, NOW)(watch));
  });
});

test('a listing has no effect on its own estimate', () => {
  check(markets, comparables, (market, comparable) => {
    const listing = { ...comparable, id: 'own' };
    expect(createEstimator([listing, ...market], NOW)(listing)).toEqual(
      createEstimator(market, NOW)(listing),
    );
  });
});

test('against five sellers who agree, one seller moves the middle by under 5%', () => {
  check(
    watches,
    prices,
    fc.integer({ min: 10, max: 300 }),
    fc.nat(100),
    (watch, price, percent, count) => {
      const agreed = [...'abcde'].map((sellerId) => ({ ...watch, price, sellerId }));
      const flood = Array(count).fill({
        ...watch,
        price: (price * percent) / 100,
        sellerId: 'z',
        kind: 'sale',
      });
      const { mid } = createEstimator([...flood, ...agreed])(watch);
      expect(Math.abs(mid / price - 1)).toBeLessThan(0.05);
    },
  );
});
