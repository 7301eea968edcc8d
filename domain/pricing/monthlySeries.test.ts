import { buildMonthlySeries, findLineSegments } from './monthlySeries';

const buildAverage = (month, salesCount = 3) => ({ month, salesCount, avgPriceIls: 40_000 });

test('months with fewer than three sales have no average', () => {
  expect(
    buildMonthlySeries([buildAverage('2025-12'), buildAverage('2026-02', 2)], '2026-02'),
  ).toEqual([
    { month: '2025-12', salesCount: 3, avgPriceIls: 40_000 },
    { month: '2026-01', salesCount: 0, avgPriceIls: null },
    { month: '2026-02', salesCount: 2, avgPriceIls: null },
  ]);
});

test('the series covers at most twelve months', () => {
  expect(
    buildMonthlySeries([buildAverage('2025-02'), buildAverage('2025-03')], '2026-02'),
  ).toHaveLength(12);
});

test('the line is split at each month without an average', () => {
  const averages = ['2026-01', '2026-02', '2026-04'].map((month) => buildAverage(month));
  expect(findLineSegments(buildMonthlySeries(averages, '2026-05'))).toEqual([
    { startIndex: 0, endIndex: 1 },
    { startIndex: 3, endIndex: 3 },
  ]);
});
