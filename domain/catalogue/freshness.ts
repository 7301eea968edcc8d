import { DAY } from '../time/durations';
import type { Catalogue } from './catalogue';

/** An older cached snapshot is replaced. Must be well below `TOMBSTONE_TTL_MS`. */
const MAX_CACHE_AGE_MS = DAY;
export const TOMBSTONE_TTL_MS = 7 * DAY;

type SnapshotVersion = Pick<Catalogue, 'epoch' | 'asOf'>;

/** Returns false if the database was reset or restored after `cached` was taken. */
export const sharesHistory = (cached: SnapshotVersion, current: SnapshotVersion): boolean =>
  cached.epoch === current.epoch && cached.asOf <= current.asOf;

/** Returns whether merging newer rows is enough to update `cached`. */
export const canUpdateIncrementally = (
  cached: SnapshotVersion,
  current: SnapshotVersion,
): boolean =>
  sharesHistory(cached, current) &&
  current.asOf.getTime() - cached.asOf.getTime() <= MAX_CACHE_AGE_MS;
