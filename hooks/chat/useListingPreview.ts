import { useMemo } from 'react';
import { listingById } from '@/domain/catalogue/lookups';
import {
  getListingAvailability,
  type ListingAvailability,
} from '@/domain/chat/listingAvailability';
import { useCatalogue } from '../catalogue/useCatalogue';
import { useCachedLookup } from './useCachedLookup';

interface ListingPreview {
  thumbUrl: string | null;
  availability: ListingAvailability;
}

/** Uses the catalogue, and reads the listing only if it is not there. Undefined while unknown. */
export function useListingPreview(listingId: string): ListingPreview | undefined {
  const { status, data: catalogue } = useCatalogue();
  const summary = useMemo(
    () => catalogue && listingById(catalogue, listingId),
    [catalogue, listingId],
  );
  const isReadRequired = status !== 'loading' && !summary;
  const preview = useCachedLookup(
    isReadRequired ? `preview ${listingId}` : null,
    async ({ chat }) => {
      const listing = await chat.readListing(listingId);
      return { thumbUrl: listing?.thumbUrl ?? null, availability: getListingAvailability(listing) };
    },
  );
  return summary ? { thumbUrl: summary.thumbUrl, availability: 'onSale' } : preview;
}
