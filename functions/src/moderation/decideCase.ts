import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { CallInput } from '@/domain/api/calls';
import { AppError } from '@/domain/errors/AppError';
import {
  canApplyAction,
  canApplyWithoutReport,
  getReportOutcome,
  selectReportsToResolve,
} from '@/domain/moderation/actions';
import { MAX_CASE_REPORT_COUNT } from '@/domain/moderation/limits';
import { CASE_ACTIONS, type Report, type ReportTarget } from '@/domain/moderation/types';
import type { Callable } from '../core/area';
import { readDocument } from '../core/documents';
import { documentIdSchema, plainIdSchema } from '../core/schemas';
import type { Server } from '../core/server';
import { readListing } from '../listings/readListing';
import { getSalesCollection } from '../sales/collections';
import { getReportsCollection } from './collections';
import { resolveReports } from './resolveReports';
import { type PreparedDecision, runDecision } from './runDecision';
import { freeTextSchema, targetSchema } from './schemas';

/** Throws unless each of `reportIds` is an open report about `target`. */
async function readOpenReports(
  { db }: Server,
  tx: Transaction,
  target: ReportTarget,
  reportIds: string[],
): Promise<Report[]> {
  const reports = await Promise.all(
    reportIds.map((id) => readDocument(getReportsCollection(db).doc(id), tx)),
  );
  return reports.map((report) => {
    if (report?.targetType !== target.type || report.targetId !== target.id)
      throw new AppError('common.errors.notFound');
    if (report.status !== 'open') throw new AppError('moderation.errors.alreadyDecided');
    return report;
  });
}

async function readTargetUserId({ db }: Server, tx: Transaction, target: ReportTarget) {
  if (target.type === 'user') return target.id;
  const listing = await readListing(db, target.id, tx);
  if (listing) return listing.sellerId;
  // A sale outlives its listing, and can still be voided.
  const sale = await readDocument(getSalesCollection(db).doc(target.id), tx);
  if (!sale) throw new AppError('common.errors.notFound');
  return sale.sellerId;
}

async function prepareCaseDecision(
  server: Server,
  tx: Transaction,
  { target, action, reportIds }: CallInput<'decideCase'>,
): Promise<PreparedDecision> {
  const openReports = await readOpenReports(server, tx, target, reportIds);
  const reports = selectReportsToResolve(action, openReports);
  const hasReports = reports.length > 0;
  if (!hasReports && !canApplyWithoutReport(action))
    throw new AppError('moderation.errors.nothingToChange');
  // A report still identifies the seller after the listing has been deleted.
  const targetUserId = openReports[0]?.targetUserId ?? (await readTargetUserId(server, tx, target));

  return {
    fields: { action, targetType: target.type, targetId: target.id, targetUserId },
    reports,
    writeResolution: hasReports
      ? () => resolveReports(server, tx, reports, getReportOutcome(action))
      : null,
  };
}

export const decideCase: Callable<'decideCase', 'moderator'> = {
  access: 'moderator',
  input: z
    .object({
      id: plainIdSchema,
      target: targetSchema,
      action: z.enum(CASE_ACTIONS),
      reason: freeTextSchema,
      reportIds: z.array(documentIdSchema).max(MAX_CASE_REPORT_COUNT),
    })
    .refine(({ action, target }) => canApplyAction(action, target.type), { path: ['action'] }),
  run: (server, caller, input) =>
    runDecision(server, { id: input.id, moderatorId: caller.id, reason: input.reason }, (tx) =>
      prepareCaseDecision(server, tx, input),
    ),
};
