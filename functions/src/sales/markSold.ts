import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getNextStatus } from '@/domain/listings/lifecycle';
import type { Listing } from '@/domain/listings/types';
import { buildSale } from '@/domain/sales/buildSale';
import { MARK_SOLD_RATE_LIMIT, SALE_LIMITS } from '@/domain/sales/limits';
import { isOutlierPrice, type PriceBounds, validateSoldPrice } from '@/domain/sales/salePrice';
import type { Sale } from '@/domain/sales/types';
import { sendAlert } from '../alerts/sendAlert';
import type { Callable } from '../core/area';
import { readDocument, readDocuments } from '../core/documents';
import { reserveQuota } from '../core/quota';
import { plainIdSchema } from '../core/schemas';
import type { Server } from '../core/server';
import { assertOwner, readListingWithReview } from '../listings/ownedListing';
import { writeListing } from '../listings/writeListing';
import { openSystemReport } from '../moderation/openSystemReport';
import { getSalesCollection } from './collections';

/**
 * Returns null while `modelKey` has too few counted sales to identify an outlier. Reads outside the
 * transaction, because a lock on these ranges would make concurrent sales of one model conflict.
 */
async function readPriceBounds({ db }: Server, modelKey: string): Promise<PriceBounds | null> {
  const { minSalesCountToHold } = SALE_LIMITS;
  const query = getSalesCollection(db)
    .where('modelKey', '==', modelKey)
    .where('status', '==', 'counted');
  const lowestSales = await readDocuments(query.orderBy('priceIls').limit(minSalesCountToHold));
  if (lowestSales.length < minSalesCountToHold) return null;
  const highestSales = await readDocuments(query.orderBy('priceIls', 'desc').limit(1));
  const prices = [...lowestSales, ...highestSales].map(({ priceIls }) => priceIls);
  return { minPriceIls: Math.min(...prices), maxPriceIls: Math.max(...prices) };
}

async function recordSale(
  server: Server,
  tx: Transaction,
  listing: Listing,
  soldPriceIls: number | null,
): Promise<Sale> {
  const saleRef = getSalesCollection(server.db).doc(listing.id);
  const previousSale = await readDocument(saleRef, tx);
  const isRepeatedCall = listing.status === 'sold' && listing.soldPriceIls === soldPriceIls;
  if (previousSale && isRepeatedCall) return previousSale;

  const status = getNextStatus(listing.status, 'sell');
  const bounds = await readPriceBounds(server, listing.modelKey);
  const writeQuota = await reserveQuota(server, tx, listing.sellerId, MARK_SOLD_RATE_LIMIT);

  const sale = buildSale(listing, soldPriceIls, server.now());
  if (previousSale?.isVoidedByModerator) {
    sale.status = 'voided';
    sale.isVoidedByModerator = true;
  } else if (bounds && isOutlierPrice(sale.priceIls, bounds)) {
    sale.status = 'held';
    const { id: saleId, priceIls } = sale;
    openSystemReport(server, tx, listing, { kind: 'heldSale', saleId, priceIls, ...bounds });
  }
  writeQuota();
  tx.set(saleRef, sale);
  writeListing(server, tx, listing, {
    ...listing,
    status,
    soldPriceIls,
    soldAt: sale.soldAt,
    saleStatus: sale.status,
  });
  return sale;
}

/** Idempotent: a repeated call with the same `soldPriceIls` returns the existing sale's status. */
export const markSold: Callable<'markSold'> = {
  access: 'member',
  input: z.object({ listingId: plainIdSchema, soldPriceIls: z.number().int().nullable() }),
  async run(server, caller, { listingId, soldPriceIls }) {
    const priceError = soldPriceIls === null ? null : validateSoldPrice(soldPriceIls);
    if (priceError) throw priceError;

    const { status, soldAt } = await server.db.runTransaction(async (tx) => {
      const stored = await readListingWithReview(server.db, listingId, tx);
      assertOwner(stored, caller.id);
      return recordSale(server, tx, stored.listing, soldPriceIls);
    });
    if (status === 'held') {
      await sendAlert(server, {
        id: `saleHeld_${listingId}_${soldAt.getTime()}`,
        userId: caller.id,
        content: { kind: 'saleReviewed', listingId, outcome: 'held', reason: null },
      });
    }
    return { status };
  },
};
