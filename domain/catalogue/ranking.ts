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

/** Tier and quality make a rank, which shares one exact number with the time of creation. */
const RANK_STEP = 2 ** 43;
const TIER_STEP = 256;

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
  let barRank = 0;

  for (const { segment, positions, qualities } of selections) {
    const { id, price, createdAt, tier, tierExpiresAt, watch } = segment.columns.listings;
    const values = byRelevance || sort === 'newest' ? createdAt : price;
    for (let at = 0, count = positions.length; at < count; at++) {
      const position = positions[at] ?? 0;
      let score = 0;
      if (byRelevance) {
        let rank = qualities?.[watch[position] ?? 0] ?? 0;
        const bought = tier[position];
        // tierAt, on the columns' plain numbers.
        if (bought && (tierExpiresAt[position] ?? 0) > time) rank += bought * TIER_STEP;
        if (rank < barRank) continue;
        score = rank * RANK_STEP;
      }
      score += sign * (values[position] ?? 0);
      if (score < bar) continue;

      if (best.push({ score, id: id[position] ?? '', segment, position }) > 2 * limit) {
        best = best.sort(bestFirst).slice(0, limit);
        bar = best[limit - 1]?.score ?? Infinity;
        barRank = (bar / RANK_STEP) | 0;
      }
    }
  }
  return best
    .sort(bestFirst)
    .slice(0, limit)
    .map(({ segment, position }) => segment.listingAt(position));
}
