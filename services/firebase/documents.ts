import {
  type DocumentReference,
  type DocumentSnapshot,
  getDoc,
  getDocsFromServer,
  onSnapshot,
  type Query,
  type QuerySnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';
import { AppError } from '@/domain/errors/AppError';
import { withDates } from '@/domain/storage/withDates';
import type { Observer, Unsubscribe } from '@/types/Observer';
import { rethrowFirebaseError, mapFirebaseError } from './mapFirebaseError';

/** Adds `id` and converts timestamps to dates. Pending server timestamps are estimated. */
export const toDocument = <T>(snapshot: DocumentSnapshot) =>
  withDates({ ...snapshot.data({ serverTimestamps: 'estimate' }), id: snapshot.id }) as T;

const toDocumentOrNull = <T>(snapshot: DocumentSnapshot) =>
  snapshot.exists() ? toDocument<T>(snapshot) : null;

export const readDocument = <T>(ref: DocumentReference): Promise<T | null> =>
  getDoc(ref).then(toDocumentOrNull<T>, rethrowFirebaseError);

export const readQuery = <T>(query: Query): Promise<T[]> =>
  getDocsFromServer(query).then(({ docs }) => docs.map(toDocument<T>), rethrowFirebaseError);

/**
 * Suppresses snapshots until one comes from the server, because offline Firestore answers from its
 * memory cache, which looks like an empty or partial result.
 */
function createSnapshotObserver<Snapshot extends { metadata: SnapshotMetadata }, T>(
  observer: Observer<T>,
  isEmpty: (snapshot: Snapshot) => boolean,
  toValue: (snapshot: Snapshot) => T,
) {
  let hasServerSnapshot = false;
  return {
    next(snapshot: Snapshot) {
      hasServerSnapshot ||= !snapshot.metadata.fromCache;
      if (hasServerSnapshot) observer.next(toValue(snapshot));
      else if (isEmpty(snapshot)) observer.error(new AppError('common.errors.unreachable'));
    },
    error: (error: unknown) => observer.error(mapFirebaseError(error)),
  };
}

const WITH_METADATA = { includeMetadataChanges: true };

export const watchDocument = <T>(
  ref: DocumentReference,
  observer: Observer<T | null>,
): Unsubscribe =>
  onSnapshot(
    ref,
    WITH_METADATA,
    createSnapshotObserver(
      observer,
      (snapshot: DocumentSnapshot) => !snapshot.exists(),
      toDocumentOrNull<T>,
    ),
  );

/** Always give `query` a `limit`: each reconnection is billed as a full read. */
export const watchQuery = <T>(
  query: Query,
  observer: Observer<T[]>,
  toItem: (snapshot: DocumentSnapshot) => T = toDocument,
): Unsubscribe =>
  onSnapshot(
    query,
    WITH_METADATA,
    createSnapshotObserver(
      observer,
      ({ empty }: QuerySnapshot) => empty,
      ({ docs }) => docs.map(toItem),
    ),
  );
