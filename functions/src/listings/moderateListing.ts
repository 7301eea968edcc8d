import type { Transaction } from 'firebase-admin/firestore';
import { canApplyEvent, getNextStatus } from '@/domain/listings/lifecycle';
import { isUnderReview } from '@/domain/listings/review';
import { getUsersCollection } from '../account/collections';
import { type DeferredWrite, paginateQuery, readDocument } from '../core/documents';
import type { Server } from '../core/server';
import { checkRejectionRules } from './checkRevision';
import { getListingsCollection, getReviewRef } from './collections';
import { readListingWithReview } from './ownedListing';
import { writeListing } from './writeListing';
import { resubmitCancelledRevision } from './writeRevision';
import { type CheckResult, writeVerdict } from './writeVerdict';

const VISIBILITY_BATCH_SIZE = 50;

/** Returns null unless `decision.revision` is the latest revision and is still held. */
export async function prepareRevisionDecision(
  server: Server,
  tx: Transaction,
  decision: { listingId: string; revision: number; approved: boolean; reason: string },
): Promise<DeferredWrite | null> {
  const stored = await readListingWithReview(server.db, decision.listingId, tx);
  if (stored?.review.revision !== decision.revision || stored.review.verdict !== 'held')
    return null;
  const result: CheckResult = decision.approved
    ? await checkRejectionRules(server, stored)
    : { verdict: 'rejected', rejections: [{ reason: 'moderator', text: decision.reason }] };
  return () => writeVerdict(server, tx, stored, result);
}

/** Returns null if the listing is missing or already removed. */
export async function prepareListingRemoval(
  server: Server,
  tx: Transaction,
  listingId: string,
  reason: string,
): Promise<DeferredWrite | null> {
  const stored = await readListingWithReview(server.db, listingId, tx);
  if (!stored || !canApplyEvent(stored.listing.status, 'remove')) return null;
  const { listing, review } = stored;
  return () => {
    writeListing(server, tx, listing, {
      ...listing,
      status: getNextStatus(listing.status, 'remove'),
    });
    tx.update(getReviewRef(server.db, listingId), {
      removal: { reason, previousStatus: listing.status },
      verdict: isUnderReview(review) ? 'cancelled' : review.verdict,
    });
  };
}

/** Returns null unless the listing is removed. A revision that the removal cancelled is resubmitted. */
export async function prepareListingRestore(
  server: Server,
  tx: Transaction,
  listingId: string,
): Promise<DeferredWrite | null> {
  const stored = await readListingWithReview(server.db, listingId, tx);
  if (!stored?.review.removal) return null;
  const { listing, review } = stored;
  const status = getNextStatus(listing.status, 'undoRemoval', stored.review.removal.previousStatus);
  const restoredReview = resubmitCancelledRevision(review, status, server.now());
  return () => {
    writeListing(server, tx, listing, { ...listing, status });
    tx.set(getReviewRef(server.db, listingId), { ...restoredReview, removal: null });
  };
}

/** Sets `hidden` on every listing of `sellerId` from the profile's `suspended`. Idempotent. */
export async function syncSellerVisibility(server: Server, sellerId: string): Promise<void> {
  const listings = getListingsCollection(server.db);
  const sellerQuery = listings.where('sellerId', '==', sellerId);
  for await (const page of paginateQuery(sellerQuery, VISIBILITY_BATCH_SIZE)) {
    await server.db.runTransaction(async (tx) => {
      const seller = await readDocument(getUsersCollection(server.db).doc(sellerId), tx);
      const isHidden = !seller || seller.suspended;
      const currentListings = await Promise.all(
        page.map(({ id }) => readDocument(listings.doc(id), tx)),
      );
      for (const listing of currentListings) {
        if (listing && listing.hidden !== isHidden) {
          writeListing(server, tx, listing, { ...listing, hidden: isHidden });
        }
      }
    });
  }
}
