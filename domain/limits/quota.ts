import type { ErrorCode } from '@/locales/types';
import { AppError } from '../errors/AppError';
import { after } from '../time/durations';

export interface RateLimit {
  /** Document id under `users/{id}/quotas`. */
  name: string;
  max: number;
  windowMs: number;
  /** Thrown with `{ max }` as its values. */
  error: ErrorCode;
}

export interface Quota {
  windowStart: Date;
  count: number;
}

/** Returns `quota` after `useCount` more uses. Throws `limit.error` above `limit.max`. */
export function spend(quota: Quota | null, limit: RateLimit, now: Date, useCount = 1): Quota {
  const isInWindow = quota !== null && now < after(quota.windowStart, limit.windowMs);
  const { windowStart, count } = isInWindow ? quota : { windowStart: now, count: 0 };
  if (count + useCount > limit.max) throw new AppError(limit.error, { max: limit.max });
  return { windowStart, count: count + useCount };
}
