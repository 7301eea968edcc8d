import { isDeepStrictEqual } from 'node:util';
import { type ListingCheckpoint, pickAlertFields } from '@/domain/alerts/isNewMatch';
import type { Listing } from '@/domain/listings/types';
import { isOnSale } from '@/domain/listings/visibility';
import type { Trigger } from '../core/area';
import { readDocument } from '../core/documents';
import type { Server } from '../core/server';
import { readListing } from '../listings/readListing';
import { alertPriceDrops } from './alertPriceDrops';
import { alertSearchMatches } from './alertSearchMatches';
import { getCheckpointsCollection } from './collections';
import { deleteSearchMatches } from './deleteSearchMatches';

const pickFieldsIfOnSale = (listing: Listing | null) =>
  listing && isOnSale(listing) ? pickAlertFields(listing) : null;

/** Keeps the stored checkpoint if a concurrent run has written a newer version. */
function writeCheckpoint({ db }: Server, listingId: string, checkpoint: ListingCheckpoint) {
  const ref = getCheckpointsCollection(db).doc(listingId);
  return db.runTransaction(async (tx) => {
    const stored = await readDocument(ref, tx);
    if (!stored || stored.version <= checkpoint.version) tx.set(ref, checkpoint);
  });
}

/**
 * Sends the alerts for the difference between `listing` and its checkpoint. The checkpoint is
 * written last, so an interrupted run is repeated.
 */
export async function processListingChange(server: Server, listing: Listing): Promise<void> {
  const { id, version, updatedAt } = listing;
  const checkpoint = await readDocument(getCheckpointsCollection(server.db).doc(id));
  const processedFields = checkpoint && !checkpoint.delistedAt ? checkpoint.fields : null;
  const fields = pickFieldsIfOnSale(listing);
  if (isDeepStrictEqual(fields, processedFields)) return;

  if (fields) {
    await alertPriceDrops(server, listing);
    await alertSearchMatches(server, listing, checkpoint);
    await writeCheckpoint(server, id, { version, fields, delistedAt: null });
  } else if (processedFields) {
    await writeCheckpoint(server, id, { version, fields: processedFields, delistedAt: updatedAt });
  }
}

/** Deletes the search matches and the checkpoint of a deleted listing. Idempotent. */
export async function deleteListingAlertState(server: Server, listingId: string): Promise<void> {
  await deleteSearchMatches(server, 'listingId', listingId);
  const checkpointRef = getCheckpointsCollection(server.db).doc(listingId);
  if (await readDocument(checkpointRef)) await checkpointRef.delete();
}

export const alertListingChange: Trigger<Listing> = {
  document: 'listings/{id}',
  when: (before, after) =>
    !after || !isDeepStrictEqual(pickFieldsIfOnSale(before), pickFieldsIfOnSale(after)),
  async run(server, { id }) {
    const listing = await readListing(server.db, id);
    if (listing) await processListingChange(server, listing);
    else await deleteListingAlertState(server, id);
  },
};
