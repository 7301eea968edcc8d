import type { ErrorCode } from '@/locales/types';
import { Refusal } from '../errors/Refusal';
import { after } from '../time/durations';

export interface RateLimit {
  /** The id of its document under `users/{id}/quotas`. */
  name: string;
  max: number;
  windowMs: number;
  /** Its message is given `max`. */
  error: ErrorCode;
}

export interface Quota {
  windowStart: Date;
  count: number;
}

/** The quota after one more use. Throws the limit's refusal when none is left. */
export function spend(quota: Quota | null, limit: RateLimit, now: Date): Quota {
  if (!quota || now >= after(quota.windowStart, limit.windowMs)) {
    return { windowStart: now, count: 1 };
  }
  if (quota.count >= limit.max) throw new Refusal(limit.error, { max: limit.max });
  return { windowStart: quota.windowStart, count: quota.count + 1 };
}
