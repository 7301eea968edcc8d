import type { Listing } from '../listings/types';
import type { Sale, WatchAttributes } from './types';

export function pickWatchAttributes(watch: WatchAttributes): WatchAttributes {
  const { brand, model, reference, year, condition, box, papers } = watch;
  return { brand, model, reference, year, condition, box, papers };
}

/** Builds a counted ledger record from `listing` as it was before the sale. */
export const buildSale = (listing: Listing, soldPriceIls: number | null, soldAt: Date): Sale => ({
  ...pickWatchAttributes(listing),
  id: listing.id,
  sellerId: listing.sellerId,
  modelKey: listing.modelKey,
  priceIls: soldPriceIls ?? listing.priceIls,
  isFinalPrice: soldPriceIls !== null,
  soldAt,
  status: 'counted',
  isVoidedByModerator: false,
  previousListingStatus: listing.status,
  isIndexed: false,
});
