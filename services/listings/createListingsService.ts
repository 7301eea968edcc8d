import { collectionGroup, doc, limit, orderBy, type Query, query, where } from 'firebase/firestore';
import { hasErrorCode } from '@/domain/errors/AppError';
import type { ListingCommand, ListingSubmission } from '@/domain/listings/api';
import {
  type EditableListing,
  getLatestContent,
  type ListingReview,
} from '@/domain/listings/review';
import type { Listing } from '@/domain/listings/types';
import { isDocumentId } from '@/domain/storage/ids';
import type { Observer } from '@/types/Observer';
import type { Backend } from '../firebase/connectBackend';
import { readDocument, watchDocument, watchQuery } from '../firebase/documents';
import { getListingRef, getListingsCollection } from './listingDocuments';

const buildSellerQuery = (source: Query, sellerId: string, maxCount: number) =>
  query(source, where('sellerId', '==', sellerId), orderBy('createdAt', 'desc'), limit(maxCount));

export function createListingsService({ db, callFunction }: Backend) {
  const getReviewRef = (id: string) => doc(db, 'listings', id, 'sellerOnly', 'review');

  return {
    submitListing: (submission: ListingSubmission) => callFunction('submitListing', submission),

    runCommand: (id: string, command: ListingCommand) =>
      callFunction('runListingCommand', { id, command }),

    /** Resolves to null if the listing is missing or belongs to another user. */
    async readEditableListing(id: string): Promise<EditableListing | null> {
      if (!isDocumentId(id)) return null;
      try {
        const [listing, review] = await Promise.all([
          readDocument<Listing>(getListingRef(db, id)),
          readDocument<ListingReview>(getReviewRef(id)),
        ]);
        if (!listing || !review) return null;
        const content = getLatestContent({ listing, review });
        return { listing, review, content, stockNumber: review.stockNumber };
      } catch (error) {
        if (hasErrorCode(error, 'common.errors.forbidden')) return null;
        throw error;
      }
    },

    watchReview: (id: string, observer: Observer<ListingReview | null>) =>
      watchDocument(getReviewRef(id), observer),

    watchSellerListings: (sellerId: string, maxCount: number, observer: Observer<Listing[]>) =>
      watchQuery(buildSellerQuery(getListingsCollection(db), sellerId, maxCount), observer),

    watchSellerReviews: (sellerId: string, maxCount: number, observer: Observer<ListingReview[]>) =>
      watchQuery(buildSellerQuery(collectionGroup(db, 'sellerOnly'), sellerId, maxCount), observer),
  };
}
