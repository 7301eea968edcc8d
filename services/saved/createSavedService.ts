import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { AppError, hasErrorCode } from '@/domain/errors/AppError';
import { isolate } from '@/domain/language/bidi';
import { SAVED_LIMITS } from '@/domain/saved/limits';
import type {
  SavedSearch,
  SavedSearchInput,
  SavedSearchSettings,
  SavedWatch,
  SavedWatchInput,
} from '@/domain/saved/types';
import { createPairId } from '@/domain/storage/ids';
import type { Observer } from '@/types/Observer';
import type { Backend } from '../firebase/connectBackend';
import { createCountedDocument, deleteCountedDocument } from '../firebase/countedDocuments';
import { watchQuery } from '../firebase/documents';
import { rethrowFirebaseError } from '../firebase/mapFirebaseError';
import { waitForWrite } from '../firebase/waitForWrite';
import { readListing } from '../listings/listingDocuments';

export function createSavedService({ db }: Pick<Backend, 'db'>) {
  const buildOwnerQuery = (path: string, userId: string, timeField: string, maxCount: number) =>
    query(
      collection(db, path),
      where('userId', '==', userId),
      orderBy(timeField, 'desc'),
      limit(maxCount),
    );

  return {
    watchSavedWatches: (userId: string, observer: Observer<SavedWatch[]>) =>
      watchQuery(
        buildOwnerQuery('savedWatches', userId, 'savedAt', SAVED_LIMITS.watchCount),
        observer,
      ),

    watchSavedSearches: (userId: string, observer: Observer<SavedSearch[]>) =>
      watchQuery(
        buildOwnerQuery('savedSearches', userId, 'createdAt', SAVED_LIMITS.searchCount),
        observer,
      ),

    async saveWatch(userId: string, { listingId, title, priceAtSaveIls }: SavedWatchInput) {
      const id = createPairId(userId, listingId);
      const data = { userId, listingId, title, priceAtSaveIls, savedAt: serverTimestamp() };
      try {
        await createCountedDocument(db, { collectionName: 'savedWatches', id, userId }, data);
      } catch (cause) {
        if (!hasErrorCode(cause, 'common.errors.forbidden')) throw cause;
        throw new AppError('saved.errors.watchUnavailable', { title: isolate(title) }, { cause });
      }
    },

    removeWatch(userId: string, listingId: string) {
      const id = createPairId(userId, listingId);
      return deleteCountedDocument(db, { collectionName: 'savedWatches', id, userId });
    },

    /** Idempotent per `id`. */
    saveSearch({ id, userId, ...search }: SavedSearchInput) {
      const data = { ...search, userId, createdAt: serverTimestamp(), lastNotifiedAt: null };
      return createCountedDocument(db, { collectionName: 'savedSearches', id, userId }, data);
    },

    updateSearch: (id: string, changes: Partial<SavedSearchSettings>) =>
      waitForWrite(updateDoc(doc(db, 'savedSearches', id), changes)).catch(rethrowFirebaseError),

    deleteSearch: ({ id, userId }: Pick<SavedSearch, 'id' | 'userId'>) =>
      deleteCountedDocument(db, { collectionName: 'savedSearches', id, userId }),

    readListing: (id: string) => readListing(db, id),
  };
}
