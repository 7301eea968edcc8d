import { isNewMatch } from '@/domain/alerts/isNewMatch';
import { criteriaKeys } from '@/domain/search/alertKeys';
import type { Trigger } from '../core/area';
import { paginateQuery, readDocument } from '../core/documents';
import type { Server } from '../core/server';
import { getListingsCollection } from '../listings/collections';
import { getSavedSearchesCollection, type StoredSearch } from '../saved/collections';
import { enqueueMatch } from './alertSearchMatches';
import { deleteSearchMatches } from './deleteSearchMatches';

/** Listings that changed before `alertKeys` was written could not find `search`. */
async function enqueueMissedMatches(server: Server, search: StoredSearch) {
  const listings = getListingsCollection(server.db).where('updatedAt', '>=', search.createdAt);
  for await (const page of paginateQuery(listings)) {
    for (const listing of page)
      if (isNewMatch(search, listing, null)) await enqueueMatch(server, search, listing.id);
  }
}

/** Does nothing if the owner has deleted the search in the meantime. */
function updateSearch({ db }: Server, id: string, changes: Partial<StoredSearch>) {
  const ref = getSavedSearchesCollection(db).doc(id);
  return db.runTransaction(async (tx) => {
    if (await readDocument(ref, tx)) tx.update(ref, changes);
  });
}

/** Writes the keys by which listings find `search`. Its criteria are immutable, so this runs once. */
export async function indexSearch(server: Server, search: StoredSearch): Promise<void> {
  if (search.isIndexed) return;
  await updateSearch(server, search.id, { alertKeys: criteriaKeys(search) });
  if (search.notify) await enqueueMissedMatches(server, search);
  await updateSearch(server, search.id, { isIndexed: true });
}

export const indexSavedSearch: Trigger<StoredSearch> = {
  document: 'savedSearches/{id}',
  when: (before, after) => !before || !after,
  async run(server, { id }) {
    const search = await readDocument(getSavedSearchesCollection(server.db).doc(id));
    if (search) await indexSearch(server, search);
    else await deleteSearchMatches(server, 'savedSearchId', id);
  },
};
