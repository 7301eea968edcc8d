import { useState } from 'react';
import type { Observer, Unsubscribe } from '@/types/Observer';
import type { LazyServices } from './services';
import { type Loadable, useSubscription } from './useSubscription';

export interface PagedList<T> {
  items: Loadable<T[]>;
  hasMore: boolean;
  loadMore(): void;
}

/** Subscribes to the first `pageSize` items of a query. `loadMore` adds a page if `hasMore`. */
export function usePagedSubscription<T>(
  key: string,
  pageSize: number,
  subscribe: (
    services: LazyServices,
    maxCount: number,
    observer: Observer<T[]>,
  ) => Unsubscribe | void,
): PagedList<T> {
  const [maxCount, setMaxCount] = useState(pageSize);
  const items = useSubscription<T[]>(
    key,
    (services, observer) => subscribe(services, maxCount, observer),
    maxCount,
  );
  const hasMore = items.data?.length === maxCount;
  function loadMore() {
    if (hasMore) setMaxCount(maxCount + pageSize);
  }
  return { items, hasMore, loadMore };
}
