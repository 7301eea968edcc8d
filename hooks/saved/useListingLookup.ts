import { listingById } from '@/domain/catalogue/lookups';
import type { Listing, ListingSummary } from '@/domain/listings/types';
import { useCatalogue } from '../catalogue/useCatalogue';
import { useFetch } from '../core/useSubscription';

export type ListingWithStatus = ListingSummary & Pick<Listing, 'status'>;

/**
 * Looks up `listingIds` in the catalogue and reads only the missing ones from the server. The
 * returned function gives null for an unavailable listing and undefined while that is unknown.
 */
export function useListingLookup(
  listingIds: string[],
): (id: string) => ListingWithStatus | null | undefined {
  const { data: catalogue, status } = useCatalogue();
  const findSummary = (id: string) => catalogue && listingById(catalogue, id);
  const missingIds = [...new Set(listingIds)].filter((id) => !findSummary(id));

  const fetchedListings = useFetch(
    status === 'loading' ? null : 'listings missing from the catalogue',
    async ({ saved }) => {
      const listings = await Promise.all(missingIds.map(saved.readListing));
      return new Map(missingIds.map((id, index) => [id, listings[index]]));
    },
    missingIds.join(),
  );

  return (id) => {
    const summary = findSummary(id);
    if (summary) return { ...summary, status: 'active' };
    // Offline, absence from the catalogue proves only that the listing is not on sale.
    if (catalogue && fetchedListings.status === 'failed') return null;
    return fetchedListings.data?.get(id);
  };
}
