import type { RateLimit } from '../limits/quota';
import { DAY, HOUR } from '../time/durations';

export const MAX_REPORT_TEXT_LENGTH = 500;
export const MAX_DECISION_REASON_LENGTH = 300;

export const REVIEW_WINDOW_MS = 24 * HOUR;
/** A report with less time left than this is highlighted, and moderators are alerted. */
export const URGENT_THRESHOLD_MS = 4 * HOUR;
export const EVIDENCE_RETENTION_MS = 90 * DAY;

export const EVIDENCE_MESSAGE_COUNT = 30;
/** The number of open reports that a case shows and one decision resolves. */
export const MAX_CASE_REPORT_COUNT = 50;

export const REPORT_RATE_LIMIT: RateLimit = {
  name: 'reports',
  max: 20,
  windowMs: DAY,
  error: 'moderation.errors.tooManyReports',
};
