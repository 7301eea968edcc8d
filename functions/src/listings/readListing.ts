import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { readDocument } from '../core/documents';
import { getListingsCollection } from './collections';

export const readListing = (db: Firestore, id: string, tx?: Transaction) =>
  readDocument(getListingsCollection(db).doc(id), tx);
