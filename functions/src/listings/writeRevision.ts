import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import { canApplyEvent, getNextStatus } from '@/domain/listings/lifecycle';
import { getLatestContent, type ListingReview, type OwnedListing } from '@/domain/listings/review';
import type { ListingContent, ListingStatus } from '@/domain/listings/types';
import { modelKey } from '@/domain/watches/modelKey';
import type { Server } from '../core/server';
import { getReviewRef } from './collections';
import { writeListing } from './writeListing';

export const isNewRevision = (stored: OwnedListing, content: ListingContent): boolean =>
  stored.review.verdict === 'cancelled' || !isDeepStrictEqual(content, getLatestContent(stored));

export const buildNextRevision = (
  review: ListingReview,
  content: ListingContent,
  now: Date,
): ListingReview => ({
  ...review,
  revision: review.revision + 1,
  content,
  submittedAt: now,
  verdict: 'unchecked',
  rejections: [],
  pendingAlert: null,
});

/** Returns `review` with its cancelled revision resubmitted, if `status` allows a verdict again. */
export function resubmitCancelledRevision(
  review: ListingReview,
  status: ListingStatus,
  now: Date,
): ListingReview {
  const canResubmit = review.verdict === 'cancelled' && canApplyEvent(status, 'approve');
  return canResubmit ? buildNextRevision(review, review.content, now) : review;
}

/** Stages `content` for the safety check. A published listing keeps its approved content. */
export function writeRevision(
  server: Server,
  tx: Transaction,
  { listing, review }: OwnedListing,
  content: ListingContent,
): void {
  const status = getNextStatus(listing.status, 'edit');
  tx.set(getReviewRef(server.db, listing.id), buildNextRevision(review, content, server.now()));
  if (!listing.publishedAt) {
    const key = modelKey(content.brand, content.model);
    writeListing(server, tx, listing, { ...listing, ...content, modelKey: key, status });
  } else if (status !== listing.status) {
    writeListing(server, tx, listing, { ...listing, status });
  }
}
