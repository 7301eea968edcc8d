import { HOUR } from '../time/durations';

export const ALERT_LIMITS = {
  retentionDays: 60,
  pageSize: 30,
  /** Minimum interval between two alerts of one saved search. */
  searchIntervalMs: HOUR,
  /** Further matches stay queued for the next interval. */
  matchesPerAlert: 200,
} as const;
