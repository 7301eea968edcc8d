import { MINUTE } from '../time/durations';
import { toColumns, type Columns } from './columns';
import { lowerBound } from './lowerBound';
import type { CatalogueRow } from './row';

/** A row can be stamped a little before it commits, and so be missed by a snapshot made between. */
const OVERLAP_MS = MINUTE;

/** Every listing on sale: a snapshot's columns, never copied, under the rows that came after it. */
export interface Catalogue {
  /** Changes when the database is reset or restored, after which versions can't be compared. */
  readonly epoch: string;
  /** When the snapshot's rows were read, by the clock that stamps `changedAt`. */
  readonly asOf: Date;
  readonly columns: Columns;
  readonly rows: ReadonlyMap<string, CatalogueRow>;
  /** 1 for each listing in `columns` that one of `rows` replaces. */
  readonly replaced: Uint8Array;
}

export const emptyCatalogue = (epoch = ''): Catalogue => ({
  epoch,
  asOf: new Date(0),
  columns: toColumns([]),
  rows: new Map(),
  replaced: new Uint8Array(0),
});

/** A snapshot holds every change before this time. Rows changed at or after it must be merged. */
export const rowsNeededFrom = ({ asOf }: Pick<Catalogue, 'asOf'>): Date =>
  new Date(Math.max(0, asOf.getTime() - OVERLAP_MS));

/** The listing's position in the columns, or -1. */
export function positionOf({ listings }: Columns, id: string): number {
  const position = lowerBound(listings.id, id);
  return listings.id[position] === id ? position : -1;
}

/** Rows may come in any order and more than once. If none is news, the same catalogue comes back. */
export function mergeRows(catalogue: Catalogue, rows: readonly CatalogueRow[]): Catalogue {
  const { columns } = catalogue;
  const from = rowsNeededFrom(catalogue);
  const merged = new Map(catalogue.rows);
  const replaced = catalogue.replaced.slice();
  let changed = false;

  for (const row of rows) {
    const position = positionOf(columns, row.id);
    const held = merged.get(row.id)?.version ?? columns.listings.version[position] ?? -1;
    // An older row may have been followed by a tombstone that the snapshot no longer carries.
    if (row.version <= held || row.changedAt < from) continue;
    merged.set(row.id, row);
    if (position >= 0) replaced[position] = 1;
    changed = true;
  }
  return changed ? { ...catalogue, rows: merged, replaced } : catalogue;
}
