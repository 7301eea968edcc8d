import type { SaleStatus } from '../sales/types';

export const CONDITIONS = ['new', 'unworn', 'excellent', 'good', 'fair'] as const;
export type Condition = (typeof CONDITIONS)[number];

export type ListingStatus = 'pending' | 'active' | 'paused' | 'sold' | 'rejected' | 'removed';

/** Lowest first. */
export const TIERS = ['none', 'silver', 'gold', 'diamond'] as const;
export type Tier = (typeof TIERS)[number];

/** The seller-written fields. Known brands and models are stored by their English names. */
export interface ListingContent {
  brand: string;
  model: string;
  reference: string | null;
  year: number | null;
  condition: Condition;
  box: boolean;
  papers: boolean;
  priceIls: number;
  /** A city's id. */
  city: string;
  description: string;
  /** The first is the cover. */
  photoUrls: string[];
}

/** `listings/{id}`. Once it has been approved, it only ever holds approved content. */
export interface Listing extends ListingContent {
  id: string;
  sellerId: string;
  modelKey: string;
  /** A small copy of the cover, made by the server from the bytes it checked. */
  thumbUrl: string | null;
  status: ListingStatus;
  /** True while its seller is suspended. */
  hidden: boolean;
  tier: Tier;
  tierExpiresAt: Date | null;
  /** The price before the latest change. */
  previousPriceIls: number | null;
  /** True while an offer is accepted. The offer's id is not stored, because it names the buyer. */
  hasDeal: boolean;
  soldPriceIls: number | null;
  soldAt: Date | null;
  /** Mirror of the ledger status while sold. Recently sold omits held and voided sales. */
  saleStatus?: SaleStatus | null;
  /** Time of the first approval. */
  publishedAt: Date | null;
  createdAt: Date;
  updatedAt: Date;
  /** Incremented on every write, so that copies of a listing can be ordered. */
  version: number;
}

/** The subset of `Listing` that cards and search use. */
export type ListingSummary = Pick<
  Listing,
  | 'id'
  | 'sellerId'
  | 'brand'
  | 'model'
  | 'reference'
  | 'year'
  | 'condition'
  | 'box'
  | 'papers'
  | 'priceIls'
  | 'city'
  | 'thumbUrl'
  | 'tier'
  | 'tierExpiresAt'
  | 'createdAt'
>;

/** `priceHistory/{listingId}_{revision}`: one document per approved price, including the first. */
export interface PriceHistoryEntry {
  listingId: string;
  priceIls: number;
  changedAt: Date;
}
