import type { Block } from '@/domain/blocks/types';
import type { Parties } from '@/domain/chat/parties';
import { processSinceCursor } from '../alerts/processSinceCursor';
import { getConversationsCollection } from '../chat/collections';
import type { Job, Trigger } from '../core/area';
import { paginateQuery, readDocument } from '../core/documents';
import type { Server } from '../core/server';
import { closeDueOffers } from '../offers/closeDueOffers';
import { queryPendingOffers } from '../offers/collections';
import { getBlocksCollection } from './collections';

async function clearUnreadFlags({ db }: Server, { buyerId, sellerId }: Parties) {
  const conversations = getConversationsCollection(db);
  const query = conversations.where('buyerId', '==', buyerId).where('sellerId', '==', sellerId);
  for await (const page of paginateQuery(query))
    for (const { id, unreadFor } of page)
      if (unreadFor?.length) await conversations.doc(id).update({ unreadFor: [] });
}

function withdrawPendingOffers(server: Server, { buyerId, sellerId }: Parties) {
  const query = queryPendingOffers(server.db).where('buyerId', '==', buyerId);
  return closeDueOffers(server, query.where('sellerId', '==', sellerId));
}

/** Withdraws the pending offers and clears the unread flags between the two users of `block`. */
async function processBlock(server: Server, block: Block): Promise<void> {
  for (const parties of [
    { buyerId: block.blockerId, sellerId: block.blockedId },
    { buyerId: block.blockedId, sellerId: block.blockerId },
  ]) {
    await withdrawPendingOffers(server, parties);
    await clearUnreadFlags(server, parties);
  }
}

export const applyBlock: Trigger<Block> = {
  document: 'blocks/{id}',
  when: (_before, after) => after !== null,
  async run(server, { id }) {
    const block = await readDocument(getBlocksCollection(server.db).doc(id));
    if (block) await processBlock(server, block);
  },
};

/** Completes the work of lost or interrupted `applyBlock` events. */
export const retryMissedBlocks: Job = {
  schedule: 'every 15 minutes',
  run: (server) =>
    processSinceCursor(server, getBlocksCollection(server.db), 'createdAt', processBlock),
};
