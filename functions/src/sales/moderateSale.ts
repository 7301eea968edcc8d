import type { Transaction } from 'firebase-admin/firestore';
import { type DeferredWrite, readDocument } from '../core/documents';
import type { Server } from '../core/server';
import { readListing } from '../listings/readListing';
import { writeListing } from '../listings/writeListing';
import { getSalesCollection } from './collections';

/** Counts or voids a sale. Returns null if it is missing, undone or already has `status`. */
export async function prepareSaleDecision(
  server: Server,
  tx: Transaction,
  saleId: string,
  status: 'counted' | 'voided',
): Promise<DeferredWrite | null> {
  const saleRef = getSalesCollection(server.db).doc(saleId);
  const sale = await readDocument(saleRef, tx);
  if (!sale || sale.status === 'undone' || sale.status === status) return null;
  const listing = await readListing(server.db, saleId, tx);
  return () => {
    tx.update(saleRef, { status, isVoidedByModerator: status === 'voided', isIndexed: false });
    if (listing) writeListing(server, tx, listing, { ...listing, saleStatus: status });
  };
}
