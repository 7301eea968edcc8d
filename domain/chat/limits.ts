import type { RateLimit } from '../limits/quota';
import { MINUTE } from '../time/durations';

export const CHAT_LIMITS = {
  messageLength: 2_000,
  previewLength: 140,
  /** The badge shows "9+" from this count, so more are not read. */
  unreadCount: 10,
  inboxPageSize: 20,
  messagePageSize: 30,
} as const;

export const MESSAGE_RATE_LIMIT: RateLimit = {
  name: 'messages',
  max: 60,
  windowMs: MINUTE,
  error: 'chat.errors.rateLimit',
};
