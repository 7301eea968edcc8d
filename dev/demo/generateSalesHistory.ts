import { groupByKey } from '@/domain/lists/groupByKey';
import { after, DAY } from '@/domain/time/durations';
import { israelMonth } from '@/domain/time/israel';
import { modelKey } from '@/domain/watches/modelKey';
import { chance } from '../pictures/chance';
import type { SaleInput } from '../seed/addSales';
import { DEMO_WATCHES } from './watches';
import type { DemoWatch } from './watches/modelLine';

const HISTORY_DAYS = 365;
const MIN_MONTHLY_SALES_COUNT = 4;
/** References priced above this multiple of the cheapest are excluded: they distort the trend. */
const MAX_PRICE_RATIO = 2.5;
const THIN_MONTH_PROBABILITY = 0.15;
const FINAL_PRICE_PROBABILITY = 0.9;

export const roundToHundreds = (priceIls: number): number => Math.round(priceIls / 100) * 100;

/** Returns the ages in days of each calendar month's days. */
function groupAgesByMonth(now: Date): number[][] {
  const ages = Array.from({ length: HISTORY_DAYS }, (_, ageDays) => ageDays);
  return [...groupByKey(ages, (ageDays) => israelMonth(after(now, -ageDays * DAY))).values()];
}

/** Returns the watches that sell in a typical month. */
function selectMonthlyWatches(watches: DemoWatch[]): DemoWatch[] {
  const minPriceIls = Math.min(...watches.map(({ priceIls }) => priceIls));
  const selection = watches.filter(({ priceIls }) => priceIls <= minPriceIls * MAX_PRICE_RATIO);
  const repeated = Array.from({ length: MIN_MONTHLY_SALES_COUNT }, () => selection).flat();
  return repeated.slice(0, Math.max(MIN_MONTHLY_SALES_COUNT, selection.length));
}

function generateModelSales(key: string, watches: DemoWatch[], now: Date): SaleInput[] {
  const random = chance(key);
  const annualChange = random.between(-0.14, 0.2);
  const monthlyWatches = selectMonthlyWatches(watches);
  // The order within a month biases the 30-day trend, so it differs between models.
  if (annualChange > 0) monthlyWatches.reverse();
  const isLeadingModel = watches.length > 2;

  return groupAgesByMonth(now).flatMap((ages) => {
    const isThinMonth = !isLeadingModel && random.between(0, 1) < THIN_MONTH_PROBABILITY;
    const soldWatches = isThinMonth ? monthlyWatches.slice(0, 2) : monthlyWatches;
    return soldWatches.map((watch, index) => {
      const ageDays = ages[Math.floor(((index + 0.5) / soldWatches.length) * ages.length)] ?? 0;
      const marketLevel = 1 - (annualChange * ageDays) / HISTORY_DAYS;
      return {
        ...watch,
        priceIls: roundToHundreds(watch.priceIls * marketLevel * random.between(0.93, 1.02)),
        soldAt: after(now, -ageDays * DAY),
        isFinalPrice: random.between(0, 1) < FINAL_PRICE_PROBABILITY,
      };
    });
  });
}

/** Generates a year of sales for each model that has at least two demo watches. */
export const generateSalesHistory = (now: Date): SaleInput[] =>
  [...groupByKey(DEMO_WATCHES, ({ brand, model }) => modelKey(brand, model))]
    .filter(([, watches]) => watches.length >= 2)
    .flatMap(([key, watches]) => generateModelSales(key, watches, now));
