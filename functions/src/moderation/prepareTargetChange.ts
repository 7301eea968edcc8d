import type { Transaction } from 'firebase-admin/firestore';
import type { LogEntry, Report } from '@/domain/moderation/types';
import type { DeferredWrite } from '../core/documents';
import type { Server } from '../core/server';
import {
  prepareListingRemoval,
  prepareListingRestore,
  prepareRevisionDecision,
} from '../listings/moderateListing';
import { prepareSaleDecision } from '../sales/moderateSale';
import { prepareSuspensionChange } from './suspension';

function getLatestHeldRevision(reports: Report[]): number {
  const revisions = reports.flatMap(({ evidence }) =>
    evidence?.finding?.kind === 'heldRevision' ? [evidence.finding.revision] : [],
  );
  return Math.max(...revisions);
}

/** Returns the write that applies `action` to its target, or null if the target needs no change. */
export async function prepareTargetChange(
  server: Server,
  tx: Transaction,
  decision: Pick<LogEntry, 'action' | 'reason' | 'targetId' | 'targetUserId'>,
  reports: Report[],
): Promise<DeferredWrite | null> {
  const { action, reason, targetId, targetUserId } = decision;
  switch (action) {
    case 'dismiss':
      return null;
    case 'removeListing':
      return prepareListingRemoval(server, tx, targetId, reason);
    case 'restoreListing':
      return prepareListingRestore(server, tx, targetId);
    case 'suspendUser':
      return targetUserId ? prepareSuspensionChange(server, tx, targetUserId, reason) : null;
    case 'restoreUser':
      return targetUserId ? prepareSuspensionChange(server, tx, targetUserId, null) : null;
    case 'approveRevision':
    case 'rejectRevision':
      return prepareRevisionDecision(server, tx, {
        listingId: targetId,
        revision: getLatestHeldRevision(reports),
        approved: action === 'approveRevision',
        reason,
      });
    case 'countSale':
      return prepareSaleDecision(server, tx, targetId, 'counted');
    case 'voidSale':
      return prepareSaleDecision(server, tx, targetId, 'voided');
  }
}
