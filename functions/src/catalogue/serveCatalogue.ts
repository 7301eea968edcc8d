import { gzipSync } from 'node:zlib';
import { emptyCatalogue } from '@/domain/catalogue/catalogue';
import { encodeSnapshot } from '@/domain/catalogue/encodeSnapshot';
import type { Page } from '../core/area';
import { readDocument } from '../core/documents';
import { getSnapshotHeadRef } from './collections';
import { readSnapshot } from './snapshotStore';

const EMPTY_SNAPSHOT = gzipSync(encodeSnapshot(emptyCatalogue(), new Date(0)));

/** Serves the snapshot's first page, or the full snapshot when `asOf` is in the query. */
export const serveCatalogue: Page = async ({ db }, { query }, response) => {
  const sendSnapshot = (cacheControl: string, bytes: Uint8Array = EMPTY_SNAPSHOT) =>
    void response
      .type('json')
      .set({
        'Content-Encoding': 'gzip',
        'Cache-Control': cacheControl,
        'X-Content-Type-Options': 'nosniff',
      })
      .send(Buffer.from(bytes));

  if (query.asOf === undefined) {
    return sendSnapshot(
      'public, max-age=0, s-maxage=30',
      (await readDocument(getSnapshotHeadRef(db)))?.firstPage,
    );
  }
  const snapshot = await readSnapshot(db);
  const isRequestedVersion = query.asOf === String(snapshot?.asOf.getTime());
  sendSnapshot(
    isRequestedVersion ? 'public, max-age=86400, immutable' : 'no-store',
    snapshot?.bytes,
  );
};
