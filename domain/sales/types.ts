import type { Listing, ListingStatus } from '../listings/types';

/** Only `counted` sales enter the price index. */
export type SaleStatus = 'counted' | 'held' | 'voided' | 'undone';

/** The listing fields that determine a watch's value. */
export type WatchAttributes = Pick<
  Listing,
  'brand' | 'model' | 'reference' | 'year' | 'condition' | 'box' | 'papers'
>;

/** `sales/{listingId}`: the server-only ledger. It outlives the listing and the seller's account. */
export interface Sale extends WatchAttributes {
  id: string;
  /** Null after account deletion. */
  sellerId: string | null;
  modelKey: string;
  /** The final price if `isFinalPrice`, otherwise the last asking price. */
  priceIls: number;
  isFinalPrice: boolean;
  soldAt: Date;
  status: SaleStatus;
  /** Survives an undo, so that marking the listing sold again cannot override the moderator. */
  isVoidedByModerator: boolean;
  /** The listing status that an undo restores. */
  previousListingStatus: ListingStatus;
  /** False until the price index reflects the latest write. */
  isIndexed: boolean;
}
