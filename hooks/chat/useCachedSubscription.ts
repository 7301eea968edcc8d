import { useEffect } from 'react';
import { CHAT_LIMITS } from '@/domain/chat/limits';
import type { ErrorCode } from '@/locales/types';
import type { Observer, Unsubscribe } from '@/types/Observer';
import type { LazyServices } from '../core/services';
import { type Loadable, useSubscription } from '../core/useSubscription';
import { findCacheRecord, setCachedValue, useChatCache } from './chatCache';

const NETWORK_ERRORS: ErrorCode[] = ['common.errors.offline', 'common.errors.unreachable'];

/**
 * `useSubscription` that returns the cached value of `key` while loading or disconnected. Only the
 * first page of a list is cached.
 */
export function useCachedSubscription<T>(
  key: string,
  subscribe: (services: LazyServices, observer: Observer<T>) => Unsubscribe | void,
  page?: unknown,
): Loadable<T> {
  const live = useSubscription(key, subscribe, page);
  const canUseCache =
    live.status === 'loading' ||
    (live.status === 'failed' && NETWORK_ERRORS.includes(live.error.code));
  const record = useChatCache(({ records }) => canUseCache && findCacheRecord(records, key));

  const { data } = live;
  useEffect(() => {
    if (data === undefined) return;
    setCachedValue(key, Array.isArray(data) ? data.slice(0, CHAT_LIMITS.messagePageSize) : data);
  }, [key, data]);

  return record ? { status: 'ready', data: record.value as T } : live;
}
