import type { Query, Transaction } from 'firebase-admin/firestore';
import type { OwnedListing } from '@/domain/listings/review';
import { getDeletionsCollection } from '../account/collections';
import { deleteListingAlertState } from '../alerts/processListingChange';
import type { Job, Trigger } from '../core/area';
import { readDocument } from '../core/documents';
import { processDocuments } from '../core/processDocuments';
import type { Server } from '../core/server';
import { copyEvidenceAboutUser } from '../moderation/evidencePhotos';
import { getFingerprintsCollection } from '../photos/fingerprintStore';
import {
  type DeletedListing,
  getDeletedListingsCollection,
  getPriceHistoryCollection,
  getReviewRef,
} from './collections';
import { readListingWithReview } from './ownedListing';
import { deleteUnusedSellerPhotos } from './unusedPhotos';
import { writeListing } from './writeListing';

/** Replaces a listing and its review with a tombstone that schedules the remaining cleanup. */
export function writeDeletion(
  server: Server,
  tx: Transaction,
  { listing, review }: OwnedListing,
): void {
  writeListing(server, tx, listing, null);
  tx.delete(getReviewRef(server.db, listing.id));
  tx.set(getDeletedListingsCollection(server.db).doc(listing.id), {
    id: listing.id,
    deletedAt: server.now(),
    pendingCleanup: {
      sellerId: listing.sellerId,
      photoUrls: [...listing.photoUrls, ...review.content.photoUrls],
    },
  });
}

async function deleteDocuments(query: Query): Promise<void> {
  const { docs } = await query.select().get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}

async function finishCleanup(server: Server, listingId: string): Promise<void> {
  const ref = getDeletedListingsCollection(server.db).doc(listingId);
  const cleanup = (await readDocument(ref))?.pendingCleanup;
  if (!cleanup) return;
  await deleteDocuments(getFingerprintsCollection(server.db).where('listingId', '==', listingId));
  await deleteDocuments(getPriceHistoryCollection(server.db).where('listingId', '==', listingId));
  await deleteListingAlertState(server, listingId);
  await copyEvidenceAboutUser(server, cleanup.sellerId);
  // An account deletion removes all of the seller's files, without reading the other listings.
  const accountDeletion = await readDocument(
    getDeletionsCollection(server.db).doc(cleanup.sellerId),
  );
  if (!accountDeletion) await deleteUnusedSellerPhotos(server, cleanup.sellerId, cleanup.photoUrls);
  await ref.update({ pendingCleanup: null });
}

/**
 * Deletes a listing with its review, price history, fingerprints and photos. Idempotent, and
 * resumes an interrupted call.
 */
export async function deleteListingData(server: Server, listingId: string): Promise<void> {
  await server.db.runTransaction(async (tx) => {
    const stored = await readListingWithReview(server.db, listingId, tx);
    if (stored) writeDeletion(server, tx, stored);
  });
  await finishCleanup(server, listingId);
}

export const cleanUpDeletedListing: Trigger<DeletedListing> = {
  document: 'deletedListings/{id}',
  when: (_before, after) => Boolean(after?.pendingCleanup),
  run: (server, { id }) => finishCleanup(server, id),
};

export const retryListingCleanups: Job = {
  schedule: 'every 60 minutes',
  async run(server) {
    const tombstones = getDeletedListingsCollection(server.db);
    const query = tombstones.where('pendingCleanup.sellerId', '!=', null);
    await processDocuments(query, ({ id }) => finishCleanup(server, id));
  },
};
