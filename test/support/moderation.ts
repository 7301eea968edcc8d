import type { Caller } from '@/dev/seed/callAsUser';
import { generateId } from '@/dev/seed/generateId';
import type { CallInput } from '@/domain/api/calls';
import { getCaseTarget } from '@/domain/moderation/cases';
import type { CaseAction, Report, ReportTarget } from '@/domain/moderation/types';
import type { TestBackend } from './TestBackend';

export const DECISION_REASON = 'The dial is counterfeit.';

export const toListingTarget = ({ id }: { id: string }): ReportTarget => ({ type: 'listing', id });
export const toUserTarget = ({ id }: { id: string }): ReportTarget => ({ type: 'user', id });

export async function readReport(backend: TestBackend, { id }: { id: string }): Promise<Report> {
  const report = await backend.readDocument<Report>(`reports/${id}`);
  if (!report) throw new Error(`reports/${id} does not exist.`);
  return report;
}

export async function fileReport(
  backend: TestBackend,
  reporter: Caller | null,
  target: ReportTarget,
  overrides: Partial<CallInput<'fileReport'>> = {},
): Promise<Report> {
  const input = {
    id: generateId(),
    target,
    reason: 'fake' as const,
    text: '',
    conversationId: null,
    ...overrides,
  };
  await backend.callFunction(reporter, 'fileReport', input);
  return readReport(backend, input);
}

/** Applies `action` to `target` and returns the id of the log entry. */
export async function decideCase(
  backend: TestBackend,
  moderator: Caller | null,
  action: CaseAction,
  target: ReportTarget,
  overrides: Partial<CallInput<'decideCase'>> = {},
): Promise<string> {
  const input = {
    id: generateId(),
    target,
    action,
    reason: DECISION_REASON,
    reportIds: [],
    ...overrides,
  };
  await backend.callFunction(moderator, 'decideCase', input);
  return input.id;
}

export const decideReport = (
  backend: TestBackend,
  moderator: Caller | null,
  action: CaseAction,
  report: Report,
) => decideCase(backend, moderator, action, getCaseTarget(report), { reportIds: [report.id] });

export const reverseDecision = (backend: TestBackend, moderator: Caller, logEntryId: string) =>
  backend.callFunction(moderator, 'reverseDecision', {
    id: generateId(),
    logEntryId,
    reason: 'The appeal was accepted.',
  });
