import { processDocumentsConcurrently } from '../core/processDocuments';
import type { Server } from '../core/server';
import { getSearchMatchesCollection } from './collections';

export function deleteSearchMatches(
  { db }: Server,
  field: 'listingId' | 'savedSearchId',
  value: string,
): Promise<void> {
  const matches = getSearchMatchesCollection(db);
  return processDocumentsConcurrently(matches.where(field, '==', value), ({ id }) =>
    matches.doc(id).delete(),
  );
}
