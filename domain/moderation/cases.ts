import { createPairId, isDocumentId } from '../storage/ids';
import { URGENT_THRESHOLD_MS } from './limits';
import { type CaseFields, type Report, type ReportTarget, TARGET_TYPES } from './types';

export const getCaseTarget = ({ targetType, targetId }: CaseFields): ReportTarget => ({
  type: targetType,
  id: targetId,
});

/** A case is all reports about one target. Its id appears only in URLs. */
export const getCaseId = (target: ReportTarget): string => createPairId(target.type, target.id);

export function parseCaseId(caseId: string): ReportTarget | null {
  const type = TARGET_TYPES.find((candidate) => caseId.startsWith(`${candidate}_`));
  if (!type) return null;
  const id = caseId.slice(`${type}_`.length);
  return isDocumentId(id) ? { type, id } : null;
}

export interface QueueCase {
  id: string;
  oldestReport: Report;
  reports: Report[];
}

/** Groups `reports`, which must be sorted oldest first, by target. */
export function groupReportsByCase(reports: Report[]): QueueCase[] {
  const casesById = new Map<string, QueueCase>();
  for (const report of reports) {
    const id = getCaseId(getCaseTarget(report));
    const queueCase = casesById.get(id);
    if (queueCase) queueCase.reports.push(report);
    else casesById.set(id, { id, oldestReport: report, reports: [report] });
  }
  return [...casesById.values()];
}

type Urgency = 'normal' | 'urgent' | 'overdue';

export function getUrgency(dueAt: Date, now: Date): Urgency {
  const remainingMs = dueAt.getTime() - now.getTime();
  if (remainingMs <= 0) return 'overdue';
  return remainingMs < URGENT_THRESHOLD_MS ? 'urgent' : 'normal';
}
