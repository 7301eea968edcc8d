import { applyWatchChanges } from '@/domain/saved/applyWatchChanges';
import type { SavedWatchInput } from '@/domain/saved/types';
import { useBlockedIds } from '../blocks/useBlockedIds';
import { useCatalogue } from '../catalogue/useCatalogue';
import type { Loadable } from '../core/useSubscription';
import { type ListingWithStatus, useListingLookup } from './useListingLookup';
import { useSavedStore } from './useSavedStore';

export interface SavedWatchItem {
  watch: SavedWatchInput;
  /** Null if the listing is unavailable, undefined while that is unknown. */
  listing: ListingWithStatus | null | undefined;
}

/** The saved watches, newest first, including queued changes and excluding blocked sellers. */
export function useSavedWatches(): Loadable<SavedWatchItem[]> {
  const confirmedWatches = useSavedStore((state) => state.watches);
  const changes = useSavedStore((state) => state.watchChanges);
  const isCatalogueLoading = useCatalogue().status === 'loading';
  const blockedIds = useBlockedIds();
  const watches = applyWatchChanges(confirmedWatches.data ?? [], changes);
  const findListing = useListingLookup(watches.map(({ listingId }) => listingId));

  if (confirmedWatches.status !== 'ready') return confirmedWatches;
  if (isCatalogueLoading) return { status: 'loading' };
  const items = watches
    .map((watch) => ({ watch, listing: findListing(watch.listingId) }))
    .filter(({ listing }) => !listing || !blockedIds.has(listing.sellerId));
  return { status: 'ready', data: items };
}
