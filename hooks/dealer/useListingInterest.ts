import type { ListingInterest } from '@/domain/dealer/api';
import type { OwnedListing } from '@/domain/listings/review';
import { useFetch } from '../core/useSubscription';

/** Save and offer counts of the active and paused `items` by listing id. Undefined until loaded. */
export function useListingInterest(
  items: OwnedListing[],
): Record<string, ListingInterest> | undefined {
  const ids = items
    .filter(({ listing }) => listing.status === 'active' || listing.status === 'paused')
    .map(({ listing }) => listing.id);
  return useFetch('interest', ({ dealer }) => dealer.countListingInterest(ids), ids.join()).data;
}
