import type { Firestore } from 'firebase-admin/firestore';
import type { SavedSearch, SavedWatch } from '@/domain/saved/types';
import { getCollection } from '../core/documents';

/** A saved search with the fields that `indexSavedSearch` adds. */
export interface StoredSearch extends SavedSearch {
  alertKeys?: string[];
  isIndexed?: true;
}

export const getSavedWatchesCollection = (db: Firestore) =>
  getCollection<SavedWatch>(db, 'savedWatches');

export const getSavedSearchesCollection = (db: Firestore) =>
  getCollection<StoredSearch>(db, 'savedSearches');
