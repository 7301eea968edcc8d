import { tierAt } from '@/domain/promotion/tierAt';
import type { Job } from '../core/area';
import { processDocuments } from '../core/processDocuments';
import type { Server } from '../core/server';
import { getListingsCollection } from '../listings/collections';
import { readListing } from '../listings/readListing';
import { writeListing } from '../listings/writeListing';

/** Rereads the listing, because a new tier may have been granted since the query. */
const resetExpiredTier = (server: Server, listingId: string) =>
  server.db.runTransaction(async (tx) => {
    const listing = await readListing(server.db, listingId, tx);
    if (!listing || tierAt(listing, server.now()) !== 'none') return;
    writeListing(server, tx, listing, { ...listing, tier: 'none', tierExpiresAt: null });
  });

export const expireTiers: Job = {
  schedule: 'every 15 minutes',
  async run(server) {
    const expiredQuery = getListingsCollection(server.db).where(
      'tierExpiresAt',
      '<=',
      server.now(),
    );
    await processDocuments(expiredQuery, ({ id }) => resetExpiredTier(server, id));
  },
};
