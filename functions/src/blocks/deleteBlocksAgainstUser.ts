import { FieldValue } from 'firebase-admin/firestore';
import type { Block } from '@/domain/blocks/types';
import { paginateQuery } from '../core/documents';
import { getQuotaRef } from '../core/quota';
import type { Server } from '../core/server';
import { getBlocksCollection } from './collections';

function deleteBlock({ db }: Server, { id, blockerId }: Block): Promise<void> {
  return db.runTransaction(async (tx) => {
    const block = await tx.get(getBlocksCollection(db).doc(id));
    const quota = await tx.get(getQuotaRef(db, blockerId, 'blocks'));
    if (!block.exists) return;
    tx.delete(block.ref);
    if (quota.exists)
      tx.update(quota.ref, { count: FieldValue.increment(-1), usedFor: FieldValue.delete() });
  });
}

/** Deletes the blocks whose `blockedId` is `userId`, and decrements each blocker's quota. */
export async function deleteBlocksAgainstUser(server: Server, userId: string): Promise<void> {
  const query = getBlocksCollection(server.db).where('blockedId', '==', userId);
  for await (const blocks of paginateQuery(query))
    await Promise.all(blocks.map((block) => deleteBlock(server, block)));
}
