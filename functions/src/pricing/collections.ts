import type { Firestore } from 'firebase-admin/firestore';
import type {
  EuroRate,
  IndexEntry,
  IndexModel,
  IndexNames,
  IndexSales,
} from '@/domain/pricing/types';
import { getCollection } from '../core/documents';

export const getIndexEntriesCollection = (db: Firestore) =>
  getCollection<IndexEntry>(db, 'indexEntries');

export const getIndexModelsCollection = (db: Firestore) =>
  getCollection<IndexModel>(db, 'indexModels');

export const getIndexSalesRef = (db: Firestore, modelKey: string) =>
  getCollection<IndexSales>(db, 'indexSales').doc(modelKey);

/** Returns the shard that holds the name of `modelKey`. */
export const getIndexNamesRef = (db: Firestore, modelKey: string) =>
  getCollection<IndexNames>(db, 'indexNames').doc(modelKey.charAt(0));

export const getEuroRateRef = (db: Firestore) => getCollection<EuroRate>(db, 'rates').doc('EUR');
