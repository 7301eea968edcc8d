import type { Listing, ListingSummary } from '../listings/types';
import { isOnSale } from '../listings/visibility';

/** `catalogueRows/{listingId}`: the latest word on one listing, for devices to merge. */
export interface CatalogueRow {
  id: string;
  version: number;
  /** The commit time of the change. */
  changedAt: Date;
  /** Null is a tombstone: the listing is no longer on sale. */
  summary: ListingSummary | null;
}

export function catalogueSummary(listing: Listing | null): ListingSummary | null {
  if (!listing || !isOnSale(listing)) return null;
  const { id, sellerId, brand, model, reference, year, condition, box, papers } = listing;
  const { priceIls, city, thumbUrl, tier, tierExpiresAt, createdAt } = listing;
  return {
    ...{ id, sellerId, brand, model, reference, year, condition, box, papers },
    ...{ priceIls, city, thumbUrl, tier, tierExpiresAt, createdAt },
  };
}
