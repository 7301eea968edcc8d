import type { ListingSummary } from '../listings/types';
import type { Catalogue } from './catalogue';
import { readListing, toColumns, type Columns } from './columns';
import { oncePer } from './oncePer';

/** Columns to scan. A catalogue has two: its snapshot's, and those of the rows merged since. */
export interface Segment {
  columns: Columns;
  /** 1 for each position to skip. */
  replaced: Uint8Array;
  /** The same object for as long as the listing is unchanged. */
  listingAt: (position: number) => ListingSummary;
}

const readerOf = oncePer((columns: Columns) => {
  const read = new Map<number, ListingSummary>();
  return (position: number) => {
    const listing = read.get(position) ?? readListing(columns, position);
    read.set(position, listing);
    return listing;
  };
});

export const segmentsOf = oncePer(({ columns, replaced, rows }: Catalogue): [Segment, Segment] => {
  const recent = toColumns(
    [...rows.values()].flatMap(({ version, summary }) => (summary ? [{ version, summary }] : [])),
  );
  const ids = recent.listings.id;
  return [
    { columns, replaced, listingAt: readerOf(columns) },
    {
      columns: recent,
      replaced: new Uint8Array(ids.length),
      listingAt: (at) => rows.get(ids[at] ?? '')?.summary ?? readListing(recent, at),
    },
  ];
});

/** 1 at the position of each of `chosen` in `table`. */
export function flagsFor(table: readonly string[], chosen: Iterable<string>): Uint8Array {
  const flags = new Uint8Array(table.length);
  for (const value of chosen) {
    const position = table.indexOf(value);
    if (position >= 0) flags[position] = 1;
  }
  return flags;
}

/** The positions of the listings whose cell in `column` has the wanted flag. */
export function positionsWhere(
  { replaced }: Segment,
  column: readonly number[],
  flags: Uint8Array,
  wanted: 0 | 1,
): number[] {
  const positions: number[] = [];
  for (let at = 0; at < column.length; at++) {
    if (flags[column[at] ?? 0] === wanted && !replaced[at]) positions.push(at);
  }
  return positions;
}
