import type { ListingSummary } from '../listings/types';
import { splitIntoChunks } from '../lists/splitIntoChunks';
import { tierAt } from '../promotion/tierAt';

export type FeedItem =
  { kind: 'promoted' | 'newest' | 'recentlySold' } | { kind: 'row'; listings: ListingSummary[] };

const ROWS_BEFORE_RAIL = 2;

/**
 * Builds Home's items: promoted listings, the Recently sold rail, then the newest. Without promoted
 * listings the rail follows the first `ROWS_BEFORE_RAIL` rows.
 */
export function buildFeed(listings: ListingSummary[], columns: number, now: Date): FeedItem[] {
  const buildSection = (kind: 'promoted' | 'newest'): FeedItem[] => {
    const sectionListings = listings.filter(
      (listing) => (tierAt(listing, now) === 'none') === (kind === 'newest'),
    );
    const rows = splitIntoChunks(sectionListings, columns).map(
      (row) => ({ kind: 'row', listings: row }) as const,
    );
    return rows.length > 0 ? [{ kind }, ...rows] : [];
  };
  const promoted = buildSection('promoted');
  const feed = [...promoted, ...buildSection('newest')];
  if (feed.length > 0)
    feed.splice(promoted.length || 1 + ROWS_BEFORE_RAIL, 0, { kind: 'recentlySold' });
  return feed;
}
