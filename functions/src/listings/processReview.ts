import type { Query } from 'firebase-admin/firestore';
import type { ListingReview } from '@/domain/listings/review';
import { sendAlert } from '../alerts/sendAlert';
import type { Job, Trigger } from '../core/area';
import { readDocument } from '../core/documents';
import { processDocuments } from '../core/processDocuments';
import type { Server } from '../core/server';
import { checkRevision } from './checkRevision';
import { getReviewRef, getReviewsGroup } from './collections';
import { readListingWithReview } from './ownedListing';
import { readListing } from './readListing';
import { writeVerdict } from './writeVerdict';

const RETRY_CONCURRENCY = 4;

/** The check runs outside the transaction, which discards the result if `review` has changed. */
async function decideRevision(server: Server, review: ListingReview): Promise<void> {
  const listing = await readListing(server.db, review.listingId);
  if (!listing) return;
  const result = await checkRevision(server, { listing, review });
  await server.db.runTransaction(async (tx) => {
    const current = await readListingWithReview(server.db, listing.id, tx);
    if (current?.review.revision !== review.revision || current.review.verdict !== 'unchecked')
      return;
    writeVerdict(server, tx, current, result);
  });
}

async function sendPendingAlert(server: Server, listingId: string): Promise<void> {
  const ref = getReviewRef(server.db, listingId);
  const review = await readDocument(ref);
  if (!review?.pendingAlert) return;
  const { revision, sellerId, pendingAlert: outcome } = review;
  await sendAlert(server, {
    id: `listingReviewed_${listingId}_${revision}_${outcome}`,
    userId: sellerId,
    content: { kind: 'listingReviewed', listingId, outcome },
  });
  await server.db.runTransaction(async (tx) => {
    const current = await readDocument(ref, tx);
    if (current?.revision === revision && current.pendingAlert === outcome) {
      tx.update(ref, { pendingAlert: null });
    }
  });
}

/** Checks the unchecked revision of `listingId`, if any, and alerts the seller. Idempotent. */
export async function processReview(server: Server, listingId: string): Promise<void> {
  const review = await readDocument(getReviewRef(server.db, listingId));
  if (review?.verdict === 'unchecked') await decideRevision(server, review);
  await sendPendingAlert(server, listingId);
}

export const reviewListing: Trigger<ListingReview> = {
  document: 'listings/{id}/sellerOnly/review',
  when: (_before, after) => after?.verdict === 'unchecked' || Boolean(after?.pendingAlert),
  run: (server, { id }) => processReview(server, id),
};

const processReviews = (server: Server, query: Query<ListingReview>) =>
  processDocuments(query, ({ listingId }) => processReview(server, listingId), RETRY_CONCURRENCY);

export const retryListingReviews: Job = {
  schedule: 'every 5 minutes',
  async run(server) {
    const reviews = getReviewsGroup(server.db);
    try {
      await processReviews(server, reviews.where('verdict', '==', 'unchecked'));
    } finally {
      await processReviews(server, reviews.where('pendingAlert', '!=', null));
    }
  },
};
