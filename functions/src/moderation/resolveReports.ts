import type { Transaction } from 'firebase-admin/firestore';
import { EVIDENCE_RETENTION_MS } from '@/domain/moderation/limits';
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

/** Dismisses the system report of a held sale that the seller undoes. */
export async function prepareSaleReportDismissal(
  server: Server,
  tx: Transaction,
  saleId: string,
): Promise<DeferredWrite | null> {
  const openReportsQuery = getOpenReportsQuery(server.db, { type: 'listing', id: saleId });
  const reports = await readDocuments(openReportsQuery.where('reason', '==', 'heldSale'), tx);
  return reports.length > 0 ? () => resolveReports(server, tx, reports, 'dismissed') : null;
}
