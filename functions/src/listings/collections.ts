import type { Firestore } from 'firebase-admin/firestore';
import type { ListingReview } from '@/domain/listings/review';
import type { Listing, PriceHistoryEntry } from '@/domain/listings/types';
import { getCollection, getCollectionGroup } from '../core/documents';

export const getListingsCollection = (db: Firestore) => getCollection<Listing>(db, 'listings');

export const getReviewRef = (db: Firestore, listingId: string) =>
  getCollection<ListingReview>(db, `listings/${listingId}/sellerOnly`).doc('review');

export const getReviewsGroup = (db: Firestore) =>
  getCollectionGroup<ListingReview>(db, 'sellerOnly');

export const getPriceHistoryCollection = (db: Firestore) =>
  getCollection<PriceHistoryEntry>(db, 'priceHistory');

/** Tombstone that prevents reuse of a listing id, which chats and catalogue rows still reference. */
export interface DeletedListing {
  id: string;
  deletedAt: Date;
  /** Null once the photos, fingerprints and price history have been deleted. */
  pendingCleanup: { sellerId: string; photoUrls: string[] } | null;
}

export const getDeletedListingsCollection = (db: Firestore) =>
  getCollection<DeletedListing>(db, 'deletedListings');
