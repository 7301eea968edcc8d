import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { canApplyEvent, getNextStatus } from '@/domain/listings/lifecycle';
import { getApprovedContent, type OwnedListing, type Rejection } from '@/domain/listings/review';
import type { PriceHistoryEntry } from '@/domain/listings/types';
import type { SystemFinding } from '@/domain/moderation/systemReport';
import { createPairId } from '@/domain/storage/ids';
import type { Server } from '../core/server';
import { openSystemReport } from '../moderation/openSystemReport';
import { getFingerprintRef, writeFingerprints } from '../photos/fingerprintStore';
import type { PhotoInspection } from '../photos/inspectPhotos';
import { getPriceHistoryCollection, getReviewRef } from './collections';
import { writeListing } from './writeListing';

export type CheckResult =
  | { verdict: 'approved'; photos: PhotoInspection }
  | { verdict: 'rejected'; rejections: Rejection[] }
  | { verdict: 'held'; finding: SystemFinding };

export function writePriceHistoryEntry(
  db: Firestore,
  tx: Transaction,
  revision: number,
  entry: PriceHistoryEntry,
): void {
  tx.set(getPriceHistoryCollection(db).doc(createPairId(entry.listingId, String(revision))), entry);
}

function writeApproval(
  server: Server,
  tx: Transaction,
  { listing, review }: OwnedListing,
  { newPhotos, thumbUrl }: PhotoInspection,
) {
  const { db } = server;
  const { content } = review;
  const previousContent = getApprovedContent(listing);
  const isPriceChanged = content.priceIls !== previousContent?.priceIls;

  writeListing(server, tx, listing, {
    ...listing,
    ...content,
    thumbUrl,
    status: getNextStatus(listing.status, 'approve', review.returnStatus),
    previousPriceIls:
      previousContent && isPriceChanged ? previousContent.priceIls : listing.previousPriceIls,
    publishedAt: listing.publishedAt ?? server.now(),
  });
  tx.update(getReviewRef(db, listing.id), {
    verdict: 'approved',
    pendingAlert: review.verdict === 'held' ? 'approved' : null,
  });
  if (isPriceChanged) {
    const entry = { listingId: listing.id, priceIls: content.priceIls, changedAt: server.now() };
    writePriceHistoryEntry(db, tx, review.revision, entry);
  }

  writeFingerprints(db, tx, listing, newPhotos);
  for (const photoUrl of previousContent?.photoUrls ?? []) {
    if (!content.photoUrls.includes(photoUrl))
      tx.delete(getFingerprintRef(db, listing.id, photoUrl));
  }
}

function writeRejection(
  server: Server,
  tx: Transaction,
  { listing, review }: OwnedListing,
  rejections: Rejection[],
) {
  const { status } = listing;
  writeListing(server, tx, listing, { ...listing, status: getNextStatus(status, 'reject') });
  tx.update(getReviewRef(server.db, listing.id), {
    verdict: 'rejected',
    rejections,
    returnStatus: status === 'active' || status === 'paused' ? status : review.returnStatus,
    pendingAlert: 'rejected',
  });
}

/** Applies `result` to the latest revision of `stored`, which must have been read in `tx`. */
export function writeVerdict(
  server: Server,
  tx: Transaction,
  stored: OwnedListing,
  result: CheckResult,
): void {
  const { listing } = stored;
  const reviewRef = getReviewRef(server.db, listing.id);
  if (!canApplyEvent(listing.status, 'approve')) {
    tx.update(reviewRef, { verdict: 'cancelled' });
  } else if (result.verdict === 'approved') {
    writeApproval(server, tx, stored, result.photos);
  } else if (result.verdict === 'rejected') {
    writeRejection(server, tx, stored, result.rejections);
  } else {
    tx.update(reviewRef, { verdict: 'held', pendingAlert: 'held' });
    openSystemReport(server, tx, listing, result.finding);
  }
}
