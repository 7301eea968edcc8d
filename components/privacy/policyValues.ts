import { ALERT_LIMITS } from '@/domain/alerts/limits';
import {
  EVIDENCE_MESSAGE_COUNT,
  EVIDENCE_RETENTION_MS,
  REVIEW_WINDOW_MS,
} from '@/domain/moderation/limits';
import { OFFER_LIMITS } from '@/domain/offers/limits';
import { DAY, HOUR } from '@/domain/time/durations';

/** Interpolated into the legal texts, so that they state the limits that the server enforces. */
export const POLICY_VALUES = {
  alertDays: ALERT_LIMITS.retentionDays,
  evidenceDays: EVIDENCE_RETENTION_MS / DAY,
  evidenceMessageCount: EVIDENCE_MESSAGE_COUNT,
  offerHours: OFFER_LIMITS.lifetimeHours,
  reviewHours: REVIEW_WINDOW_MS / HOUR,
};
