import type { Listing } from '@/domain/listings/types';
import { useCurrentUserId } from '../account/useSession';
import { type Loadable, useSubscription } from '../core/useSubscription';

/** Subscribes to listing `id`. The data is null if it is missing or not readable by this user. */
export const useListing = (id: string): Loadable<Listing | null> =>
  useSubscription(`listing ${id} for ${useCurrentUserId()}`, ({ detail }, observer) =>
    detail.watchListing(id, observer),
  );
