import type { Firestore, Query } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { ListingInterest } from '@/domain/dealer/api';
import { STOCK_BATCH_SIZE } from '@/domain/dealer/limits';
import type { Callable } from '../core/area';
import { plainIdSchema } from '../core/schemas';
import { readListing } from '../listings/readListing';
import { getOffersCollection } from '../offers/collections';
import { getSavedWatchesCollection } from '../saved/collections';

async function countByListing(collection: Query<unknown>, listingId: string): Promise<number> {
  const snapshot = await collection.where('listingId', '==', listingId).count().get();
  return snapshot.data().count;
}

async function readInterest(db: Firestore, listingId: string): Promise<ListingInterest> {
  const [saveCount, offerCount] = await Promise.all([
    countByListing(getSavedWatchesCollection(db), listingId),
    countByListing(getOffersCollection(db).where('madeBy', '==', 'buyer'), listingId),
  ]);
  return { saveCount, offerCount };
}

export const countListingInterest: Callable<'countListingInterest'> = {
  access: 'member',
  input: z.object({ ids: z.array(plainIdSchema).max(STOCK_BATCH_SIZE) }),
  async run({ db }, caller, { ids }) {
    const interestById: Record<string, ListingInterest> = {};
    await Promise.all(
      ids.map(async (id) => {
        const listing = await readListing(db, id);
        if (listing?.sellerId === caller.id) interestById[id] = await readInterest(db, id);
      }),
    );
    return interestById;
  },
};
