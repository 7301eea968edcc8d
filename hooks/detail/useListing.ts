import type { Listing } from '@/domain/listings/types';
import { useCurrentUserId } from '../account/useSession';
import { type Loadable, useSubscription } from '../core/useSubscription';

/** Subscribes to listing `id`. The data is null if it is missing or not readable by this user. */
export function useListing(id: string): Loadable<Listing | null> {
  // The user id is not part of the key, so signing in resubscribes without unmounting the screen.
  const userId = useCurrentUserId();
  return useSubscription(
    `listing ${id}`,
    ({ detail }, observer) => detail.watchListing(id, observer),
    userId,
  );
}
