import { CONDITIONS, TIERS } from '../listings/types';
import type { Catalogue } from './catalogue';
import { HAS_BOX, HAS_PAPERS, type Columns, type NumberColumn } from './columns';

export const SNAPSHOT_FORMAT = 1;

export interface Snapshot {
  format: typeof SNAPSHOT_FORMAT;
  epoch: string;
  asOf: number;
  /** Only those recent enough for a device to meet an earlier row of the same listing. */
  tombstones: { id: string; version: number; changedAt: number }[];
  columns: Columns;
}

/** The last moment that a Date can hold, and so a bound for every number in a snapshot. */
const MOST = 8.64e15;

const isText = (value: unknown) => typeof value === 'string';
const isTextOrNull = (value: unknown) => value === null || typeof value === 'string';

function areBelow(bound: number, column: unknown[], length = column.length): boolean {
  for (let at = 0; at < length; at++) {
    const value = column[at];
    if (typeof value !== 'number' || value < 0 || value >= bound || value % 1 !== 0) return false;
  }
  return Array.isArray(column) && column.length === length;
}

function areSound({ brands, sellers, cities, places, names, watches, listings }: Columns): boolean {
  const bounds: Record<NumberColumn, number> = {
    ...{ version: MOST, year: MOST, price: MOST, tierExpiresAt: MOST, createdAt: MOST },
    seller: sellers.length,
    watch: watches.name.length,
    city: cities.length,
    place: places.length,
    condition: CONDITIONS.length,
    tier: TIERS.length,
    extras: (HAS_BOX | HAS_PAPERS) + 1,
  };
  const { id, thumb } = listings;
  return (
    [brands, sellers, cities, names.model].every((table) => table.every(isText)) &&
    [watches.reference, thumb].every((table) => table.every(isTextOrNull)) &&
    places.every(({ folder, extension }) => folder.every(isText) && isText(extension)) &&
    areBelow(brands.length, names.brand, names.model.length) &&
    areBelow(names.model.length, watches.name, watches.reference.length) &&
    id.every((text, at) => typeof text === 'string' && text > (id[at - 1] ?? '')) &&
    thumb.length === id.length &&
    (Object.keys(bounds) as NumberColumn[]).every((column) =>
      areBelow(bounds[column], listings[column], id.length),
    )
  );
}

/** Null for text that is cut short, damaged or of another format. */
export function decodeSnapshot(text: string): Catalogue | null {
  try {
    const { format, epoch, asOf, tombstones, columns } = JSON.parse(text) as Snapshot;
    const sound =
      format === SNAPSHOT_FORMAT &&
      isText(epoch) &&
      areBelow(MOST, [asOf]) &&
      tombstones.every((row) => isText(row.id) && areBelow(MOST, [row.version, row.changedAt])) &&
      areSound(columns);
    if (!sound) return null;

    const rows = tombstones.map(
      ({ id, version, changedAt }) =>
        [id, { id, version, changedAt: new Date(changedAt), summary: null }] as const,
    );
    const replaced = new Uint8Array(columns.listings.id.length);
    return { epoch, asOf: new Date(asOf), columns, rows: new Map(rows), replaced };
  } catch {
    // Not JSON, or a table is missing.
    return null;
  }
}
