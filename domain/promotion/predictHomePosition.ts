import { type Catalogue, mergeRows } from '../catalogue/catalogue';
import { homeListings } from '../catalogue/homeListings';
import type { ListingSummary, Tier } from '../listings/types';
import { after, DAY } from '../time/durations';

const MAX_POSITION = 500;

/** The 1-based position on Home that `listing` would have with `tier`. Null past `MAX_POSITION`. */
export function predictHomePosition(
  catalogue: Catalogue,
  listing: ListingSummary,
  tier: Tier,
  now: Date,
): number | null {
  const simulatedRow = {
    id: listing.id,
    version: Number.MAX_SAFE_INTEGER,
    changedAt: catalogue.asOf,
    summary: { ...listing, tier, tierExpiresAt: after(now, DAY) },
  };
  const listings = homeListings(mergeRows(catalogue, [simulatedRow]), { now, limit: MAX_POSITION });
  const index = listings.findIndex(({ id }) => id === listing.id);
  return index < 0 ? null : index + 1;
}
