import type { ListingReview } from '@/domain/listings/review';
import { useSubscription } from '../core/useSubscription';

export const useListingReview = (listingId: string) =>
  useSubscription<ListingReview | null>(listingId, ({ listings }, observer) =>
    listings.watchReview(listingId, observer),
  );
