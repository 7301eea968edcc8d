import { oncePer } from '../catalogue/oncePer';
import type { Segment } from '../catalogue/segments';
import type { SearchFilters } from './criteria';
import { type Scan, scanColumns } from './scanColumns';

const MAX_CACHED_SCAN_COUNT = 2;

/** Each cache is ordered from least to most recently used. */
const getScanCache = oncePer((_segment: Segment) => new Map<string, Scan>());

/**
 * Scans `segment` with `filters` alone. The current and the previous result are cached, because
 * filters are fixed while typing and are often toggled back.
 */
export function scanWithoutQuery(
  segment: Segment,
  filters: SearchFilters,
  hiddenSellers: Iterable<string> = [],
): Scan {
  const cache = getScanCache(segment);
  const key = JSON.stringify([filters, ...hiddenSellers]);
  const watchCount = segment.columns.watches.name.length;
  const scan =
    cache.get(key) ??
    scanColumns(segment, new Uint8Array(watchCount).fill(1), filters, hiddenSellers);

  cache.delete(key);
  cache.set(key, scan);
  for (const staleKey of [...cache.keys()].slice(0, -MAX_CACHED_SCAN_COUNT)) cache.delete(staleKey);
  return scan;
}
