import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { Firestore } from 'firebase-admin/firestore';
import { readDocument, readDocuments } from '../core/documents';
import { getSnapshotHeadRef, getSnapshotPartsCollection } from './collections';

/** Below Firestore's document limit of 1 MiB. */
const PART_BYTES = 900_000;

/** Returns the current gzipped snapshot, or null if none has been written. */
export const readSnapshot = (db: Firestore) =>
  db.runTransaction(
    async (tx) => {
      const head = await readDocument(getSnapshotHeadRef(db), tx);
      if (!head) return null;
      const parts = await readDocuments(
        getSnapshotPartsCollection(db).where('snapshotId', '==', head.snapshotId),
        tx,
      );
      parts.sort((a, b) => a.index - b.index);
      return { asOf: head.asOf, bytes: Buffer.concat(parts.map(({ bytes }) => bytes)) };
    },
    { readOnly: true },
  );

/** Stores a snapshot, makes it current unless a newer one exists, and deletes older parts. */
export async function writeSnapshot(
  db: Firestore,
  asOf: Date,
  text: { full: string; firstPage: string },
) {
  const snapshotId = randomUUID();
  const full = gzipSync(text.full, { level: 9 });
  for (let index = 0; index * PART_BYTES < full.length; index++) {
    const bytes = full.subarray(index * PART_BYTES, (index + 1) * PART_BYTES);
    await getSnapshotPartsCollection(db).add({ snapshotId, asOf, index, bytes });
  }

  const currentAsOf = await db.runTransaction(async (tx) => {
    const head = await readDocument(getSnapshotHeadRef(db), tx);
    if (head && head.asOf > asOf) return head.asOf;
    tx.set(getSnapshotHeadRef(db), { snapshotId, asOf, firstPage: gzipSync(text.firstPage) });
    return asOf;
  });
  const superseded = await getSnapshotPartsCollection(db)
    .where('asOf', '<', currentAsOf)
    .select()
    .get();
  await Promise.all(superseded.docs.map(({ ref }) => ref.delete()));
}
