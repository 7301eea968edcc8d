import { buildConversationHeader } from '@/domain/chat/conversation';
import type { Conversation } from '@/domain/chat/types';
import type { Listing } from '@/domain/listings/types';
import { getConversationsCollection } from '@/functions/src/chat/collections';
import type { Server } from '@/functions/src/core/server';

/** Writes a conversation without messages between `buyerId` and the seller of `listing`. */
export async function addConversation(
  server: Server,
  listing: Listing,
  buyerId: string,
  overrides: Partial<Conversation> = {},
): Promise<Conversation> {
  const conversation = {
    ...buildConversationHeader(listing, buyerId),
    lastMessageAt: server.now(),
    unreadFor: [],
    ...overrides,
  };
  await getConversationsCollection(server.db).doc(conversation.id).set(conversation);
  return conversation;
}
