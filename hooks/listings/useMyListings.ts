import { useMemo, useState } from 'react';
import type { ListingReview, OwnedListing } from '@/domain/listings/review';
import type { Listing } from '@/domain/listings/types';
import { type Loadable, useSubscription } from '../core/useSubscription';

const PAGE_SIZE = 500;

export interface MyListings {
  items: OwnedListing[];
  /** Null when all listings are loaded. */
  loadOlder: (() => void) | null;
}

function joinReviews(listings: Listing[], reviews: ListingReview[]): OwnedListing[] {
  const reviewsByListingId = new Map(reviews.map((review) => [review.listingId, review]));
  return listings.flatMap((listing) => {
    const review = reviewsByListingId.get(listing.id);
    return review ? [{ listing, review }] : [];
  });
}

/** Subscribes to the listings of `sellerId` and their reviews, newest first. */
export function useMyListings(sellerId: string): Loadable<MyListings> {
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const listings = useSubscription<Listing[]>(
    sellerId,
    (services, observer) => services.listings.watchSellerListings(sellerId, maxCount, observer),
    maxCount,
  );
  const reviews = useSubscription<ListingReview[]>(
    sellerId,
    (services, observer) => services.listings.watchSellerReviews(sellerId, maxCount, observer),
    maxCount,
  );
  const items = useMemo(
    () => joinReviews(listings.data ?? [], reviews.data ?? []),
    [listings.data, reviews.data],
  );

  if (listings.status !== 'ready') return listings;
  if (reviews.status !== 'ready') return reviews;
  const hasOlder = listings.data.length >= maxCount;
  const loadOlder = hasOlder ? () => setMaxCount(maxCount + PAGE_SIZE) : null;
  return { status: 'ready', data: { items, loadOlder } };
}
