import { groupByKey } from '../lists/groupByKey';
import type { Sale } from '../sales/types';
import { DAY } from '../time/durations';
import { israelDay, israelMonth } from '../time/israel';
import { INDEX_LIMITS } from './limits';
import type { MonthlyAverage, Trend } from './types';
import { sumOf } from './weighted';

type DatedPrice = Pick<Sale, 'priceIls' | 'soldAt'>;

export const hasEnoughSales = (salesCount: number): boolean =>
  salesCount >= INDEX_LIMITS.minSalesCount;

export const computeMeanPrice = (sales: DatedPrice[]): number =>
  sumOf(sales, ({ priceIls }) => priceIls) / sales.length;

export const computeChangePct = (from: number, to: number): number => ((to - from) / from) * 100;

/** Returns one average for each month that has a sale, oldest first. */
export const computeMonthlyAverages = (sales: DatedPrice[]): MonthlyAverage[] =>
  [...groupByKey(sales, ({ soldAt }) => israelMonth(soldAt))]
    .map(([month, monthSales]) => ({
      month,
      avgPriceIls: Math.round(computeMeanPrice(monthSales)),
      salesCount: monthSales.length,
    }))
    .sort((first, second) => first.month.localeCompare(second.month));

const getDayNumber = (time: Date): number => Date.parse(israelDay(time)) / DAY;

/** Compares the 30 calendar days in Israel that end on `now` with the 30 days before them. */
export function computeTrend(sales: DatedPrice[], now: Date): Trend {
  const today = getDayNumber(now);
  const recentSales: DatedPrice[] = [];
  const priorSales: DatedPrice[] = [];
  for (const sale of sales) {
    const ageDays = today - getDayNumber(sale.soldAt);
    if (ageDays < INDEX_LIMITS.trendWindowDays) recentSales.push(sale);
    else if (ageDays < 2 * INDEX_LIMITS.trendWindowDays) priorSales.push(sale);
  }
  const hasTrend = hasEnoughSales(recentSales.length) && hasEnoughSales(priorSales.length);
  return {
    changePct30d: hasTrend
      ? computeChangePct(computeMeanPrice(priorSales), computeMeanPrice(recentSales))
      : null,
    recentSalesCount: recentSales.length,
    priorSalesCount: priorSales.length,
  };
}
