import { DAY } from '../time/durations';

export const INDEX_LIMITS = {
  /** An average is shown only for at least this many sales. */
  minSalesCount: 3,
  trendWindowDays: 30,
  chartMonthCount: 12,
  /** The most recent sales of a model that are published as comparables. */
  maxPublicSalesCount: 200,
  /** The maximum size of a Firestore `in` filter. */
  maxSearchResultCount: 30,
} as const;

export const EURO_RATE_LIMITS = {
  minIlsPerEuro: 1,
  maxIlsPerEuro: 20,
  maxAgeMs: 14 * DAY,
} as const;
