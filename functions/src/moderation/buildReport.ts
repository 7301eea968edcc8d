import { REVIEW_WINDOW_MS } from '@/domain/moderation/limits';
import type { CaseFields, Evidence, Report } from '@/domain/moderation/types';
import { after } from '@/domain/time/durations';

type ReportFields = CaseFields &
  Pick<Report, 'id' | 'targetUserId' | 'reporterId' | 'reason'> & { evidence: Evidence };

export const buildReport = (fields: ReportFields, now: Date): Report => ({
  ...fields,
  status: 'open',
  createdAt: now,
  dueAt: after(now, REVIEW_WINDOW_MS),
  resolvedAt: null,
  evidenceExpiresAt: null,
  hasUncopiedPhotos: fields.evidence.listing !== null,
  isDueAlertSent: false,
});
