import { pickWatchAttributes } from '../sales/buildSale';
import type { Sale } from '../sales/types';
import { createPairId } from '../storage/ids';
import { israelDay } from '../time/israel';
import { modelLine } from '../watches/modelKey';
import { canonicalBrand } from '../watches/names';
import { computeMonthlyAverages, computeTrend, hasEnoughSales } from './averages';
import { INDEX_LIMITS } from './limits';
import type { IndexEntry, IndexModel, PublicSale } from './types';

export interface ModelIndex {
  model: IndexModel;
  entries: IndexEntry[];
  publicSales: PublicSale[];
}

const compareNewestFirst = (first: Sale, second: Sale): number =>
  second.soldAt.getTime() - first.soldAt.getTime() || (first.id < second.id ? -1 : 1);

/** Deleted accounts share one `sellerNumber`, so deletion cannot multiply a seller's weight. */
function buildPublicSales(sales: Sale[]): PublicSale[] {
  const sellerIds = [...new Set(sales.map(({ sellerId }) => sellerId))];
  return sales.map((sale) => ({
    ...pickWatchAttributes(sale),
    id: sale.id,
    priceIls: sale.priceIls,
    isFinalPrice: sale.isFinalPrice,
    soldAt: sale.soldAt,
    sellerNumber: sellerIds.indexOf(sale.sellerId),
  }));
}

/** Builds the public documents of one model. Returns null if `countedSales` is empty. */
export function buildModelIndex(countedSales: Sale[], now: Date): ModelIndex | null {
  const sales = [...countedSales].sort(compareNewestFirst);
  const months = computeMonthlyAverages(sales);
  const oldestSale = sales.at(-1);
  const latestMonth = months.at(-1);
  if (!oldestSale || !latestMonth) return null;

  const { modelKey, brand, model } = oldestSale;
  const trend = computeTrend(sales, now);
  const hasSalesInWindows = trend.recentSalesCount + trend.priorSalesCount > 0;
  const qualifyingMonths = months.filter(({ salesCount }) => hasEnoughSales(salesCount));
  return {
    model: {
      modelKey,
      brand: canonicalBrand(brand),
      model: modelLine(brand, model),
      salesCount: sales.length,
      latestMonth,
      latestQualifyingMonth: qualifyingMonths.at(-1) ?? null,
      trend,
      trendDay: hasSalesInWindows ? israelDay(now) : null,
    },
    entries: months.map((average) => ({
      ...average,
      id: createPairId(modelKey, average.month),
      modelKey,
      changePct30d: average === latestMonth ? trend.changePct30d : null,
    })),
    publicSales: buildPublicSales(sales.slice(0, INDEX_LIMITS.maxPublicSalesCount)),
  };
}
