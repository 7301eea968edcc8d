import { positionOf, rowsNeededFrom, type Catalogue } from './catalogue';
import { toColumns } from './columns';
import { SNAPSHOT_FORMAT, type Snapshot } from './decodeSnapshot';
import { homeListings } from './homeListings';

/**
 * The catalogue as JSON. `asOf` is when its rows were read, by the clock that stamps `changedAt`.
 * With `top`, only that much of Home is kept: the small part that the first screen loads.
 */
export function encodeSnapshot(
  catalogue: Catalogue,
  asOf: Date,
  top: { now: Date; limit: number } = { now: asOf, limit: Infinity },
): string {
  const { epoch, columns, rows } = catalogue;
  const versionOf = (id: string) =>
    rows.get(id)?.version ?? columns.listings.version[positionOf(columns, id)] ?? 0;
  const from = rowsNeededFrom({ asOf });

  const snapshot: Snapshot = {
    format: SNAPSHOT_FORMAT,
    epoch,
    asOf: asOf.getTime(),
    tombstones: [...rows.values()]
      .filter(({ summary, changedAt }) => !summary && changedAt >= from)
      .map(({ id, version, changedAt }) => ({ id, version, changedAt: changedAt.getTime() })),
    columns: toColumns(
      homeListings(catalogue, top).map((summary) => ({ summary, version: versionOf(summary.id) })),
    ),
  };
  return JSON.stringify(snapshot);
}
