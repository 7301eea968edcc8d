import type { RateLimit } from '../limits/quota';
import { DAY } from '../time/durations';

export const PROFILE_UPDATE_RATE_LIMIT: RateLimit = {
  name: 'profileUpdates',
  max: 20,
  windowMs: DAY,
  error: 'account.errors.tooManyUpdates',
};
