import type { Server } from '../core/server';
import { getSearchMatchesCollection } from './collections';
import { processDocuments } from './processDocuments';

export function deleteSearchMatches(
  { db }: Server,
  field: 'listingId' | 'savedSearchId',
  value: string,
): Promise<void> {
  const matches = getSearchMatchesCollection(db);
  return processDocuments(matches.where(field, '==', value), ({ id }) => matches.doc(id).delete());
}
