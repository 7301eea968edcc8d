import type { CollectionReference } from 'firebase-admin/firestore';
import { after, MINUTE } from '@/domain/time/durations';
import { readDocument } from '../core/documents';
import { processDocuments } from '../core/processDocuments';
import type { Server } from '../core/server';
import { getAlertCursorsCollection } from './collections';

/** A write can commit later than the timestamp that it stores. */
const CURSOR_OVERLAP_MS = MINUTE;

/** Processes the documents whose `timeField` is later than the start of the last complete run. */
export async function processSinceCursor<T>(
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
