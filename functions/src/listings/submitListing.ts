import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { AppError } from '@/domain/errors/AppError';
import type { ListingSubmission } from '@/domain/listings/api';
import { canChangeModel } from '@/domain/listings/lifecycle';
import { EDIT_RATE_LIMIT, NEW_LISTING_RATE_LIMIT } from '@/domain/listings/limits';
import { normalizeSubmission } from '@/domain/listings/normalizeSubmission';
import type { OwnedListing } from '@/domain/listings/review';
import { CONDITIONS } from '@/domain/listings/types';
import { isCity } from '@/domain/places/cities';
import { getUsersCollection } from '../account/collections';
import type { Callable } from '../core/area';
import { readDocument } from '../core/documents';
import { reserveQuota } from '../core/quota';
import { plainIdSchema } from '../core/schemas';
import type { Server } from '../core/server';
import { prepareRevisionReportDismissal } from '../moderation/resolveReports';
import { canonicalizePhotoUrl, requireMedia } from '../photos/photoFiles';
import { buildPendingListing } from './buildPendingListing';
import { getDeletedListingsCollection, getReviewRef } from './collections';
import { assertOwner, readListingWithReview } from './ownedListing';
import { writeListing } from './writeListing';
import { isNewRevision, writeRevision } from './writeRevision';

// These bounds only cap the request size. `normalizeSubmission` and the safety check enforce
// `LISTING_LIMITS`, with messages that name the limit.
const textSchema = z.string().max(20_000);
const contentSchema = z.object({
  brand: textSchema,
  model: textSchema,
  reference: textSchema.nullable(),
  year: z.int().nullable(),
  condition: z.enum(CONDITIONS),
  box: z.boolean(),
  papers: z.boolean(),
  priceIls: z.int(),
  city: z.string().refine(isCity),
  description: textSchema,
  photoUrls: z.array(z.string().max(1_000)).max(30),
});

async function createListing(
  server: Server,
  tx: Transaction,
  sellerId: string,
  submission: ListingSubmission,
) {
  const { db } = server;
  const [tombstone, seller] = await Promise.all([
    readDocument(getDeletedListingsCollection(db).doc(submission.id), tx),
    // Read in `tx`, so a concurrent suspension or account deletion cannot miss this listing.
    readDocument(getUsersCollection(db).doc(sellerId), tx),
  ]);
  if (tombstone) throw new AppError('listings.errors.deleted');
  if (!seller || seller.suspended) throw new AppError('common.errors.forbidden');
  const writeQuota = await reserveQuota(server, tx, sellerId, NEW_LISTING_RATE_LIMIT);

  const { listing, review } = buildPendingListing(sellerId, submission, server.now());
  writeQuota();
  writeListing(server, tx, null, listing);
  tx.set(getReviewRef(db, listing.id), review);
}

async function editListing(
  server: Server,
  tx: Transaction,
  stored: OwnedListing,
  { content, stockNumber }: ListingSubmission,
) {
  const { listing, review } = stored;
  if (!isNewRevision(stored, content)) {
    if (stockNumber !== review.stockNumber)
      tx.update(getReviewRef(server.db, listing.id), { stockNumber });
    return;
  }
  const isModelChanged = content.brand !== listing.brand || content.model !== listing.model;
  if (isModelChanged && !canChangeModel(listing)) throw new AppError('listings.errors.modelFixed');
  const writeQuota = await reserveQuota(server, tx, listing.sellerId, EDIT_RATE_LIMIT);
  const dismissReport =
    review.verdict === 'held' ? await prepareRevisionReportDismissal(server, tx, listing.id) : null;

  writeQuota();
  dismissReport?.();
  writeRevision(server, tx, { listing, review: { ...review, stockNumber } }, content);
}

export const submitListing: Callable<'submitListing'> = {
  access: 'member',
  input: z.object({
    id: plainIdSchema,
    content: contentSchema,
    stockNumber: textSchema.nullable(),
  }),
  async run(server, caller, input) {
    const media = requireMedia(server);
    const photoUrls = input.content.photoUrls.map((url) => canonicalizePhotoUrl(media, url));
    const content = { ...input.content, photoUrls };
    const submission = normalizeSubmission({ ...input, content }, server.now());
    await server.db.runTransaction(async (tx) => {
      const stored = await readListingWithReview(server.db, submission.id, tx);
      if (!stored) return createListing(server, tx, caller.id, submission);
      assertOwner(stored, caller.id);
      return editListing(server, tx, stored, submission);
    });
  },
};
