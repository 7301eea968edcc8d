import type { Query } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { paginateQuery } from './documents';

const MAX_CONCURRENCY = 25;

type DocumentProcessor<T> = (document: T) => Promise<unknown>;

async function* iterateDocuments<T>(query: Query<T>): AsyncGenerator<T> {
  for await (const page of paginateQuery(query)) yield* page;
}

/**
 * Calls `processDocument` for each result of `query`. Errors are thrown together at the end, so one
 * failing document does not block the others.
 */
export async function processDocuments<T>(
  query: Query<T>,
  processDocument: DocumentProcessor<T>,
  concurrency = 1,
): Promise<void> {
  await pMap(iterateDocuments(query), processDocument, { concurrency, stopOnError: false });
}

/** Use only if no two calls of `processDocument` write the same document. */
export const processDocumentsConcurrently = <T>(
  query: Query<T>,
  processDocument: DocumentProcessor<T>,
): Promise<void> => processDocuments(query, processDocument, MAX_CONCURRENCY);
