import { z } from 'zod';
import { AppError } from '@/domain/errors/AppError';
import { getNextStatus } from '@/domain/listings/lifecycle';
import { canUndoSale } from '@/domain/sales/soldListing';
import type { Callable } from '../core/area';
import { readDocument } from '../core/documents';
import { plainIdSchema } from '../core/schemas';
import { getReviewRef } from '../listings/collections';
import { assertOwner, readListingWithReview } from '../listings/ownedListing';
import { writeListing } from '../listings/writeListing';
import { resubmitCancelledRevision } from '../listings/writeRevision';
import { prepareSaleReportDismissal } from '../moderation/resolveReports';
import { getSalesCollection } from './collections';

/** Idempotent: undoing an undone sale does nothing. */
export const undoSale: Callable<'undoSale'> = {
  access: 'member',
  input: z.object({ listingId: plainIdSchema }),
  run: (server, caller, { listingId }) =>
    server.db.runTransaction(async (tx) => {
      const saleRef = getSalesCollection(server.db).doc(listingId);
      const stored = await readListingWithReview(server.db, listingId, tx);
      assertOwner(stored, caller.id);
      const { listing, review } = stored;
      const sale = await readDocument(saleRef, tx);
      if (!sale) throw new AppError('common.errors.notFound');
      if (sale.status === 'undone') return;

      const status = getNextStatus(listing.status, 'undoSale', sale.previousListingStatus);
      if (!canUndoSale(listing, server.now())) throw new AppError('sales.errors.undoExpired');
      const dismissReport = await prepareSaleReportDismissal(server, tx, listingId);

      dismissReport?.();
      tx.update(saleRef, { status: 'undone', isIndexed: false });
      tx.set(
        getReviewRef(server.db, listingId),
        resubmitCancelledRevision(review, status, server.now()),
      );
      writeListing(server, tx, listing, {
        ...listing,
        status,
        soldPriceIls: null,
        soldAt: null,
        saleStatus: null,
      });
    }),
};
