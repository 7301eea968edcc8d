import type { Listing } from '@/domain/listings/types';
import { readDocument } from '@/functions/src/core/documents';
import type { Server } from '@/functions/src/core/server';
import { getListingsCollection } from '@/functions/src/listings/collections';
import { writeListing } from '@/functions/src/listings/writeListing';

/** Applies `changes` to listing `id` directly, bypassing the safety check and the lifecycle. */
export const updateListing = (server: Server, id: string, changes: Partial<Listing>) =>
  server.db.runTransaction(async (tx) => {
    const listing = await readDocument(getListingsCollection(server.db).doc(id), tx);
    if (!listing) throw new Error(`There is no listing with id ${id}.`);
    writeListing(server, tx, listing, { ...listing, ...changes });
  });
