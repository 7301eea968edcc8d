import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '@/domain/errors/AppError';
import { cleanParagraphs } from '@/domain/language/cleanText';
import { listingTitle } from '@/domain/listings/title';
import type { DecisionResult } from '@/domain/moderation/api';
import type { CaseFields, LogEntry, Report } from '@/domain/moderation/types';
import { findDecisionReasonError } from '@/domain/moderation/validation';
import { type DeferredWrite, readDocument } from '../core/documents';
import type { Server } from '../core/server';
import { readListing } from '../listings/readListing';
import { getModerationLogCollection } from './collections';
import { completeDecision } from './completeDecision';
import { prepareTargetChange } from './prepareTargetChange';

export interface PreparedDecision {
  fields: CaseFields & Pick<LogEntry, 'action'>;
  reports: Report[];
  /** Resolves `reports` or marks a log entry as reversed. Null if there is neither. */
  writeResolution: DeferredWrite | null;
}

async function readListingTitle(
  { db }: Server,
  tx: Transaction,
  { action, targetId }: PreparedDecision['fields'],
): Promise<string | null> {
  if (action !== 'removeListing' && action !== 'restoreListing') return null;
  const listing = await readListing(db, targetId, tx);
  return listing && listingTitle(listing);
}

/**
 * Changes the target and logs the decision in one transaction, then runs its side effects.
 * Repeating `request.id` returns the first result.
 */
export async function runDecision(
  server: Server,
  request: Pick<LogEntry, 'id' | 'moderatorId' | 'reason'>,
  prepareDecision: (tx: Transaction) => Promise<PreparedDecision>,
): Promise<DecisionResult> {
  const reasonError = findDecisionReasonError(request.reason);
  if (reasonError) throw reasonError;
  const entryRef = getModerationLogCollection(server.db).doc(request.id);

  const entry = await server.db.runTransaction(async (tx) => {
    const existingEntry = await readDocument(entryRef, tx);
    if (existingEntry) return existingEntry;

    const { fields, reports, writeResolution } = await prepareDecision(tx);
    if (fields.targetUserId === request.moderatorId)
      throw new AppError('moderation.errors.ownCase');
    const decision = { ...request, ...fields, reason: cleanParagraphs(request.reason) };
    const writeTarget = await prepareTargetChange(server, tx, decision, reports);
    if (!writeTarget && !writeResolution) throw new AppError('moderation.errors.nothingToChange');
    const title = await readListingTitle(server, tx, fields);

    const newEntry: LogEntry = {
      ...decision,
      ...(title !== null && { listingTitle: title }),
      reportIds: reports.map(({ id }) => id),
      createdAt: server.now(),
      reversedAt: null,
      hasChangedTarget: writeTarget !== null,
      hasPendingEffects: true,
    };
    writeTarget?.();
    writeResolution?.();
    tx.set(entryRef, newEntry);
    return newEntry;
  });

  if (entry.hasPendingEffects) await completeDecision(server, entry);
  return { hasChangedTarget: entry.hasChangedTarget };
}
