import type { CollectionReference } from 'firebase-admin/firestore';
import { after, MINUTE } from '@/domain/time/durations';
import type { Job } from '../core/area';
import { readDocument } from '../core/documents';
import { processDocuments } from '../core/processDocuments';
import type { Server } from '../core/server';
import { getListingsCollection } from '../listings/collections';
import { getSavedSearchesCollection } from '../saved/collections';
import { getAlertCursorsCollection } from './collections';
import { indexSearch } from './indexSavedSearch';
import { processListingChange } from './processListingChange';

/** A write can commit later than the timestamp that it stores. */
const CURSOR_OVERLAP_MS = MINUTE;

/** Processes the documents whose `timeField` is later than the start of the last complete run. */
async function processSinceCursor<T>(
  server: Server,
  collection: CollectionReference<T>,
  timeField: keyof T & string,
  processDocument: (server: Server, document: T) => Promise<void>,
) {
  const processedUntil = after(server.now(), -CURSOR_OVERLAP_MS);
  const cursorRef = getAlertCursorsCollection(server.db).doc(collection.id);
  const since = (await readDocument(cursorRef))?.processedUntil ?? new Date(0);
  const changedDocuments = collection.where(timeField, '>=', since);
  // Concurrent listings would contend for the saved searches that they all match.
  await processDocuments(changedDocuments, (document) => processDocument(server, document));
  await cursorRef.set({ processedUntil });
}

/** Completes the work of lost or interrupted `indexSavedSearch` and `alertListingChange` events. */
export const retryMissedAlerts: Job = {
  schedule: 'every 5 minutes',
  async run(server) {
    const { db } = server;
    try {
      await processSinceCursor(server, getSavedSearchesCollection(db), 'createdAt', indexSearch);
    } finally {
      await processSinceCursor(
        server,
        getListingsCollection(db),
        'updatedAt',
        processListingChange,
      );
    }
  },
};
