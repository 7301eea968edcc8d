import type { ListingSummary } from '../listings/types';
import { positionOf, type Catalogue } from './catalogue';
import { readName, type Columns } from './columns';
import { topListings } from './ranking';
import { flagsFor, positionsWhere, segmentsOf } from './segments';

function newestWhere(
  catalogue: Catalogue,
  column: 'seller' | 'watch',
  flag: (columns: Columns) => Uint8Array,
): ListingSummary[] {
  const selections = segmentsOf(catalogue).map((segment) => ({
    segment,
    positions: positionsWhere(segment, segment.columns.listings[column], flag(segment.columns), 1),
  }));
  return topListings(selections, { sort: 'newest', limit: Infinity });
}

/** Null when the listing isn't on sale. */
export function listingById(catalogue: Catalogue, id: string): ListingSummary | null {
  const row = catalogue.rows.get(id);
  if (row) return row.summary;
  const position = positionOf(catalogue.columns, id);
  return position < 0 ? null : segmentsOf(catalogue)[0].listingAt(position);
}

/** Newest first, as are the lookups below. */
export const listingsBySeller = (catalogue: Catalogue, sellerId: string): ListingSummary[] =>
  newestWhere(catalogue, 'seller', ({ sellers }) => flagsFor(sellers, [sellerId]));

/** `accepts` is asked once for each distinct brand and model, not for each listing. */
export const listingsByName = (
  catalogue: Catalogue,
  accepts: (name: { brand: string; model: string }) => boolean,
): ListingSummary[] =>
  newestWhere(catalogue, 'watch', (columns) => {
    const accepted = columns.names.model.map((_, name) => accepts(readName(columns, name)));
    return Uint8Array.from(columns.watches.name, (name) => (accepted[name] ? 1 : 0));
  });

export const listingsByBrand = (catalogue: Catalogue, brand: string): ListingSummary[] =>
  listingsByName(catalogue, (name) => name.brand === brand);
