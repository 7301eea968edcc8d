import { toAppError } from '@/domain/errors/toAppError';
import type { Unsubscribe } from '@/types/Observer';
import { loadLazyServices, type LazyServices } from './services';

/** Calls `subscribe` once the lazy services have loaded. Can be cancelled before that. */
export function subscribeWhenLoaded(
  subscribe: (services: LazyServices) => Unsubscribe | void,
  onError: (error: unknown) => void = toAppError,
): Unsubscribe {
  let isCancelled = false;
  let unsubscribe: Unsubscribe | void;
  loadLazyServices()
    .then((services) => {
      if (!isCancelled) unsubscribe = subscribe(services);
    })
    .catch(onError);
  return () => {
    isCancelled = true;
    unsubscribe?.();
  };
}
