import type { Listing } from '@/domain/listings/types';
import type { SavedSearch } from '@/domain/saved/types';
import { matchesCriteria } from '@/domain/search/matchesCriteria';
import { alertPriceDrops } from '@/functions/src/alerts/alertPriceDrops';
import { sendAlert } from '@/functions/src/alerts/sendAlert';
import { addSavedSearch, addSavedWatch } from '../seed/addSaved';
import { updateListing } from '../seed/updateListing';
import type { DemoContext } from './types';

const SAVED_BRANDS = ['Rolex', 'Omega', 'Tudor', 'Cartier'];
const PRICE_DROP_ILS = 4_000;
const MATCHES_PER_ALERT = 3;

const SEARCHES = [
  { name: 'Submariner, full set', query: 'Submariner', filters: { box: true, papers: true } },
  { name: 'ספידמאסטר עד 30,000', query: 'ספידמאסטר', filters: { maxPrice: 30_000 } },
];

/** Raises the earlier price instead of lowering `priceIls`, which other seeds depend on. */
async function seedPriceDrop({ server, buyer }: DemoContext, listing: Listing) {
  const previousPriceIls = listing.priceIls + PRICE_DROP_ILS;
  await addSavedWatch(server, buyer.id, { ...listing, priceIls: previousPriceIls });
  await alertPriceDrops(server, listing);
  await updateListing(server, listing.id, { previousPriceIls });
}

async function seedMatchAlert({ server, listings }: DemoContext, search: SavedSearch) {
  const matches = listings
    .filter((listing) => matchesCriteria(search, listing))
    .slice(0, MATCHES_PER_ALERT);
  const [newestMatch] = matches;
  if (!newestMatch) throw new Error(`No demo listing matches the query ${search.query}.`);
  const listingIds = matches.map(({ id }) => id);
  await sendAlert(
    { ...server, now: () => newestMatch.createdAt },
    {
      id: `searchMatches_${search.id}`,
      userId: search.userId,
      content: { kind: 'searchMatches', savedSearchId: search.id, listingIds },
    },
  );
}

export async function seedSaved(demo: DemoContext): Promise<void> {
  const { server, buyer, others, listings } = demo;
  // `seedStock` edits the listings of the seller and the dealer.
  const uneditedListings = listings.filter(({ sellerId }) =>
    others.some(({ id }) => id === sellerId),
  );
  const [droppedListing, ...otherListings] = SAVED_BRANDS.flatMap(
    (brand) => uneditedListings.find((listing) => listing.brand === brand) ?? [],
  );
  for (const listing of otherListings) await addSavedWatch(server, buyer.id, listing);
  if (droppedListing) await seedPriceDrop(demo, droppedListing);
  for (const search of SEARCHES)
    await seedMatchAlert(demo, await addSavedSearch(server, buyer.id, search));
}
