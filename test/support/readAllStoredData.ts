import { createHash } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { getSnapshotHeadRef } from '@/functions/src/catalogue/collections';
import { readSnapshot } from '@/functions/src/catalogue/snapshotStore';
import { readDocument } from '@/functions/src/core/documents';
import type { TestBackend } from './TestBackend';

interface StoredItem {
  path: string;
  content: string;
}

/** Reads recursively, including the subcollections of missing documents. */
export async function readAllDocuments(
  parent: Firestore | DocumentReference,
): Promise<StoredItem[]> {
  const collections = await parent.listCollections();
  const refs = await Promise.all(collections.map((collection) => collection.listDocuments()));
  const trees = await Promise.all(
    refs.flat().map(async (ref) => {
      const [snapshot, descendants] = await Promise.all([ref.get(), readAllDocuments(ref)]);
      if (!snapshot.exists) return descendants;
      return [{ path: ref.path, content: JSON.stringify(snapshot.data()) }, ...descendants];
    }),
  );
  return trees.flat();
}

/** The `content` of each file under `directory` is the hash of its bytes. */
export async function readAllFiles(
  { server: { media } }: TestBackend,
  directory = '',
): Promise<StoredItem[]> {
  const files = await media.list(directory);
  return Promise.all(
    files.map(async ({ path }) => {
      const bytes = (await media.read(path)) ?? '';
      return { path, content: createHash('sha256').update(bytes).digest('hex') };
    }),
  );
}

async function readCatalogue(db: Firestore): Promise<StoredItem[]> {
  const [snapshot, head] = await Promise.all([
    readSnapshot(db),
    readDocument(getSnapshotHeadRef(db)),
  ]);
  if (!snapshot || !head)
    throw new Error('There is no catalogue snapshot. Run foldCatalogue first.');
  return [
    { path: 'snapshot/full', content: gunzipSync(snapshot.bytes).toString() },
    { path: 'snapshot/firstPage', content: gunzipSync(head.firstPage).toString() },
  ];
}

/** Reads all of Firestore, Auth, the file store and the decompressed catalogue snapshot. */
export async function readAllStoredData(backend: TestBackend): Promise<StoredItem[]> {
  const { users } = await backend.server.auth.listUsers();
  return [
    ...(await readAllDocuments(backend.db)),
    ...users.map((user) => ({ path: `auth/${user.uid}`, content: JSON.stringify(user) })),
    ...(await readAllFiles(backend)),
    ...(await readCatalogue(backend.db)),
  ];
}

/** Returns the paths of the `items` whose path or content contains any of `values`. */
export const findPathsContaining = (items: StoredItem[], values: string[]): string[] =>
  items
    .filter(({ path, content }) => values.some((value) => `${path} ${content}`.includes(value)))
    .map(({ path }) => path);

export const getCollectionName = (documentPath: string) => documentPath.split('/').at(-2);
