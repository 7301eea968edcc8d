import type {
  DocumentData,
  DocumentReference,
  Firestore,
  FirestoreDataConverter,
  Query,
  Transaction,
} from 'firebase-admin/firestore';
import { withDates } from '@/domain/storage/withDates';

/** Reads add `id` and convert timestamps to dates. Writes omit `id`. */
const createConverter = <T>(): FirestoreDataConverter<T> =>
  ({
    toFirestore: ({ id: _id, ...fields }: DocumentData) => fields,
    fromFirestore: (snapshot) => withDates({ ...snapshot.data(), id: snapshot.id }) as T,
  }) as FirestoreDataConverter<T>;

export const getCollection = <T>(db: Firestore, path: string) =>
  db.collection(path).withConverter(createConverter<T>());

export const getCollectionGroup = <T>(db: Firestore, name: string) =>
  db.collectionGroup(name).withConverter(createConverter<T>());

export async function readDocument<T>(
  ref: DocumentReference<T>,
  tx?: Transaction,
): Promise<T | null> {
  return (await (tx ? tx.get(ref) : ref.get())).data() ?? null;
}

export async function readDocuments<T>(query: Query<T>, tx?: Transaction): Promise<T[]> {
  return (await (tx ? tx.get(query) : query.get())).docs.map((snapshot) => snapshot.data());
}

/** Yields the results of `query` in pages of `pageSize`. */
export async function* paginateQuery<T>(query: Query<T>, pageSize = 200): AsyncGenerator<T[]> {
  let page = await query.limit(pageSize).get();
  while (!page.empty) {
    yield page.docs.map((snapshot) => snapshot.data());
    if (page.size < pageSize) return;
    page = await query.startAfter(page.docs.at(-1)).limit(pageSize).get();
  }
}

/** Returned by `prepare…` functions, because a transaction must finish its reads before writing. */
export type DeferredWrite = () => void;
