import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { AppError } from '@/domain/errors/AppError';
import type { OwnedListing } from '@/domain/listings/review';
import { readDocument } from '../core/documents';
import { getReviewRef } from './collections';
import { readListing } from './readListing';

export async function readListingWithReview(
  db: Firestore,
  listingId: string,
  tx?: Transaction,
): Promise<OwnedListing | null> {
  const [listing, review] = await Promise.all([
    readListing(db, listingId, tx),
    readDocument(getReviewRef(db, listingId), tx),
  ]);
  return listing && review && { listing, review };
}

/** Throws the same error for a missing listing and for one that `sellerId` does not own. */
export function assertOwner(
  stored: OwnedListing | null,
  sellerId: string,
): asserts stored is OwnedListing {
  if (stored?.listing.sellerId !== sellerId) throw new AppError('common.errors.notFound');
}
