import {
  CASE_ACTIONS,
  type CaseAction,
  type LogEntry,
  type ModerationAction,
  type Report,
  REPORT_REASONS,
  type ReportOutcome,
  type ReportTarget,
  type ReversalAction,
} from './types';

/**
 * A system report is resolved only by an action that also ends its hold. Otherwise the held listing
 * or sale would leave the queue while still held.
 */
const RESOLUTIONS: Record<
  CaseAction,
  { reasons: readonly Report['reason'][]; outcome: ReportOutcome }
> = {
  dismiss: { reasons: REPORT_REASONS, outcome: 'dismissed' },
  removeListing: { reasons: [...REPORT_REASONS, 'heldRevision'], outcome: 'actioned' },
  suspendUser: { reasons: REPORT_REASONS, outcome: 'actioned' },
  approveRevision: { reasons: ['heldRevision'], outcome: 'dismissed' },
  rejectRevision: { reasons: ['heldRevision'], outcome: 'actioned' },
  countSale: { reasons: ['heldSale'], outcome: 'dismissed' },
  voidSale: { reasons: [...REPORT_REASONS, 'heldSale'], outcome: 'actioned' },
};

export const selectReportsToResolve = (action: CaseAction, reports: Report[]): Report[] =>
  reports.filter(({ reason }) => RESOLUTIONS[action].reasons.includes(reason));

export const getReportOutcome = (action: CaseAction): ReportOutcome => RESOLUTIONS[action].outcome;

export const canApplyAction = (action: CaseAction, targetType: ReportTarget['type']): boolean =>
  targetType === 'listing' || action === 'dismiss' || action === 'suspendUser';

export const canApplyWithoutReport = (action: CaseAction): boolean =>
  action === 'removeListing' || action === 'suspendUser' || action === 'voidSale';

const PENALTY_ACTIONS: ModerationAction[] = [
  'removeListing',
  'suspendUser',
  'rejectRevision',
  'voidSale',
];

/** The reason for a penalty is shown to the affected user. Other reasons are only logged. */
export const isPenalty = (action: ModerationAction): boolean => PENALTY_ACTIONS.includes(action);

/** Returns null if `entry` cannot be reversed, or already was. */
export function getReversalAction(entry: LogEntry): ReversalAction | null {
  if (!entry.hasChangedTarget || entry.reversedAt) return null;
  if (entry.action === 'removeListing') return 'restoreListing';
  return entry.action === 'suspendUser' ? 'restoreUser' : null;
}

interface CaseState {
  targetType: ReportTarget['type'];
  openReports: Report[];
  isListingSold: boolean;
}

export function getCaseActions({ targetType, openReports, isListingSold }: CaseState) {
  function isAvailable(action: CaseAction): boolean {
    if (action === 'voidSale')
      return isListingSold || openReports.some(({ reason }) => reason === 'heldSale');
    return canApplyWithoutReport(action) || selectReportsToResolve(action, openReports).length > 0;
  }
  return CASE_ACTIONS.filter((action) => canApplyAction(action, targetType) && isAvailable(action));
}
