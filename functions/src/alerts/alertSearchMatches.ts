import type { Firestore } from 'firebase-admin/firestore';
import { isNewMatch, type ListingCheckpoint } from '@/domain/alerts/isNewMatch';
import type { Listing, ListingSummary } from '@/domain/listings/types';
import type { SavedSearch } from '@/domain/saved/types';
import { listingKeys } from '@/domain/search/alertKeys';
import { createPairId } from '@/domain/storage/ids';
import { readDocument } from '../core/documents';
import { processDocumentsConcurrently } from '../core/processDocuments';
import type { Server } from '../core/server';
import { getSavedSearchesCollection } from '../saved/collections';
import { getSearchMatchesCollection } from './collections';
import { getNextAlertTime, sendPendingMatches } from './sendPendingMatches';

/** Selects a superset of the saved searches that match `listing`. */
export const buildCandidateQuery = (db: Firestore, listing: ListingSummary) =>
  getSavedSearchesCollection(db)
    .where('notify', '==', true)
    .where('alertKeys', 'array-contains-any', listingKeys(listing));

/** Queues the match once, and sends it immediately unless `search` has alerted recently. */
export async function enqueueMatch(server: Server, search: SavedSearch, listingId: string) {
  const id = createPairId(search.id, listingId);
  const ref = getSearchMatchesCollection(server.db).doc(id);
  const dueAt = getNextAlertTime(search);
  await server.db.runTransaction(async (tx) => {
    if (await readDocument(ref, tx)) return;
    const { id: savedSearchId, userId } = search;
    tx.create(ref, { id, userId, savedSearchId, listingId, isPending: true, dueAt });
  });
  if (dueAt <= server.now()) await sendPendingMatches(server, search.id);
}

/** Alerts the saved searches that `listing` has started to match since `checkpoint`. Idempotent. */
export function alertSearchMatches(
  server: Server,
  listing: Listing,
  checkpoint: ListingCheckpoint | null,
): Promise<void> {
  return processDocumentsConcurrently(buildCandidateQuery(server.db, listing), async (search) => {
    if (isNewMatch(search, listing, checkpoint)) await enqueueMatch(server, search, listing.id);
  });
}
