import { toAppError } from '@/domain/errors/toAppError';
import type { StorageEntry } from '@/domain/storage/StorageEntry';
import type { Observer, Unsubscribe } from '@/types/Observer';
import { getServices } from './services';
import type { Loadable } from './useSubscription';

/**
 * Reports the value cached in `entry` until `subscribe` emits, then reports and caches each emitted
 * value. Errors are reported only while there is no value. Unsubscribing reports `loading`.
 */
export function subscribeWithCache<T>(
  entry: StorageEntry<T>,
  subscribe: (observer: Observer<T>) => Unsubscribe,
  onChange: (value: Loadable<T>) => void,
): Unsubscribe {
  const { storage } = getServices();
  let isAwaitingValue = true;

  function reportValue(data: T) {
    isAwaitingValue = false;
    onChange({ status: 'ready', data });
  }

  const observer: Observer<T> = {
    next(data) {
      reportValue(data);
      void storage.writeCache(entry, data);
    },
    error(cause) {
      const error = toAppError(cause);
      if (isAwaitingValue) onChange({ status: 'failed', error, retry: resubscribe });
    },
  };

  function resubscribe() {
    unsubscribe();
    onChange({ status: 'loading' });
    unsubscribe = subscribe(observer);
  }

  let unsubscribe = subscribe(observer);
  void storage.read(entry).then((cached) => {
    if (isAwaitingValue && cached !== null) reportValue(cached);
  });

  return () => {
    isAwaitingValue = false;
    unsubscribe();
    onChange({ status: 'loading' });
  };
}
