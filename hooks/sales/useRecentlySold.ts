import { useState } from 'react';
import type { Listing } from '@/domain/listings/types';
import { filterVisibleSales } from '@/domain/sales/soldListing';
import { useBlockedIds } from '../blocks/useBlockedIds';
import { type Loadable, useSubscription } from '../core/useSubscription';

const PAGE_SIZE = 24;

export function useRecentlySold(): { listings: Loadable<Listing[]>; loadMore(): void } {
  const blockedIds = useBlockedIds();
  const [count, setCount] = useState(PAGE_SIZE);
  const result = useSubscription<Listing[]>(
    'recently sold',
    ({ sales }, observer) => sales.watchRecentlySold(count, observer),
    count,
  );
  const visibleListings = filterVisibleSales(result.data ?? [], blockedIds);

  function loadMore() {
    if (result.data?.length === count) setCount(count + PAGE_SIZE);
  }

  // A page that is mostly filtered out is too short to scroll, so it cannot request the next one.
  if (visibleListings.length < PAGE_SIZE / 2) loadMore();

  return {
    listings: result.status === 'ready' ? { status: 'ready', data: visibleListings } : result,
    loadMore,
  };
}
