import type { ListingSummary } from '../listings/types';
import type { Catalogue } from './catalogue';
import { topListings } from './ranking';
import { flagsFor, positionsWhere, segmentsOf } from './segments';

export interface HomeRequest {
  now: Date;
  limit: number;
  /** The ids of sellers whose listings this user doesn't see. */
  hiddenSellers?: ReadonlySet<string> | readonly string[];
}

/** By the tier in force, then newest first. */
export function homeListings(
  catalogue: Catalogue,
  { now, limit, hiddenSellers = [] }: HomeRequest,
): ListingSummary[] {
  const selections = segmentsOf(catalogue).map((segment) => {
    const { sellers, listings } = segment.columns;
    const hidden = flagsFor(sellers, hiddenSellers);
    return { segment, positions: positionsWhere(segment, listings.seller, hidden, 0) };
  });
  return topListings(selections, { sort: 'relevance', now, limit });
}
