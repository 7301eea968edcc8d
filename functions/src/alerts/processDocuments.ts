import type { Query } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { paginateQuery } from '../core/documents';

const CONCURRENCY = 25;

/** Calls `processDocument` for each result of `query`. After a failure, stops at the page's end. */
export async function processDocuments<T>(
  query: Query<T>,
  processDocument: (document: T) => Promise<unknown>,
): Promise<void> {
  for await (const page of paginateQuery(query))
    await pMap(page, processDocument, { concurrency: CONCURRENCY, stopOnError: false });
}
