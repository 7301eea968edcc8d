import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { AppError } from '@/domain/errors/AppError';
import { getReversalAction } from '@/domain/moderation/actions';
import type { Callable } from '../core/area';
import { readDocument } from '../core/documents';
import { plainIdSchema } from '../core/schemas';
import type { Server } from '../core/server';
import { getModerationLogCollection } from './collections';
import { type PreparedDecision, runDecision } from './runDecision';
import { freeTextSchema } from './schemas';

async function prepareReversal(
  server: Server,
  tx: Transaction,
  logEntryId: string,
): Promise<PreparedDecision> {
  const entryRef = getModerationLogCollection(server.db).doc(logEntryId);
  const entry = await readDocument(entryRef, tx);
  if (!entry) throw new AppError('common.errors.notFound');
  const action = getReversalAction(entry);
  if (!action) throw new AppError('moderation.errors.nothingToChange');
  const { targetType, targetId, targetUserId } = entry;
  return {
    fields: { action, targetType, targetId, targetUserId },
    reports: [],
    writeResolution: () => tx.update(entryRef, { reversedAt: server.now() }),
  };
}

export const reverseDecision: Callable<'reverseDecision', 'moderator'> = {
  access: 'moderator',
  input: z.object({ id: plainIdSchema, logEntryId: plainIdSchema, reason: freeTextSchema }),
  run: (server, caller, { id, logEntryId, reason }) =>
    runDecision(server, { id, moderatorId: caller.id, reason }, (tx) =>
      prepareReversal(server, tx, logEntryId),
    ),
};
