import { useMemo } from 'react';
import { isQueryTooLong, type SearchFilters } from '@/domain/search/criteria';
import { type Suggestion, suggestSearches } from '@/domain/search/suggestSearches';
import { useBlockedIds } from '../blocks/useBlockedIds';
import { useCatalogue } from '../catalogue/useCatalogue';
import { useDebouncedValue } from '../core/useDebouncedValue';

const SUGGESTION_DEBOUNCE_MS = 80;

/** Completions of `query`, debounced so that they never delay the render of a keystroke. */
export function useSuggestions(query: string, filters: SearchFilters): Suggestion[] {
  const catalogue = useCatalogue().data;
  const hiddenSellers = useBlockedIds();
  const debouncedQuery = useDebouncedValue(query, SUGGESTION_DEBOUNCE_MS);
  return useMemo(
    () =>
      catalogue && !isQueryTooLong(debouncedQuery)
        ? suggestSearches(catalogue, {
            criteria: { query: debouncedQuery, filters },
            hiddenSellers,
          })
        : [],
    [catalogue, debouncedQuery, filters, hiddenSellers],
  );
}
