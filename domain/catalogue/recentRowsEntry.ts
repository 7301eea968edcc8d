import type { StorageEntry } from '../storage/StorageEntry';
import { toColumns } from './columns';
import type { CatalogueRow } from './row';

export const MAX_CACHED_ROWS = 500;

/** Rows newer than the cached snapshot, shown until the row listener reconnects. */
export const recentRowsEntry: StorageEntry<CatalogueRow[]> = {
  key: 'catalogueRows',
  version: 1,
  parse(stored) {
    const rows = stored as CatalogueRow[];
    // Throws on malformed rows.
    toColumns(rows.flatMap(({ summary, version }) => (summary ? [{ summary, version }] : [])));
    return rows.every(({ id, changedAt }) => id && changedAt instanceof Date) ? rows : null;
  },
};
