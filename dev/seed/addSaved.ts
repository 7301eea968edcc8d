import { listingTitle } from '@/domain/listings/title';
import type { Listing } from '@/domain/listings/types';
import type { SavedSearch, SavedWatch } from '@/domain/saved/types';
import { NO_FILTERS, type SearchFilters } from '@/domain/search/criteria';
import { createPairId } from '@/domain/storage/ids';
import type { Server } from '@/functions/src/core/server';
import {
  getSavedSearchesCollection,
  getSavedWatchesCollection,
} from '@/functions/src/saved/collections';
import { generateId } from './generateId';
import { incrementQuota } from './incrementQuota';

type SearchOverrides = Partial<Omit<SavedSearch, 'filters'>> & { filters?: Partial<SearchFilters> };

export const buildSavedWatch = (userId: string, listing: Listing, savedAt: Date): SavedWatch => ({
  id: createPairId(userId, listing.id),
  userId,
  listingId: listing.id,
  title: listingTitle(listing),
  priceAtSaveIls: listing.priceIls,
  savedAt,
});

export const buildSavedSearch = (
  userId: string,
  overrides: SearchOverrides,
  createdAt: Date,
): SavedSearch => ({
  id: createPairId(userId, generateId()),
  userId,
  name: 'My search',
  query: '',
  notify: true,
  createdAt,
  lastNotifiedAt: null,
  ...overrides,
  filters: { ...NO_FILTERS, ...overrides.filters },
});

/** Writes the documents that the app writes when `userId` saves `listing`. */
export async function addSavedWatch(server: Server, userId: string, listing: Listing) {
  const watch = buildSavedWatch(userId, listing, server.now());
  await getSavedWatchesCollection(server.db).doc(watch.id).set(watch);
  await incrementQuota(server, userId, 'savedWatches', watch.id);
  return watch;
}

/** Writes the documents that the app writes when `userId` saves a search. */
export async function addSavedSearch(server: Server, userId: string, overrides: SearchOverrides) {
  const search = buildSavedSearch(userId, overrides, server.now());
  await getSavedSearchesCollection(server.db).doc(search.id).set(search);
  await incrementQuota(server, userId, 'savedSearches', search.id);
  return search;
}
