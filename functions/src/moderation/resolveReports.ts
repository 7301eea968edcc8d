import type { Transaction } from 'firebase-admin/firestore';
import { EVIDENCE_RETENTION_MS } from '@/domain/moderation/limits';
import type { SystemFinding } from '@/domain/moderation/systemReport';
import type { Report, ReportOutcome } from '@/domain/moderation/types';
import { after } from '@/domain/time/durations';
import { type DeferredWrite, readDocuments } from '../core/documents';
import type { Server } from '../core/server';
import { getOpenReportsQuery, getReportsCollection } from './collections';

export function resolveReports(
  { db, now }: Server,
  tx: Transaction,
  reports: Report[],
  status: ReportOutcome,
): void {
  const resolvedAt = now();
  const evidenceExpiresAt = after(resolvedAt, EVIDENCE_RETENTION_MS);
  for (const { id } of reports)
    tx.update(getReportsCollection(db).doc(id), { status, resolvedAt, evidenceExpiresAt });
}

async function prepareSystemReportDismissal(
  server: Server,
  tx: Transaction,
  listingId: string,
  reason: SystemFinding['kind'],
): Promise<DeferredWrite | null> {
  const openReportsQuery = getOpenReportsQuery(server.db, { type: 'listing', id: listingId });
  const reports = await readDocuments(openReportsQuery.where('reason', '==', reason), tx);
  return reports.length > 0 ? () => resolveReports(server, tx, reports, 'dismissed') : null;
}

/** Dismisses the system report of a held sale that the seller undoes. */
export const prepareSaleReportDismissal = (server: Server, tx: Transaction, saleId: string) =>
  prepareSystemReportDismissal(server, tx, saleId, 'heldSale');

/** Dismisses the system report of a held revision that the seller replaces. */
export const prepareRevisionReportDismissal = (
  server: Server,
  tx: Transaction,
  listingId: string,
) => prepareSystemReportDismissal(server, tx, listingId, 'heldRevision');
