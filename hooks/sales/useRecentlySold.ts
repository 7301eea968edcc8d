import type { Listing } from '@/domain/listings/types';
import { filterVisibleSales } from '@/domain/sales/soldListing';
import { useBlockedIds } from '../blocks/useBlockedIds';
import { usePagedSubscription } from '../core/usePagedSubscription';
import type { Loadable } from '../core/useSubscription';

const PAGE_SIZE = 24;

export function useRecentlySold(): { listings: Loadable<Listing[]>; loadMore(): void } {
  const blockedIds = useBlockedIds();
  const { items: result, loadMore } = usePagedSubscription<Listing>(
    'recently sold',
    PAGE_SIZE,
    ({ sales }, maxCount, observer) => sales.watchRecentlySold(maxCount, observer),
  );
  const visibleListings = filterVisibleSales(result.data ?? [], blockedIds);

  // A page that is mostly filtered out is too short to scroll, so it cannot request the next one.
  if (visibleListings.length < PAGE_SIZE / 2) loadMore();

  return {
    listings: result.status === 'ready' ? { status: 'ready', data: visibleListings } : result,
    loadMore,
  };
}
