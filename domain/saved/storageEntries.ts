import { getSessionKeyPrefix, type StorageEntry } from '../storage/StorageEntry';
import type { SavedSearch, SavedWatchInput, WatchChange } from './types';

const isWatch = ({ listingId, title, priceAtSaveIls }: SavedWatchInput) =>
  typeof listingId === 'string' && typeof title === 'string' && Number.isInteger(priceAtSaveIls);

const isSearch = ({ id, name, query, filters }: SavedSearch) =>
  [id, name, query].every((text) => typeof text === 'string') &&
  [filters.brands, filters.cities, filters.conditions].every(Array.isArray);

export const getSavedWatchesEntry = (userId: string): StorageEntry<SavedWatchInput[]> => ({
  key: `${getSessionKeyPrefix(userId)}savedWatches`,
  version: 1,
  parse: (stored) => (stored as SavedWatchInput[]).filter(isWatch),
});

export const getSavedSearchesEntry = (userId: string): StorageEntry<SavedSearch[]> => ({
  key: `${getSessionKeyPrefix(userId)}savedSearches`,
  version: 1,
  parse: (stored) => (stored as SavedSearch[]).filter(isSearch),
});

/** The queue of unconfirmed changes, oldest first. */
export const getWatchChangesEntry = (userId: string): StorageEntry<WatchChange[]> => ({
  key: `${getSessionKeyPrefix(userId)}watchChanges`,
  version: 1,
  parse: (stored) => (stored as WatchChange[]).filter(({ watch }) => isWatch(watch)),
});
