import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { toAppError } from '@/domain/errors/toAppError';
import { AppError } from '@/domain/errors/AppError';
import type { Observer, Unsubscribe } from '@/types/Observer';
import { subscribeWhenLoaded } from './subscribeWhenLoaded';
import type { LazyServices } from './services';
import { useInForeground } from './useInForeground';
import { useOnline } from './useOnline';

export type Loadable<T> =
  | { status: 'loading'; data?: undefined }
  | { status: 'failed'; data?: undefined; error: AppError; retry(): void }
  | { status: 'ready'; data: T };

type SubscriptionResult<T> = { key: string } & ({ data: T } | { error: AppError });

/**
 * Subscribes while the screen is visible and online. A changed `key` resets the data, and a null
 * `key` skips subscribing. A changed `page` resubscribes but keeps the previous data.
 */
export function useSubscription<T>(
  key: string | null,
  subscribe: (services: LazyServices, observer: Observer<T>) => Unsubscribe | void,
  page: unknown = null,
): Loadable<T> {
  const [result, setResult] = useState<SubscriptionResult<T> | null>(null);
  const [attempt, setAttempt] = useState(0);
  const isFocused = useIsFocused();
  const isInForeground = useInForeground();
  const isOnline = useOnline();
  const startSubscription = useEffectEvent(subscribe);

  useEffect(() => {
    if (key === null || !isFocused || !isInForeground || !isOnline) return;
    let isActive = true;
    const observer: Observer<T> = {
      next: (data) => isActive && setResult({ key, data }),
      error(cause) {
        const error = toAppError(cause);
        const shouldKeepData = (previous: SubscriptionResult<T> | null) =>
          previous?.key === key && 'data' in previous && error.code === 'common.errors.unreachable';
        if (isActive)
          setResult((previous) => (shouldKeepData(previous) ? previous : { key, error }));
      },
    };
    const unsubscribe = subscribeWhenLoaded(
      (services) => startSubscription(services, observer),
      observer.error,
    );
    return () => {
      isActive = false;
      unsubscribe();
    };
  }, [key, page, isFocused, isInForeground, isOnline, attempt]);

  const current = result?.key === key ? result : null;
  if (current && 'data' in current) return { status: 'ready', data: current.data };
  const error = isOnline ? current?.error : new AppError('common.errors.offline');
  if (!error) return { status: 'loading' };
  const retry = () => {
    setResult(null);
    setAttempt(attempt + 1);
  };
  return { status: 'failed', error, retry };
}

/** Calls `load` whenever the screen becomes visible. See `useSubscription` for `key` and `page`. */
export function useFetch<T>(
  key: string | null,
  load: (services: LazyServices) => Promise<T>,
  page: unknown = null,
): Loadable<T> {
  return useSubscription<T>(
    key,
    (services, { next, error }) => void load(services).then(next, error),
    page,
  );
}
