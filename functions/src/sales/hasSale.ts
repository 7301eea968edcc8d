import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { readDocument } from '../core/documents';
import { getSalesCollection } from './collections';

/** Reads the ledger, because a sold listing can have been removed or deleted since. */
export async function hasSale(db: Firestore, tx: Transaction, listingId: string): Promise<boolean> {
  const sale = await readDocument(getSalesCollection(db).doc(listingId), tx);
  return sale !== null && sale.status !== 'undone';
}
