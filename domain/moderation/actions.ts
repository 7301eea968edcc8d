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

/** True if `action` should have changed its target, but the target needed no change. */
export const hasNoEffect = (entry: Pick<LogEntry, 'action' | 'hasChangedTarget'>): boolean =>
  entry.action !== 'dismiss' && !entry.hasChangedTarget;

interface CaseState {
  targetType: ReportTarget['type'];
  openReports: Report[];
  isListingSold: boolean;
  isListingRemoved: boolean;
  isUserActive: boolean;
}

/** An action is available if it would change the target or resolve a report. */
function isActionAvailable(action: CaseAction, state: CaseState): boolean {
  const reports = selectReportsToResolve(action, state.openReports);
  switch (action) {
    case 'removeListing':
      return !state.isListingRemoved || reports.length > 0;
    case 'suspendUser':
      return state.isUserActive || reports.length > 0;
    case 'voidSale':
      return state.isListingSold || reports.some(({ reason }) => reason === 'heldSale');
    default:
      return reports.length > 0;
  }
}

export const getCaseActions = (state: CaseState): CaseAction[] =>
  CASE_ACTIONS.filter(
    (action) => canApplyAction(action, state.targetType) && isActionAvailable(action, state),
  );
