import type { Firestore } from 'firebase-admin/firestore';
import type { ListingCheckpoint } from '@/domain/alerts/isNewMatch';
import type { Alert } from '@/domain/alerts/types';
import { getCollection } from '../core/documents';

/** `searchMatches/{savedSearchId_listingId}`. Outlives its alert, so the pair never fires twice. */
export interface SearchMatch {
  id: string;
  userId: string;
  savedSearchId: string;
  listingId: string;
  isPending: boolean;
  dueAt: Date;
}

/** `alertCursors/{collection}`: changes before `processedUntil` need no retry. */
interface AlertCursor {
  processedUntil: Date;
}

export const getAlertsCollection = (db: Firestore) => getCollection<Alert>(db, 'alerts');

export const getSearchMatchesCollection = (db: Firestore) =>
  getCollection<SearchMatch>(db, 'searchMatches');

export const getCheckpointsCollection = (db: Firestore) =>
  getCollection<ListingCheckpoint>(db, 'listingCheckpoints');

export const getAlertCursorsCollection = (db: Firestore) =>
  getCollection<AlertCursor>(db, 'alertCursors');
