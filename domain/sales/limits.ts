import type { RateLimit } from '../limits/quota';
import { DAY, HOUR } from '../time/durations';

export const SALE_LIMITS = {
  undoWindowMs: 24 * HOUR,
  recentlySoldDays: 90,
  /** A final price outside these multiples of the asking price needs a second confirmation. */
  minAskingPriceRatio: 0.7,
  maxAskingPriceRatio: 1.2,
  /** A sale can be held only when its model has at least this many counted sales. */
  minSalesCountToHold: 3,
  /** A sale this many times above the maximum, or below the minimum, is held. */
  outlierFactor: 5,
} as const;

export const MARK_SOLD_RATE_LIMIT: RateLimit = {
  name: 'markSold',
  max: 200,
  windowMs: DAY,
  error: 'sales.errors.tooMany',
};
