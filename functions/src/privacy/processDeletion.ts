import pMap from 'p-map';
import { getUserDirectory } from '@/domain/media/paths';
import { DELETION_RECHECK_PERIOD_MS } from '@/domain/privacy/limits';
import { after } from '@/domain/time/durations';
import { type Deletion, getDeletionsCollection } from '../account/collections';
import type { Job, Trigger } from '../core/area';
import { readDocument } from '../core/documents';
import { processDocuments } from '../core/processDocuments';
import type { Server } from '../core/server';
import { DATA_INVENTORY, type InventoryEntry } from './dataInventory';
import { deleteQueryResults } from './deleteQueryResults';

const FILE_CONCURRENCY = 25;

async function deleteAuthUser({ auth }: Server, userId: string): Promise<void> {
  await auth.deleteUser(userId).catch((error) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
}

async function deleteUserFiles({ media }: Server, userId: string): Promise<void> {
  if (!media) return;
  const files = await media.list(getUserDirectory(userId));
  await pMap(files, ({ path }) => media.remove(path), { concurrency: FILE_CONCURRENCY });
}

async function processEntry(server: Server, userId: string, entry: InventoryEntry): Promise<void> {
  if (entry.runDeletionStep) {
    await entry.runDeletionStep(server, userId);
  } else if (entry.onDeletion === 'delete' && entry.select) {
    for (const query of await entry.select(server.db, entry.collection, userId))
      await deleteQueryResults(query);
  }
}

/**
 * Each step queries for what remains, so a repeated run resumes an interrupted one. Only a run that
 * starts after `DELETION_RECHECK_PERIOD_MS` sets `finishedAt`.
 */
async function processDeletion(server: Server, userId: string): Promise<void> {
  const deletionRef = getDeletionsCollection(server.db).doc(userId);
  const deletion = await readDocument(deletionRef);
  if (!deletion || deletion.finishedAt) return;
  const isFinalRun = server.now() >= after(deletion.requestedAt, DELETION_RECHECK_PERIOD_MS);

  await deleteAuthUser(server, userId);
  for (const entry of DATA_INVENTORY) await processEntry(server, userId, entry);
  await deleteUserFiles(server, userId);
  if (isFinalRun) await deletionRef.update({ finishedAt: server.now() });
}

export const startAccountDeletion: Trigger<Deletion> = {
  document: 'deletions/{id}',
  when: (before) => before === null,
  run: (server, { id }) => processDeletion(server, id),
};

export const finishAccountDeletions: Job = {
  schedule: 'every 15 minutes',
  run(server) {
    const query = getDeletionsCollection(server.db).where('finishedAt', '==', null);
    return processDocuments(query, ({ id }) => processDeletion(server, id));
  },
};
