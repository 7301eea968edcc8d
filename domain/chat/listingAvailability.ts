import type { Listing } from '../listings/types';
import { isOnSale } from '../listings/visibility';

export type ListingAvailability = 'onSale' | 'sold' | 'unavailable';

/** Null denotes a listing that is deleted or not readable. */
export function getListingAvailability(listing: Listing | null): ListingAvailability {
  if (listing?.status === 'sold') return 'sold';
  return listing && isOnSale(listing) ? 'onSale' : 'unavailable';
}
