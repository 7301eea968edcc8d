import { useEffect, useMemo, useState } from 'react';
import { isQueryTooLong, type SearchCriteria, type Sort } from '@/domain/search/criteria';
import { prepareSearch, searchCatalogue, type SearchResult } from '@/domain/search/searchCatalogue';
import { SECOND } from '@/domain/time/durations';
import { useBlockedIds } from '../blocks/useBlockedIds';
import { useCatalogue } from '../catalogue/useCatalogue';
import { useNow } from '../core/useNow';
import type { Loadable } from '../core/useSubscription';

/** A multiple of both column counts, so that each page ends on a full row. */
const PAGE_SIZE = 24;
const TIER_REFRESH_INTERVAL_MS = 15 * SECOND;

export const EMPTY_RESULT: SearchResult = {
  listings: [],
  total: 0,
  counts: { brands: new Map(), cities: new Map(), conditions: new Map(), box: 0, papers: 0 },
  relaxation: null,
};

/** Searches the live catalogue. `searchKey` changes only when `criteria` or `sort` change value. */
export function useSearchResults(criteria: SearchCriteria, sort: Sort) {
  const catalogue = useCatalogue();
  const hiddenSellers = useBlockedIds();
  const now = useNow(TIER_REFRESH_INTERVAL_MS);
  const searchKey = JSON.stringify([criteria, sort]);
  const [pagination, setPagination] = useState({ searchKey, limit: PAGE_SIZE });
  const limit = pagination.searchKey === searchKey ? pagination.limit : PAGE_SIZE;

  useEffect(() => {
    if (catalogue.data) prepareSearch(catalogue.data);
  }, [catalogue.data]);

  const data = useMemo(
    () =>
      catalogue.data && !isQueryTooLong(criteria.query)
        ? searchCatalogue(catalogue.data, { criteria, sort, now, limit, hiddenSellers })
        : EMPTY_RESULT,
    [catalogue.data, criteria, sort, now, limit, hiddenSellers],
  );

  function loadMore() {
    if (limit < data.total) setPagination({ searchKey, limit: limit + PAGE_SIZE });
  }

  const result: Loadable<SearchResult> =
    catalogue.status === 'ready' ? { status: 'ready', data } : catalogue;
  return { result, searchKey, loadMore };
}
