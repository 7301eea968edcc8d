import { useMemo, useState } from 'react';
import { homeListings } from '@/domain/catalogue/homeListings';
import { type FeedItem, buildFeed } from '@/domain/home/feed';
import { SECOND } from '@/domain/time/durations';
import { useBlockedIds } from '../blocks/useBlockedIds';
import { useCatalogue } from '../catalogue/useCatalogue';
import type { Loadable } from '../core/useSubscription';
import { useNow } from '../core/useNow';

const PAGE_SIZE = 48;

export function useHomeFeed(columns: number): { feed: Loadable<FeedItem[]>; loadMore(): void } {
  const catalogue = useCatalogue('firstPage');
  const hiddenSellers = useBlockedIds();
  const now = useNow(15 * SECOND);
  const [limit, setLimit] = useState(PAGE_SIZE);

  const listings = useMemo(
    () => (catalogue.data ? homeListings(catalogue.data, { now, limit, hiddenSellers }) : []),
    [catalogue.data, now, limit, hiddenSellers],
  );
  const items = useMemo(() => buildFeed(listings, columns, now), [listings, columns, now]);

  function loadMore() {
    if (listings.length === limit) setLimit(limit + PAGE_SIZE);
  }

  return {
    feed: catalogue.status === 'ready' ? { status: 'ready', data: items } : catalogue,
    loadMore,
  };
}
