import type { Firestore } from 'firebase-admin/firestore';
import type { Deletion } from '../account/collections';
import { getCollection } from '../core/documents';

/** A deletion with the checkpoint that `closeOffersOnce` adds. */
interface DeletionProgress extends Deletion {
  hasClosedOffers?: true;
}

export const getDeletionProgressRef = (db: Firestore, userId: string) =>
  getCollection<DeletionProgress>(db, 'deletions').doc(userId);
