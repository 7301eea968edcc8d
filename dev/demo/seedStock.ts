import type { Listing, ListingContent } from '@/domain/listings/types';
import { after, DAY } from '@/domain/time/durations';
import { getReviewRef } from '@/functions/src/listings/collections';
import { processReview } from '@/functions/src/listings/processReview';
import { writePriceHistoryEntry } from '@/functions/src/listings/writeVerdict';
import { photographWatch } from '../pictures/photographWatch';
import { addInspectedListing } from '../seed/addInspectedListing';
import { addPhoto } from '../seed/addPhoto';
import type { Account } from '../seed/addUser';
import { callAsUser } from '../seed/callAsUser';
import { generateId } from '../seed/generateId';
import { updateListing } from '../seed/updateListing';
import type { DemoContext } from './types';
import { DEMO_WATCHES } from './watches';

type DemoServer = DemoContext['server'];

const FIRST_STOCK_NUMBER = 1041;
const REDUCED_LISTING_INDEXES = [9, 15, 24, 33, 40, 47];
const ORIGINAL_PRICE_RATIO = 1.08;

async function buildContent(
  server: DemoServer,
  seller: Account,
  brand: string,
): Promise<ListingContent> {
  const watch = DEMO_WATCHES.findLast((candidate) => candidate.brand === brand);
  if (!watch) throw new Error(`DEMO_WATCHES has no watch with brand ${brand}.`);
  const { design, ...content } = watch;
  const bytes = await photographWatch({ ...design, seed: `${design.seed} stock` }, 'front');
  const photoUrls = [await addPhoto(server.media, seller.id, bytes)];
  return { ...content, photoUrls, city: seller.city ?? 'tel-aviv' };
}

async function addPausedListing(server: DemoServer, seller: Account, brand: string) {
  const content = await buildContent(server, seller, brand);
  const createdAt = after(server.now(), -12 * DAY);
  return addInspectedListing(server, seller.id, { ...content, status: 'paused', createdAt });
}

async function addRejectedListing(server: DemoServer, seller: Account) {
  const id = generateId();
  const content = {
    ...(await buildContent(server, seller, 'Tudor')),
    description: 'שמור מאוד, נענד רק בסופי שבוע. לפרטים: 052-555-0100',
  };
  await callAsUser(server, seller, 'submitListing', { id, content, stockNumber: null });
  await processReview(server, id);
}

/** Rewrites the history of `listing` as two revisions that end at its current price. */
async function addPriceDrop(server: DemoServer, { id: listingId, priceIls, createdAt }: Listing) {
  const { db } = server;
  const previousPriceIls = Math.round((priceIls * ORIGINAL_PRICE_RATIO) / 100) * 100;
  const changedAt = new Date((createdAt.getTime() + server.now().getTime()) / 2);
  await db.runTransaction(async (tx) => {
    writePriceHistoryEntry(db, tx, 1, {
      listingId,
      priceIls: previousPriceIls,
      changedAt: createdAt,
    });
    writePriceHistoryEntry(db, tx, 2, { listingId, priceIls, changedAt });
    tx.update(getReviewRef(db, listingId), { revision: 2, submittedAt: changedAt });
  });
  await updateListing(server, listingId, { previousPriceIls });
}

export async function seedStock({
  server,
  dealer,
  seller,
  listings,
  listingsToSell,
}: DemoContext): Promise<void> {
  const pausedListing = await addPausedListing(server, dealer, 'Cartier');
  await addPausedListing(server, seller, 'Omega');
  await addRejectedListing(server, seller);

  const stock = [...listings, pausedListing, ...listingsToSell].filter(
    ({ sellerId }) => sellerId === dealer.id,
  );
  await Promise.all(
    stock
      .reverse()
      .map(({ id }, index) =>
        getReviewRef(server.db, id).update({ stockNumber: `CW-${FIRST_STOCK_NUMBER + index}` }),
      ),
  );

  const reducedListings = listings.filter((_, index) => REDUCED_LISTING_INDEXES.includes(index));
  await Promise.all(reducedListings.map((listing) => addPriceDrop(server, listing)));
}
