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
import { AppError, hasErrorCode } from '@/domain/errors/AppError';
import { withDates } from '@/domain/storage/withDates';
import { SECOND } from '@/domain/time/durations';
import type { Observer, Unsubscribe } from '@/types/Observer';
import { rethrowFirebaseError, mapFirebaseError } from './mapFirebaseError';

const FIRST_SNAPSHOT_TIMEOUT_MS = 10 * SECOND;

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
 * memory cache, which looks like an empty or partial result. Cached snapshots also occur while
 * online, so only a timeout is reported as `unreachable`. The listener stays active after it.
 */
function watchServerSnapshots<Snapshot extends { metadata: SnapshotMetadata }, T>(
  subscribe: (snapshotObserver: Observer<Snapshot>) => Unsubscribe,
  observer: Observer<T>,
  toValue: (snapshot: Snapshot) => T,
): Unsubscribe {
  const reportUnreachable = () => observer.error(new AppError('common.errors.unreachable'));
  const timer = setTimeout(reportUnreachable, FIRST_SNAPSHOT_TIMEOUT_MS);
  let hasServerSnapshot = false;
  const unsubscribe = subscribe({
    next(snapshot) {
      hasServerSnapshot ||= !snapshot.metadata.fromCache;
      if (!hasServerSnapshot) return;
      clearTimeout(timer);
      observer.next(toValue(snapshot));
    },
    error(error) {
      clearTimeout(timer);
      observer.error(mapFirebaseError(error));
    },
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

const WITH_METADATA = { includeMetadataChanges: true };

export const watchDocument = <T>(
  ref: DocumentReference,
  observer: Observer<T | null>,
): Unsubscribe =>
  watchServerSnapshots<DocumentSnapshot, T | null>(
    (snapshotObserver) => onSnapshot(ref, WITH_METADATA, snapshotObserver),
    observer,
    toDocumentOrNull<T>,
  );

/** Like `watchDocument`, but emits null instead of an error if the rules deny the read. */
export const watchDocumentIfReadable = <T>(
  ref: DocumentReference,
  observer: Observer<T | null>,
): Unsubscribe =>
  watchDocument<T>(ref, {
    next: observer.next,
    error: (error) =>
      hasErrorCode(error, 'common.errors.forbidden') ? observer.next(null) : observer.error(error),
  });

/** Always give `query` a `limit`: each reconnection is billed as a full read. */
export const watchQuery = <T>(
  query: Query,
  observer: Observer<T[]>,
  toItem: (snapshot: DocumentSnapshot) => T = toDocument,
): Unsubscribe =>
  watchServerSnapshots<QuerySnapshot, T[]>(
    (snapshotObserver) => onSnapshot(query, WITH_METADATA, snapshotObserver),
    observer,
    ({ docs }) => docs.map(toItem),
  );
