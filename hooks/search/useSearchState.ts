import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import {
  isQueryTooLong,
  NO_FILTERS,
  type SearchFilters,
  type Sort,
} from '@/domain/search/criteria';
import { fromSearchParams, toSearchParams } from '@/domain/search/criteriaParams';
import type { TabRoutes } from '@/types/navigation';
import { saveRecentSearch } from './saveRecentSearch';

const URL_DEBOUNCE_MS = 400;

type SearchNavigation = NavigationProp<TabRoutes, 'Search'>;

/** Keeps the query in local state, because each URL update re-renders the navigator. */
function useQueryState(urlQuery: string) {
  const navigation = useNavigation<SearchNavigation>();
  const [query, setQuery] = useState(urlQuery);
  const [previousUrlQuery, setPreviousUrlQuery] = useState(urlQuery);
  const uncommittedQuery = useRef<string | null>(null);

  if (urlQuery !== previousUrlQuery) {
    setPreviousUrlQuery(urlQuery);
    setQuery(urlQuery);
  }

  useEffect(() => {
    if (query === urlQuery || isQueryTooLong(query)) return;
    const timer = setTimeout(
      () => navigation.setParams({ q: query || undefined }),
      URL_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [navigation, query, urlQuery]);

  function changeQuery(newQuery: string) {
    uncommittedQuery.current = newQuery;
    setQuery(newQuery);
  }

  /** Writes the last edit to the URL without the debounce, and to the recent searches. */
  function commitQuery() {
    const editedQuery = uncommittedQuery.current;
    uncommittedQuery.current = null;
    if (editedQuery === null || isQueryTooLong(editedQuery)) return;
    navigation.setParams({ q: editedQuery || undefined });
    void saveRecentSearch(editedQuery);
  }

  return { query, changeQuery, commitQuery };
}

/** The criteria and sort order of the Search screen, stored in its route `params`. */
export function useSearchState(params: TabRoutes['Search']) {
  const navigation = useNavigation<SearchNavigation>();
  const { criteria: urlCriteria, sort } = useMemo(() => fromSearchParams(params), [params]);
  const { query, changeQuery, commitQuery } = useQueryState(urlCriteria.query);
  const criteria = useMemo(() => ({ ...urlCriteria, query }), [urlCriteria, query]);

  const changeFilters = useCallback(
    (changes: Partial<SearchFilters>) => {
      const newParams = toSearchParams({ query: '', filters: { ...NO_FILTERS, ...changes } });
      const changedFields = Object.keys(changes) as (keyof SearchFilters)[];
      navigation.setParams(
        Object.fromEntries(changedFields.map((field) => [field, newParams[field]])),
      );
    },
    [navigation],
  );

  const changeSort = useCallback(
    (newSort: Sort) =>
      navigation.setParams({ sort: newSort === 'relevance' ? undefined : newSort }),
    [navigation],
  );

  return { criteria, sort, changeQuery, commitQuery, changeFilters, changeSort };
}
