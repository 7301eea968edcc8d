import type { Transaction } from 'firebase-admin/firestore';
import { ALERT_LIMITS } from '@/domain/alerts/limits';
import { isOnSale } from '@/domain/listings/visibility';
import type { SavedSearch } from '@/domain/saved/types';
import { matchesCriteria } from '@/domain/search/matchesCriteria';
import { after } from '@/domain/time/durations';
import type { Job } from '../core/area';
import { readDocument, readDocuments } from '../core/documents';
import { processDocuments } from '../core/processDocuments';
import type { Server } from '../core/server';
import { readListing } from '../listings/readListing';
import { getSavedSearchesCollection } from '../saved/collections';
import { getSearchMatchesCollection, type SearchMatch } from './collections';
import { hasBlockedSeller } from './hasBlockedSeller';
import { type AlertInput, prepareAlert, pushAlert } from './sendAlert';

/** Returns the earliest time at which `search` may alert again. */
export const getNextAlertTime = ({ lastNotifiedAt }: SavedSearch): Date =>
  lastNotifiedAt ? after(lastNotifiedAt, ALERT_LIMITS.searchIntervalMs) : new Date(0);

async function isStillMatch(server: Server, search: SavedSearch, listingId: string) {
  const listing = await readListing(server.db, listingId);
  if (!listing || !isOnSale(listing) || !matchesCriteria(search, listing)) return false;
  return !(await hasBlockedSeller(server, search.userId, listing));
}

/** Returns null if none of `matches` is still valid. */
async function buildAlert(
  server: Server,
  search: SavedSearch,
  matches: SearchMatch[],
): Promise<AlertInput | null> {
  const queuedIds = matches.map(({ listingId }) => listingId);
  const isValidByIndex = await Promise.all(queuedIds.map((id) => isStillMatch(server, search, id)));
  const listingIds = queuedIds.filter((_, index) => isValidByIndex[index]);
  if (listingIds.length === 0) return null;
  return {
    id: `searchMatches_${search.id}_${listingIds[0]}`,
    userId: search.userId,
    content: { kind: 'searchMatches', savedSearchId: search.id, listingIds },
  };
}

/**
 * Queries outside `tx` and rereads the results in it, because a lock on the query range would
 * conflict with every concurrent `enqueueMatch`.
 */
async function readPendingMatches({ db }: Server, tx: Transaction, savedSearchId: string) {
  const collection = getSearchMatchesCollection(db);
  const candidates = await readDocuments(
    collection
      .where('savedSearchId', '==', savedSearchId)
      .where('isPending', '==', true)
      .limit(ALERT_LIMITS.matchesPerAlert),
  );
  const matches = await Promise.all(
    candidates.map(({ id }) => readDocument(collection.doc(id), tx)),
  );
  return matches.filter((match) => match !== null).filter(({ isPending }) => isPending);
}

/** Sends the pending matches of `savedSearchId` as one alert, if its interval has elapsed. */
export async function sendPendingMatches(server: Server, savedSearchId: string): Promise<void> {
  const searchRef = getSavedSearchesCollection(server.db).doc(savedSearchId);
  const matchesCollection = getSearchMatchesCollection(server.db);

  const createdAlert = await server.db.runTransaction(async (tx) => {
    const search = await readDocument(searchRef, tx);
    if (search && getNextAlertTime(search) > server.now()) return null;
    const matches = await readPendingMatches(server, tx, savedSearchId);
    const alert = search?.notify ? await buildAlert(server, search, matches) : null;
    const writeAlert = alert && (await prepareAlert(server, tx, alert));

    for (const { id } of matches) tx.update(matchesCollection.doc(id), { isPending: false });
    if (!writeAlert) return null;
    writeAlert();
    tx.update(searchRef, { lastNotifiedAt: server.now() });
    return alert;
  });
  if (createdAlert) await pushAlert(server, createdAlert);
}

export const sendDueMatches: Job = {
  schedule: 'every 1 minutes',
  async run(server) {
    const dueMatches = getSearchMatchesCollection(server.db)
      .where('isPending', '==', true)
      .where('dueAt', '<=', server.now());
    const processedSearchIds = new Set<string>();
    await processDocuments(dueMatches, async ({ savedSearchId }) => {
      if (processedSearchIds.has(savedSearchId)) return;
      processedSearchIds.add(savedSearchId);
      await sendPendingMatches(server, savedSearchId);
    });
  },
};
