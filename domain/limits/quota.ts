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

/** Returns `quota` after one more use. Throws `limit.error` when `limit.max` is reached. */
export function spend(quota: Quota | null, limit: RateLimit, now: Date): Quota {
  if (!quota || now >= after(quota.windowStart, limit.windowMs)) {
    return { windowStart: now, count: 1 };
  }
  if (quota.count >= limit.max) throw new AppError(limit.error, { max: limit.max });
  return { windowStart: quota.windowStart, count: quota.count + 1 };
}
