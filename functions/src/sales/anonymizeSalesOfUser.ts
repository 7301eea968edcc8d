import { paginateQuery } from '../core/documents';
import type { Server } from '../core/server';
import { getSalesCollection } from './collections';

/** Removes `userId` from the ledger. The sales stay in the price index. Idempotent. */
export async function anonymizeSalesOfUser({ db }: Server, userId: string): Promise<void> {
  const sales = getSalesCollection(db);
  for await (const page of paginateQuery(sales.where('sellerId', '==', userId))) {
    const batch = db.batch();
    for (const { id } of page) batch.update(sales.doc(id), { sellerId: null, isIndexed: false });
    await batch.commit();
  }
}
