import { isDeepStrictEqual } from 'node:util';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { buildModelIndex, type ModelIndex } from '@/domain/pricing/buildModelIndex';
import type { IndexEntry, IndexModel } from '@/domain/pricing/types';
import { readDocument, readDocuments } from '../core/documents';
import type { Server } from '../core/server';
import { getSalesCollection } from '../sales/collections';
import {
  getIndexEntriesCollection,
  getIndexModelsCollection,
  getIndexNamesRef,
  getIndexSalesRef,
} from './collections';

function writeEntries(db: Firestore, tx: Transaction, before: IndexEntry[], after: IndexEntry[]) {
  const entries = getIndexEntriesCollection(db);
  for (const { id } of before) {
    if (!after.some((entry) => entry.id === id)) tx.delete(entries.doc(id));
  }
  for (const entry of after) {
    const storedEntry = before.find(({ id }) => id === entry.id);
    if (!isDeepStrictEqual(storedEntry, entry)) tx.set(entries.doc(entry.id), entry);
  }
}

function writeModel(db: Firestore, tx: Transaction, before: IndexModel | null, index: ModelIndex) {
  const { modelKey, brand, model } = index.model;
  tx.set(getIndexModelsCollection(db).doc(modelKey), index.model);
  tx.set(getIndexSalesRef(db, modelKey), { sales: index.publicSales });
  // Models share a names shard, so it is written only when the name changes.
  if (before?.brand === brand && before.model === model) return;
  const names = { [modelKey]: { brand, model } };
  tx.set(getIndexNamesRef(db, modelKey), { names }, { merge: true });
}

function deleteModel(db: Firestore, tx: Transaction, modelKey: string) {
  tx.delete(getIndexModelsCollection(db).doc(modelKey));
  tx.delete(getIndexSalesRef(db, modelKey));
  const names = { [modelKey]: FieldValue.delete() };
  tx.set(getIndexNamesRef(db, modelKey), { names }, { merge: true });
}

/** Recomputes the public documents of `modelKey` from its own sales. Idempotent. */
export async function rebuildModelIndex({ db, now }: Server, modelKey: string): Promise<void> {
  const ledger = getSalesCollection(db);
  await db.runTransaction(async (tx) => {
    const [storedModel, storedEntries, sales] = await Promise.all([
      readDocument(getIndexModelsCollection(db).doc(modelKey), tx),
      readDocuments(getIndexEntriesCollection(db).where('modelKey', '==', modelKey), tx),
      readDocuments(ledger.where('modelKey', '==', modelKey), tx),
    ]);
    const countedSales = sales.filter(({ status }) => status === 'counted');
    const index = buildModelIndex(countedSales, now());

    writeEntries(db, tx, storedEntries, index?.entries ?? []);
    if (index) writeModel(db, tx, storedModel, index);
    else if (storedModel) deleteModel(db, tx, modelKey);
    for (const { id, isIndexed } of sales) {
      if (!isIndexed) tx.update(ledger.doc(id), { isIndexed: true });
    }
  });
}
