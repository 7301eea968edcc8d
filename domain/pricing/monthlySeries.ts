import { israelMonth } from '../time/israel';
import { hasEnoughSales } from './averages';
import { INDEX_LIMITS } from './limits';
import type { IndexModel, MonthlyAverage } from './types';

export interface SeriesPoint {
  month: string;
  salesCount: number;
  /** Null when the month has too few sales. */
  avgPriceIls: number | null;
}

/** Returns a time in the middle of `month` (YYYY-MM), moved by `offsetMonths`. */
export function getMidMonthDate(month: string, offsetMonths = 0): Date {
  const date = new Date(`${month}-15T12:00:00Z`);
  date.setUTCMonth(date.getUTCMonth() + offsetMonths);
  return date;
}

export const getMonthSalesCount = ({ latestMonth }: IndexModel, currentMonth: string): number =>
  latestMonth.month === currentMonth ? latestMonth.salesCount : 0;

/**
 * Returns consecutive months, oldest first, from the first sale within the chart's range to
 * `currentMonth`. Empty when the range has no sale.
 */
export function buildMonthlySeries(
  averages: MonthlyAverage[],
  currentMonth: string,
): SeriesPoint[] {
  const series: SeriesPoint[] = [];
  for (let offsetMonths = 1 - INDEX_LIMITS.chartMonthCount; offsetMonths <= 0; offsetMonths++) {
    const month = israelMonth(getMidMonthDate(currentMonth, offsetMonths));
    const average = averages.find((candidate) => candidate.month === month);
    if (!average && series.length === 0) continue;
    series.push({
      month,
      salesCount: average?.salesCount ?? 0,
      avgPriceIls: average && hasEnoughSales(average.salesCount) ? average.avgPriceIls : null,
    });
  }
  return series;
}

/** Returns the inclusive index ranges of consecutive months that have an average. */
export function findLineSegments(series: SeriesPoint[]) {
  const segments: { startIndex: number; endIndex: number }[] = [];
  for (const [index, { avgPriceIls }] of series.entries()) {
    if (avgPriceIls === null) continue;
    const lastSegment = segments.at(-1);
    if (lastSegment?.endIndex === index - 1) lastSegment.endIndex = index;
    else segments.push({ startIndex: index, endIndex: index });
  }
  return segments;
}
