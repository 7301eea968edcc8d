import type { RateLimit } from '../limits/quota';
import { DAY, HOUR, MINUTE } from '../time/durations';

/** Maximum time between a sign-in and a deletion request. */
export const MAX_SIGN_IN_AGE_MS = 5 * MINUTE;

/** A deletion is repeated for the lifetime of an ID token, to remove late writes and uploads. */
export const DELETION_RECHECK_PERIOD_MS = HOUR;

export const EXPORT_RATE_LIMIT: RateLimit = {
  name: 'dataExports',
  max: 5,
  windowMs: DAY,
  error: 'privacy.errors.tooManyExports',
};
