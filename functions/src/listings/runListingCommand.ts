import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { AppError } from '@/domain/errors/AppError';
import { LISTING_COMMANDS, type ListingCommand } from '@/domain/listings/api';
import { getNextStatus } from '@/domain/listings/lifecycle';
import { RESUME_RATE_LIMIT } from '@/domain/listings/limits';
import { getApprovedContent, type OwnedListing } from '@/domain/listings/review';
import type { Listing } from '@/domain/listings/types';
import type { Callable } from '../core/area';
import { spendQuota } from '../core/quota';
import { plainIdSchema } from '../core/schemas';
import type { Server } from '../core/server';
import { getReviewRef } from './collections';
import { writeDeletion } from './deleteListing';
import { assertOwner, readListingWithReview } from './ownedListing';
import { writeListing } from './writeListing';
import { buildNextRevision } from './writeRevision';

function restoreApprovedContent(
  server: Server,
  tx: Transaction,
  { listing, review }: OwnedListing,
) {
  const status = getNextStatus(listing.status, 'restoreApproved', review.returnStatus);
  const content = getApprovedContent(listing);
  if (!content) throw new AppError('listings.errors.status.rejected');
  writeListing(server, tx, listing, { ...listing, status });
  tx.set(getReviewRef(server.db, listing.id), {
    ...buildNextRevision(review, content, server.now()),
    verdict: 'approved',
  });
}

function pauseOrResume(
  server: Server,
  tx: Transaction,
  listing: Listing,
  event: 'pause' | 'resume',
) {
  const isAlreadyApplied = listing.status === (event === 'pause' ? 'paused' : 'active');
  if (isAlreadyApplied) return;
  writeListing(server, tx, listing, { ...listing, status: getNextStatus(listing.status, event) });
}

/** A repeated `pause`, `resume` or `delete` succeeds without writing. */
export const applyListingCommand = (
  server: Server,
  sellerId: string,
  listingId: string,
  command: ListingCommand,
): Promise<void> =>
  server.db.runTransaction(async (tx) => {
    const stored = await readListingWithReview(server.db, listingId, tx);
    if (!stored && command === 'delete') return;
    assertOwner(stored, sellerId);
    if (command === 'delete') writeDeletion(server, tx, stored);
    else if (command === 'restoreApproved') restoreApprovedContent(server, tx, stored);
    else pauseOrResume(server, tx, stored.listing, command);
  });

export const runListingCommand: Callable<'runListingCommand'> = {
  access: 'member',
  input: z.object({ id: plainIdSchema, command: z.enum(LISTING_COMMANDS) }),
  async run(server, caller, { id, command }) {
    if (command === 'resume') await spendQuota(server, caller.id, RESUME_RATE_LIMIT);
    await applyListingCommand(server, caller.id, id, command);
  },
};
