import type { RateLimit } from '../limits/quota';
import { MINUTE } from '../time/durations';

export const OFFER_LIMITS = { lifetimeHours: 72, noteLength: 300 } as const;

export const OFFER_RATE_LIMIT: RateLimit = {
  name: 'offers',
  max: 10,
  windowMs: MINUTE,
  error: 'offers.errors.rateLimit',
};
