import { pickContent } from '@/domain/listings/pickContent';
import type { ListingReview } from '@/domain/listings/review';
import type { Listing, ListingContent, ListingStatus } from '@/domain/listings/types';
import type { Server } from '@/functions/src/core/server';
import { buildPendingListing } from '@/functions/src/listings/buildPendingListing';
import { getReviewRef } from '@/functions/src/listings/collections';
import { writeListing } from '@/functions/src/listings/writeListing';
import { writePriceHistoryEntry } from '@/functions/src/listings/writeVerdict';
import { generateId } from './generateId';

const REVIEW_BY_STATUS: Record<ListingStatus, Partial<ListingReview>> = {
  // An unchecked revision would be decided by the trigger, so the listing would not stay pending.
  pending: { verdict: 'held' },
  active: { verdict: 'approved' },
  paused: { verdict: 'approved' },
  sold: { verdict: 'approved' },
  rejected: {
    verdict: 'rejected',
    rejections: [{ reason: 'moderator', text: 'The photos show another watch.' }],
  },
  removed: {
    verdict: 'approved',
    removal: { reason: 'The watch is a replica.', previousStatus: 'active' },
  },
};

/** Writes the documents of a reviewed listing, active by default, without reading its photos. */
export async function addListing(
  server: Server,
  sellerId: string,
  overrides: ListingContent & Partial<Listing>,
): Promise<Listing> {
  const { id = generateId(), status = 'active', createdAt = server.now() } = overrides;
  const content = pickContent(overrides);
  const pending = buildPendingListing(sellerId, { id, content, stockNumber: null }, createdAt);
  const review = { ...pending.review, ...REVIEW_BY_STATUS[status] };
  const isApproved = review.verdict === 'approved';
  const listing: Listing = {
    ...pending.listing,
    status,
    thumbUrl: isApproved ? (content.photoUrls[0] ?? null) : null,
    publishedAt: isApproved ? createdAt : null,
    updatedAt: server.now(),
    ...overrides,
  };
  await server.db.runTransaction(async (tx) => {
    writeListing(server, tx, null, listing);
    tx.set(getReviewRef(server.db, id), review);
    if (listing.publishedAt) {
      const entry = { listingId: id, priceIls: listing.priceIls, changedAt: listing.publishedAt };
      writePriceHistoryEntry(server.db, tx, review.revision, entry);
    }
  });
  return listing;
}
