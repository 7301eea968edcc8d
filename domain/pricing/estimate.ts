import type { Condition } from '../listings/types';

/** What is known of a watch. Missing, null and empty all mean unknown. */
export interface Watch {
  brand: string;
  model: string;
  condition: Condition;
  reference?: string | null;
  year?: number | null;
  box?: boolean | null;
  papers?: boolean | null;
  /** Its listing's id, also on a sale, so that it is never its own comparable. */
  id?: string | null;
}

export interface Comparable extends Watch {
  price: number;
  /** Without one, the comparable counts as a seller of its own. */
  sellerId?: string | null;
  /** When the price was paid or asked. */
  at?: Date | null;
  /** An asking price unless it says otherwise. */
  kind?: 'sale' | 'asking' | null;
}

/** Whole units of the comparables' currency. About four prices in five fall from `low` to `high`. */
export interface PriceRange {
  low: number;
  mid: number;
  high: number;
}

export interface Estimate<C extends Comparable = Comparable> extends PriceRange {
  /** The caller's own objects, most similar first. */
  comparables: C[];
  saleCount: number;
  askingCount: number;
  /** Too little to judge a price by: few sellers, one who outweighs the rest, or a very wide range. */
  thin: boolean;
}
