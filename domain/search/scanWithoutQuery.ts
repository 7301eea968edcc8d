import { oncePer } from '../catalogue/oncePer';
import type { Segment } from '../catalogue/segments';
import type { SearchFilters } from './criteria';
import { type Scan, scanColumns } from './scanColumns';

const getCacheEntry = oncePer((_segment: Segment): { key?: string; scan?: Scan } => ({}));

/** Scans `segment` with `filters` alone. Caches the last result, as filters are fixed while typing. */
export function scanWithoutQuery(
  segment: Segment,
  filters: SearchFilters,
  hiddenSellers: Iterable<string> = [],
): Scan {
  const entry = getCacheEntry(segment);
  const key = JSON.stringify([filters, ...hiddenSellers]);
  if (!entry.scan || entry.key !== key) {
    const qualities = new Uint8Array(segment.columns.watches.name.length).fill(1);
    entry.key = key;
    entry.scan = scanColumns(segment, qualities, filters, hiddenSellers);
  }
  return entry.scan;
}
