import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import type { Firestore } from 'firebase-admin/firestore';
import { emptyCatalogue, mergeRows, rowsNeededFrom } from '@/domain/catalogue/catalogue';
import { decodeSnapshot } from '@/domain/catalogue/decodeSnapshot';
import { encodeSnapshot } from '@/domain/catalogue/encodeSnapshot';
import { TOMBSTONE_TTL_MS } from '@/domain/catalogue/freshness';
import { after } from '@/domain/time/durations';
import type { Job } from '../core/area';
import { getCatalogueRowsCollection } from './collections';
import { readSnapshot, writeSnapshot } from './snapshotStore';

const FIRST_PAGE_SIZE = 48;

async function deleteExpiredTombstones(db: Firestore, asOf: Date) {
  const expired = await getCatalogueRowsCollection(db)
    .where('summary', '==', null)
    .where('changedAt', '<', after(asOf, -TOMBSTONE_TTL_MS))
    .limit(500)
    .get();
  // The precondition skips a row that was rewritten after the query.
  await Promise.allSettled(
    expired.docs.map(({ ref, updateTime }) => ref.delete({ lastUpdateTime: updateTime })),
  );
}

/** Merges the changed rows into a new snapshot. */
export const foldCatalogue: Job = {
  schedule: 'every 5 minutes',
  async run({ db, now }) {
    const stored = await readSnapshot(db);
    const previous = stored && decodeSnapshot(gunzipSync(stored.bytes).toString());
    const base = previous ?? emptyCatalogue(randomUUID());
    const changed = await getCatalogueRowsCollection(db)
      .where('changedAt', '>=', rowsNeededFrom(base))
      .get();
    const catalogue = mergeRows(
      base,
      changed.docs.map((row) => row.data()),
    );
    if (catalogue === previous) return;

    const asOf = changed.readTime.toDate();
    await writeSnapshot(db, asOf, {
      full: encodeSnapshot(catalogue, asOf),
      firstPage: encodeSnapshot(catalogue, asOf, { now: now(), limit: FIRST_PAGE_SIZE }),
    });
    await deleteExpiredTombstones(db, asOf);
  },
};
