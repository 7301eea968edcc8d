import type { Query } from 'firebase-admin/firestore';
import { paginateQuery } from '../core/documents';

/** Throws only after the last result of `query`, so that one failure does not block the others. */
export async function processDocuments<T>(
  query: Query<T>,
  processDocument: (document: T) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  for await (const documents of paginateQuery(query))
    for (const document of documents)
      await processDocument(document).catch((error) => errors.push(error));
  if (errors.length > 0)
    throw new AggregateError(errors, `processDocument failed for ${errors.length} documents.`);
}
