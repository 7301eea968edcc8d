import { getSessionKeyPrefix, type StorageEntry } from '../storage/StorageEntry';

const MAX_RECENT_SEARCH_COUNT = 6;

/** Queries, newest first. A null `userId` selects the signed-out list. */
export const getRecentSearchesEntry = (userId: string | null): StorageEntry<string[]> => ({
  key: `${userId ? getSessionKeyPrefix(userId) : ''}recentSearches`,
  version: 1,
  parse: (stored) =>
    Array.isArray(stored) && stored.every((query) => typeof query === 'string') ? stored : null,
});

/** Prepends `query` to `queries`, replacing an entry that differs only in case or spacing. */
export function addRecentSearch(queries: string[], query: string): string[] {
  const newQuery = query.trim().replace(/\s+/g, ' ');
  if (newQuery === '') return queries;
  const otherQueries = queries.filter((other) => other.toLowerCase() !== newQuery.toLowerCase());
  return [newQuery, ...otherQueries].slice(0, MAX_RECENT_SEARCH_COUNT);
}
