import { computeMonthlyAverages, computeTrend } from './averages';

const buildSales = (soldAt, ...prices) =>
  prices.map((priceIls) => ({ priceIls, soldAt: new Date(soldAt) }));

describe('computeMonthlyAverages', () => {
  test('rounds the plain mean to whole shekels', () => {
    expect(computeMonthlyAverages(buildSales('2026-03-10', 40_000, 41_000, 50_000))).toEqual([
      { month: '2026-03', avgPriceIls: 43_667, salesCount: 3 },
    ]);
  });

  test.each([
    ['2026-01-31T21:59:59Z', '2026-01'],
    ['2026-01-31T22:30:00Z', '2026-02'],
    ['2026-07-31T20:59:59Z', '2026-07'],
    ['2026-07-31T21:00:00Z', '2026-08'],
    ['2026-12-31T22:00:00Z', '2027-01'],
  ])('assigns a sale at %s to %s', (soldAt, month) => {
    expect(computeMonthlyAverages(buildSales(soldAt, 40_000))).toMatchObject([{ month }]);
  });
});

describe('computeTrend', () => {
  const now = new Date('2026-03-01T10:00:00Z');
  const recentSales = buildSales('2026-02-20', 43_000, 44_000, 45_000);
  const priorSales = buildSales('2026-01-20', 39_000, 40_000, 41_000);

  test('compares the means of the two windows', () => {
    expect(computeTrend([...recentSales, ...priorSales], now)).toEqual({
      changePct30d: 10,
      recentSalesCount: 3,
      priorSalesCount: 3,
    });
  });

  test.each([
    ['an empty prior window', recentSales],
    ['an empty recent window', priorSales],
    ['two prior sales', [...recentSales, ...priorSales.slice(1)]],
    ['two recent sales', [...recentSales.slice(1), ...priorSales]],
  ])('has no change with %s', (_name, sales) => {
    expect(computeTrend(sales, now).changePct30d).toBeNull();
  });

  test.each([
    ['2026-01-30T22:00:00Z', 1, 0],
    ['2026-01-30T21:59:59Z', 0, 1],
    ['2025-12-31T22:00:00Z', 0, 1],
    ['2025-12-31T21:59:59Z', 0, 0],
  ])(
    'counts a sale at %s as %i recent and %i prior',
    (soldAt, recentSalesCount, priorSalesCount) => {
      expect(computeTrend(buildSales(soldAt, 40_000), now)).toMatchObject({
        recentSalesCount,
        priorSalesCount,
      });
    },
  );
});
