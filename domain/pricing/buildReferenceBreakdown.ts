import { groupByKey } from '../lists/groupByKey';
import { computeMeanPrice, hasEnoughSales } from './averages';
import { referenceCode } from './compareReferences';
import type { PublicSale } from './types';

interface ReferenceAverage {
  /** Null for the sales without a reference. */
  reference: string | null;
  salesCount: number;
  /** Null when the reference has too few sales. */
  avgPriceIls: number | null;
}

/** Groups `sales` by normalized reference, in descending order of sales count. */
export const buildReferenceBreakdown = (sales: PublicSale[]): ReferenceAverage[] =>
  [...groupByKey(sales, ({ brand, reference }) => referenceCode(brand, reference ?? ''))]
    .map(([code, group]) => ({
      reference: code ? group[0].reference : null,
      salesCount: group.length,
      avgPriceIls: hasEnoughSales(group.length) ? Math.round(computeMeanPrice(group)) : null,
    }))
    .sort((first, second) => second.salesCount - first.salesCount);
