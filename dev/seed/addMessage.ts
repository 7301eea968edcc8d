import { buildTextMessage, summarizeMessage } from '@/domain/chat/message';
import type { ConversationHeader, Message } from '@/domain/chat/types';
import {
  getConversationsCollection,
  getMessagesCollection,
} from '@/functions/src/chat/collections';
import type { Server } from '@/functions/src/core/server';
import { generateId } from './generateId';

/** Writes an already processed message, which causes no push, as the conversation's last one. */
export async function addMessage(
  server: Server,
  { id: conversationId }: Pick<ConversationHeader, 'id'>,
  senderId: string,
  text: string,
  overrides: Partial<Message> = {},
): Promise<Message> {
  const message = {
    ...buildTextMessage({ id: generateId(), conversationId, senderId, text }),
    sentAt: server.now(),
    isProcessed: true,
    ...overrides,
  };
  await server.db
    .batch()
    .set(getMessagesCollection(server.db, conversationId).doc(message.id), message)
    .update(getConversationsCollection(server.db).doc(conversationId), {
      lastMessage: summarizeMessage(message),
      lastMessageAt: message.sentAt,
    })
    .commit();
  return message;
}
