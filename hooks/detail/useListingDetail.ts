import { listingById } from '@/domain/catalogue/lookups';
import type { Listing, ListingSummary } from '@/domain/listings/types';
import { useSession } from '../account/useSession';
import { useBlockedIds } from '../blocks/useBlockedIds';
import { useCatalogueStore } from '../catalogue/useCatalogue';
import type { Loadable } from '../core/useSubscription';
import { useListing } from './useListing';

export interface ListingDetail {
  /** Available immediately from the catalogue, including offline. */
  summary: ListingSummary;
  /** The live listing document. */
  fullListing: Loadable<Listing | null>;
  isOwner: boolean;
  isBlocked: boolean;
}

export function useListingDetail(id: string): Loadable<ListingDetail | null> {
  const fullListing = useListing(id);
  const session = useSession();
  const blockedIds = useBlockedIds();
  const cachedSummary = useCatalogueStore(
    ({ catalogue }) => catalogue && listingById(catalogue, id),
  );

  const summary = fullListing.status === 'ready' ? fullListing.data : cachedSummary;
  if (summary) {
    const { sellerId } = summary;
    return {
      status: 'ready',
      data: {
        summary,
        fullListing,
        isOwner: sellerId === session.user?.id,
        isBlocked: blockedIds.has(sellerId),
      },
    };
  }
  if (fullListing.status !== 'ready') return fullListing;
  // A non-public listing may become readable once the session is restored.
  return session.status === 'restoring' ? { status: 'loading' } : { status: 'ready', data: null };
}
