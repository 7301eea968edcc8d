import { useEffect } from 'react';
import type { Unsubscribe } from '@/types/Observer';
import { subscribeWhenLoaded } from '../core/subscribeWhenLoaded';
import type { LazyServices } from '../core/services';
import { useCurrentUserId } from './useSession';

/**
 * Calls `subscribe` on sign-in and its result on sign-out, which must clear the account's state.
 * `subscribe` must be a stable reference.
 */
export function useWhileSignedIn(
  subscribe: (services: LazyServices, userId: string) => Unsubscribe | void,
): void {
  const userId = useCurrentUserId();
  useEffect(
    () => (userId ? subscribeWhenLoaded((services) => subscribe(services, userId)) : undefined),
    [subscribe, userId],
  );
}
