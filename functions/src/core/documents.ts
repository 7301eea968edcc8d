import type {
  DocumentData,
  DocumentReference,
  Firestore,
  FirestoreDataConverter,
  Query,
  Transaction,
} from 'firebase-admin/firestore';
import { withDates } from '@/domain/storage/withDates';

/** Documents are read with their `id` and with dates, and stored without the `id`. */
const converter = <T>(): FirestoreDataConverter<T> =>
  ({
    toFirestore: ({ id: _id, ...fields }: DocumentData) => fields,
    fromFirestore: (snapshot) => withDates({ ...snapshot.data(), id: snapshot.id }) as T,
  }) as FirestoreDataConverter<T>;

export const collection = <T>(db: Firestore, path: string) =>
  db.collection(path).withConverter(converter<T>());

export const collectionGroup = <T>(db: Firestore, name: string) =>
  db.collectionGroup(name).withConverter(converter<T>());

export async function read<T>(ref: DocumentReference<T>, tx?: Transaction): Promise<T | null> {
  return (await (tx ? tx.get(ref) : ref.get())).data() ?? null;
}

export async function readAll<T>(query: Query<T>, tx?: Transaction): Promise<T[]> {
  return (await (tx ? tx.get(query) : query.get())).docs.map((snapshot) => snapshot.data());
}

/** A query's results a page at a time, for work whose size has no bound. */
export async function* pagesOf<T>(query: Query<T>, size = 200): AsyncGenerator<T[]> {
  let page = await query.limit(size).get();
  while (!page.empty) {
    yield page.docs.map((snapshot) => snapshot.data());
    if (page.size < size) return;
    page = await query.startAfter(page.docs.at(-1)).limit(size).get();
  }
}
