import { useEffect, useState } from 'react';
import { getRecentSearchesEntry } from '@/domain/search/recentSearches';
import { useCurrentUserId } from '../account/useSession';
import { getServices } from '../core/services';

/** The current user's recent queries, read from device storage on mount. */
export function useRecentSearches() {
  const userId = useCurrentUserId();
  const [recentQueries, setRecentQueries] = useState<string[]>([]);

  useEffect(() => {
    void getServices()
      .storage.read(getRecentSearchesEntry(userId))
      .then((queries) => setRecentQueries(queries ?? []));
  }, [userId]);

  function removeRecentQuery(query: string) {
    const remainingQueries = recentQueries.filter((other) => other !== query);
    setRecentQueries(remainingQueries);
    void getServices().storage.writeCache(getRecentSearchesEntry(userId), remainingQueries);
  }

  return { recentQueries, removeRecentQuery };
}
