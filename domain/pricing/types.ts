import type { Sale, WatchAttributes } from '../sales/types';

export interface MonthlyAverage {
  /** YYYY-MM in Asia/Jerusalem. */
  month: string;
  avgPriceIls: number;
  salesCount: number;
}

/** `indexEntries/{modelKey}_{month}`. Exists for each month with a counted sale. */
export interface IndexEntry extends MonthlyAverage {
  id: string;
  modelKey: string;
  /** The model's current trend on its latest entry, and null on earlier entries. */
  changePct30d: number | null;
}

export interface Trend {
  /** Null unless both windows have `INDEX_LIMITS.minSalesCount` sales. */
  changePct30d: number | null;
  recentSalesCount: number;
  priorSalesCount: number;
}

export interface ModelName {
  brand: string;
  model: string;
}

/** `indexModels/{modelKey}`: one row of the price index. */
export interface IndexModel extends ModelName {
  modelKey: string;
  salesCount: number;
  latestMonth: MonthlyAverage;
  /** The latest month with `INDEX_LIMITS.minSalesCount` sales. */
  latestQualifyingMonth: MonthlyAverage | null;
  trend: Trend;
  /** The day `trend` was computed, as YYYY-MM-DD. Null once both windows are empty. */
  trendDay: string | null;
}

export interface PublicSale
  extends WatchAttributes, Pick<Sale, 'id' | 'priceIls' | 'isFinalPrice' | 'soldAt'> {
  /** Groups one seller's sales within a model. It has no meaning across models. */
  sellerNumber: number;
}

/** `indexSales/{modelKey}`: the model's most recent counted sales, newest first. */
export interface IndexSales {
  sales: PublicSale[];
}

/** `indexNames/{first character of modelKey}`: the searchable names, keyed by `modelKey`. */
export interface IndexNames {
  names: Record<string, ModelName>;
}

/** `rates/EUR`. */
export interface EuroRate {
  ilsPerEuro: number;
  updatedAt: Date;
}
