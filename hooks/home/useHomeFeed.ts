import { useEffect, useMemo, useState } from 'react';
import { homeListings } from '@/domain/catalogue/homeListings';
import { type FeedItem, buildFeed } from '@/domain/home/feed';
import { SECOND } from '@/domain/time/durations';
import { useBlockedIds } from '../blocks/useBlockedIds';
import { reportCatalogueError } from '../catalogue/startCatalogue';
import { useCatalogue, useCatalogueStore } from '../catalogue/useCatalogue';
import { loadLazyServices } from '../core/services';
import type { Loadable } from '../core/useSubscription';
import { useNow } from '../core/useNow';
import { useOnline } from '../core/useOnline';

const PAGE_SIZE = 48;

/** Preloads the lazy chunk after the first cards have rendered. */
function usePreloadLazyChunk() {
  const hasResponse = useCatalogueStore(({ catalogue, error }) => Boolean(catalogue ?? error));
  const attempt = useCatalogueStore((state) => state.attempt);
  const isOnline = useOnline();
  useEffect(() => {
    const timer = setTimeout(
      () => loadLazyServices().catch(reportCatalogueError),
      hasResponse ? 100 : 3 * SECOND,
    );
    return () => clearTimeout(timer);
  }, [hasResponse, attempt, isOnline]);
}

export function useHomeFeed(columns: number): { feed: Loadable<FeedItem[]>; loadMore(): void } {
  const catalogue = useCatalogue('firstPage');
  const hiddenSellers = useBlockedIds();
  const now = useNow(15 * SECOND);
  const [limit, setLimit] = useState(PAGE_SIZE);
  usePreloadLazyChunk();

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
