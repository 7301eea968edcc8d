import type { ListingSummary } from '../listings/types';
import type { Sort } from '../search/criteria';
import { compareIds } from './columns';
import type { Segment } from './segments';

export interface Selection {
  segment: Segment;
  positions: ArrayLike<number>;
  /** How well each of the segment's watches matches the query, from 0 to 255. */
  qualities?: Uint8Array;
}

type Order = { limit: number } & ({ sort: Sort; now: Date } | { sort: 'newest'; now?: never });

interface Candidate {
  score: number;
  id: string;
  segment: Segment;
  position: number;
}

/** Tier, quality and time share one exact number, so that a listing is turned away in one test. */
const QUALITY_STEP = 2 ** 43;
const TIER_STEP = 256 * QUALITY_STEP;

const bestFirst = (a: Candidate, b: Candidate) => b.score - a.score || compareIds(a.id, b.id);

/** The first `limit` listings in order, without sorting the rest. Ties break by id. */
export function topListings(
  selections: Selection[],
  { sort, now, limit }: Order,
): ListingSummary[] {
  const time = now?.getTime() ?? 0;
  const sign = sort === 'priceAsc' ? -1 : 1;
  const byRelevance = sort === 'relevance';
  let best: Candidate[] = [];
  let bar = -Infinity;

  for (const { segment, positions, qualities } of selections) {
    const { id, price, createdAt, tier, tierExpiresAt, watch } = segment.columns.listings;
    const values = byRelevance || sort === 'newest' ? createdAt : price;
    for (let at = 0, count = positions.length; at < count; at++) {
      const position = positions[at] ?? 0;
      let score = values[position] ?? 0;
      if (byRelevance) {
        if (qualities) score += (qualities[watch[position] ?? 0] ?? 0) * QUALITY_STEP;
        // tierAt, on the columns' plain numbers.
        if ((tierExpiresAt[position] ?? 0) > time) score += (tier[position] ?? 0) * TIER_STEP;
      } else score *= sign;
      if (score < bar) continue;

      if (best.push({ score, id: id[position] ?? '', segment, position }) > 2 * limit) {
        best = best.sort(bestFirst).slice(0, limit);
        bar = best[limit - 1]?.score ?? Infinity;
      }
    }
  }
  return best
    .sort(bestFirst)
    .slice(0, limit)
    .map(({ segment, position }) => segment.listingAt(position));
}
