import type { RateLimit } from '../limits/quota';
import { HOUR } from '../time/durations';
import type { PaidTier } from './types';

export const TIER_DURATION_DAYS: Record<PaidTier, number> = { diamond: 14, gold: 7, silver: 3 };

export const MAX_RECEIPT_ID_LENGTH = 1_000;

/** Each check calls the store's API, whose quota all users share. */
export const RECEIPT_CHECK_RATE_LIMIT: RateLimit = {
  name: 'receiptChecks',
  max: 120,
  windowMs: HOUR,
  error: 'promotion.errors.tooManyChecks',
};
