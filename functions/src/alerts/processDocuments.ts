import type { Query } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { paginateQuery } from '../core/documents';

async function* iterateDocuments<T>(query: Query<T>): AsyncGenerator<T> {
  for await (const page of paginateQuery(query)) yield* page;
}

/**
 * Calls `processDocument` for each result of `query`. Errors are thrown together at the end, so one
 * failing document does not block the others.
 */
export async function processDocuments<T>(
  query: Query<T>,
  processDocument: (document: T) => Promise<unknown>,
  { concurrency = 25 } = {},
): Promise<void> {
  await pMap(iterateDocuments(query), processDocument, { concurrency, stopOnError: false });
}
