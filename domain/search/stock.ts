import { oncePer } from '../catalogue/oncePer';
import type { Segment } from '../catalogue/segments';
import type { ListingSummary } from '../listings/types';
import type { SearchFilters } from './criteria';
import { matchWatches } from './matcher/matchWatches';
import type { Reading } from './matcher/parseQuery';
import { CLOSE, EXACT, PREFIX } from './matcher/quality';
import { scanWithoutQuery } from './scanWithoutQuery';

/** For each of a segment's watches: how many listings pass the filters, and where one of them is. */
interface Stock {
  segment: Segment;
  counts: Int32Array;
  samples: Int32Array;
}

/** Filters stay as they are while someone types, so each segment keeps its latest stock. */
const latest = oncePer((_: Segment): { key?: string; stock?: Stock } => ({}));

export function stockOf(segment: Segment, filters: SearchFilters, hidden: Iterable<string>): Stock {
  const kept = latest(segment);
  const key = JSON.stringify([filters, ...hidden]);
  if (kept.stock && kept.key === key) return kept.stock;

  const { watches, listings } = segment.columns;
  const size = watches.name.length;
  const [counts, samples] = [new Int32Array(size), new Int32Array(size)];
  scanWithoutQuery(segment, filters, hidden).positions.forEach((at) => {
    const watch = listings.watch[at] ?? 0;
    counts[watch] = (counts[watch] ?? 0) + 1;
    samples[watch] = at;
  });
  return Object.assign(kept, { key, stock: { segment, counts, samples } }).stock;
}

/** Listings that match equally well, and the position of one of them. */
interface Group {
  segment: Segment;
  quality: number;
  count: number;
  sample: number;
}

/** Visits the matching watches that are in stock, the best matches first. */
function eachMatch(
  { segment, counts }: Stock,
  readings: Reading[],
  visit: (watch: number, quality: number, count: number) => void,
): void {
  const qualities = matchWatches(readings, segment.columns);
  for (const quality of [EXACT, PREFIX, CLOSE]) {
    for (let at = qualities.indexOf(quality); at >= 0; at = qualities.indexOf(quality, at + 1)) {
      const count = counts[at];
      if (count) visit(at, quality, count);
    }
  }
}

export function countMatches(stocks: Stock[], readings: Reading[]): number {
  let total = 0;
  for (const stock of stocks) eachMatch(stock, readings, (_, __, count) => (total += count));
  return total;
}

/** One listing of each of the names, or the watches, that match best and are listed most. */
export function leadingListings(
  stocks: Stock[],
  readings: Reading[],
  by: 'name' | 'watch',
  limit: number,
): ListingSummary[] {
  const groups = stocks.flatMap((stock) => {
    const { segment, samples } = stock;
    const names = segment.columns.watches.name;
    const found = new Map<number | undefined, Group>();
    eachMatch(stock, readings, (watch, quality, count) => {
      const key = by === 'name' ? names[watch] : watch;
      const group = found.get(key);
      if (group) group.count += count;
      else found.set(key, { segment, quality, count, sample: samples[watch] ?? 0 });
    });
    return [...found.values()];
  });
  return groups
    .sort((a, b) => b.quality - a.quality || b.count - a.count)
    .slice(0, limit)
    .map(({ segment, sample }) => segment.listingAt(sample));
}
