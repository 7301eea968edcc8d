import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { toAppError } from '@/domain/errors/toAppError';
import { MINUTE } from '@/domain/time/durations';
import { type LazyServices, loadLazyServices } from '../core/services';
import { useOnline } from '../core/useOnline';
import { findCacheRecord, setCachedValue, useChatCache } from './chatCache';

const MAX_AGE_MS = 5 * MINUTE;
const APP_START_MS = Date.now();

const loadingKeys = new Set<string>();

/** Records restored from an earlier launch are always stale. */
function isStale(key: string): boolean {
  const cachedAtMs = findCacheRecord(useChatCache.getState().records, key)?.cachedAt.getTime() ?? 0;
  return cachedAtMs < Math.max(APP_START_MS, Date.now() - MAX_AGE_MS);
}

function refreshIfStale(key: string, load: (services: LazyServices) => Promise<unknown>) {
  if (loadingKeys.has(key) || !isStale(key)) return;
  loadingKeys.add(key);
  loadLazyServices()
    .then(load)
    .then((value) => setCachedValue(key, value), toAppError)
    .finally(() => loadingKeys.delete(key));
}

/**
 * Returns the cached value of `key`, or undefined until it is known, and calls `load` if it is
 * stale. Rows that share a key share one read. A null `key` skips the lookup.
 */
export function useCachedLookup<T>(
  key: string | null,
  load: (services: LazyServices) => Promise<T>,
): T | undefined {
  const isFocused = useIsFocused();
  const isOnline = useOnline();
  const record = useChatCache(({ records }) => (key ? findCacheRecord(records, key) : undefined));
  const refreshValue = useEffectEvent((staleKey: string) => refreshIfStale(staleKey, load));

  useEffect(() => {
    if (key && isFocused && isOnline) refreshValue(key);
  }, [key, isFocused, isOnline]);

  return record?.value as T | undefined;
}
