import { createPairId } from '@/domain/storage/ids';
import { getBlocksCollection } from '@/functions/src/blocks/collections';
import type { Server } from '@/functions/src/core/server';
import { incrementQuota } from './incrementQuota';

export async function addBlock(server: Server, blockerId: string, blockedId: string) {
  const id = createPairId(blockerId, blockedId);
  const block = { id, blockerId, blockedId, createdAt: server.now() };
  await getBlocksCollection(server.db).doc(id).set(block);
  await incrementQuota(server, blockerId, 'blocks', id);
}
