import type { Listing } from '../listings/types';
import { isOnSale } from '../listings/visibility';
import type { SavedSearch } from '../saved/types';
import { matchesCriteria } from '../search/matchesCriteria';

/** Picks the editable fields that affect alerts. Brand and model are fixed after publication. */
export function pickAlertFields(listing: Listing) {
  const { reference, year, condition, box, papers, city, priceIls, previousPriceIls } = listing;
  return { reference, year, condition, box, papers, city, priceIls, previousPriceIls };
}

/** `listingCheckpoints/{listingId}`: the last state of a listing whose alerts were all sent. */
export interface ListingCheckpoint {
  version: number;
  /** The values when the listing was last on sale. */
  fields: ReturnType<typeof pickAlertFields>;
  /** Null while the listing is on sale. */
  delistedAt: Date | null;
}

/** Returns the previous state of `listing` that was on sale at or after `since`, if any. */
function getPreviousState(listing: Listing, checkpoint: ListingCheckpoint | null, since: Date) {
  if (checkpoint) {
    const isDelistedEarlier = checkpoint.delistedAt !== null && checkpoint.delistedAt < since;
    return isDelistedEarlier ? null : { ...listing, ...checkpoint.fields };
  }
  if (!listing.publishedAt || listing.publishedAt >= since) return null;
  return { ...listing, priceIls: listing.previousPriceIls ?? listing.priceIls };
}

/** Whether the change from `checkpoint` made `listing` match `search` after it was saved. */
export function isNewMatch(
  search: SavedSearch,
  listing: Listing,
  checkpoint: ListingCheckpoint | null,
): boolean {
  if (!isOnSale(listing) || listing.sellerId === search.userId) return false;
  if (listing.updatedAt < search.createdAt || !matchesCriteria(search, listing)) return false;
  const previousState = getPreviousState(listing, checkpoint, search.createdAt);
  return !previousState || !matchesCriteria(search, previousState);
}
