import type { AlertContent } from '@/domain/alerts/types';
import type { LogEntry } from '@/domain/moderation/types';
import { sendAlert } from '../alerts/sendAlert';
import { sendPush } from '../alerts/sendPush';
import type { Job } from '../core/area';
import { readDocument } from '../core/documents';
import { processDocuments } from '../core/processDocuments';
import type { Server } from '../core/server';
import { getModerationLogCollection, getReportsCollection } from './collections';
import { syncSuspension } from './suspension';

function buildTargetAlert({ action, targetId: listingId, reason }: LogEntry): AlertContent | null {
  switch (action) {
    case 'removeListing':
      return { kind: 'listingRemoved', listingId, reason };
    case 'restoreListing':
      return { kind: 'listingRestored', listingId };
    case 'countSale':
      return { kind: 'saleReviewed', listingId, outcome: 'counted', reason: null };
    case 'voidSale':
      return { kind: 'saleReviewed', listingId, outcome: 'voided', reason };
    case 'restoreUser':
      return { kind: 'accountRestored' };
    // The listings area sends the alert for every revision verdict.
    case 'approveRevision':
    case 'rejectRevision':
    case 'suspendUser':
    case 'dismiss':
      return null;
  }
}

async function applyEffectsToUser(server: Server, entry: LogEntry, userId: string): Promise<void> {
  if (entry.action === 'suspendUser' || entry.action === 'restoreUser')
    await syncSuspension(server, userId);
  const content = buildTargetAlert(entry);
  if (content) await sendAlert(server, { id: `decision_${entry.id}`, userId, content });
}

async function alertReporter(server: Server, reportId: string): Promise<void> {
  const report = await readDocument(getReportsCollection(server.db).doc(reportId));
  if (!report?.reporterId || report.status === 'open') return;
  await sendAlert(server, {
    id: `reportReviewed_${reportId}`,
    userId: report.reporterId,
    content: { kind: 'reportReviewed', outcome: report.status },
  });
}

/** A suspended user cannot open in-app alerts, so the reason is sent as a push only. */
const sendSuspensionPush = (server: Server, userId: string, reason: string) =>
  sendPush(server, userId, null, (t) => ({
    title: t('common.errors.suspended'),
    body: reason,
    data: { path: '/' },
  }));

/** Returns true for exactly one of any concurrent callers. */
function clearPendingEffects({ db }: Server, entryId: string): Promise<boolean> {
  const entryRef = getModerationLogCollection(db).doc(entryId);
  return db.runTransaction(async (tx) => {
    const entry = await readDocument(entryRef, tx);
    if (!entry?.hasPendingEffects) return false;
    tx.update(entryRef, { hasPendingEffects: false });
    return true;
  });
}

/** Runs the side effects of `entry` that cannot be part of its transaction. Idempotent. */
export async function completeDecision(server: Server, entry: LogEntry): Promise<void> {
  const affectedUserId = entry.hasChangedTarget ? entry.targetUserId : null;
  if (affectedUserId) await applyEffectsToUser(server, entry, affectedUserId);
  await Promise.all(entry.reportIds.map((reportId) => alertReporter(server, reportId)));

  const isFirstCompletion = await clearPendingEffects(server, entry.id);
  const isActiveSuspension = entry.action === 'suspendUser' && !entry.reversedAt;
  if (affectedUserId && isFirstCompletion && isActiveSuspension)
    await sendSuspensionPush(server, affectedUserId, entry.reason);
}

export const retryDecisionEffects: Job = {
  schedule: 'every 5 minutes',
  async run(server) {
    const query = getModerationLogCollection(server.db).where('hasPendingEffects', '==', true);
    await processDocuments(query, (entry) => completeDecision(server, entry));
  },
};
