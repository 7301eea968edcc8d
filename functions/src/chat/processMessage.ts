import { FieldValue } from 'firebase-admin/firestore';
import { getConversationPath } from '@/domain/chat/conversation';
import { summarizeMessage } from '@/domain/chat/message';
import { getCounterpartId } from '@/domain/chat/parties';
import type { Conversation, Message } from '@/domain/chat/types';
import { isolate } from '@/domain/language/bidi';
import { getUsersCollection } from '../account/collections';
import { sendPush } from '../alerts/sendPush';
import { hasBlockBetween } from '../blocks/hasBlockBetween';
import type { Job, Trigger } from '../core/area';
import { readDocument } from '../core/documents';
import { processDocuments } from '../core/processDocuments';
import type { Server } from '../core/server';
import { getConversationsCollection, getMessagesCollection, getMessagesGroup } from './collections';

type MessageKey = Pick<Message, 'conversationId' | 'id'>;

/** Keeps newer stored values, because messages can be processed out of order. */
function buildSummaryUpdate({ lastMessage, lastMessageAt }: Conversation, message: Message) {
  const hasNewerMessage = lastMessage && lastMessage.sentAt > message.sentAt;
  const hasNewerActivity = lastMessageAt && lastMessageAt > message.sentAt;
  return {
    lastMessage: hasNewerMessage ? lastMessage : summarizeMessage(message),
    lastMessageAt: hasNewerActivity ? lastMessageAt : message.sentAt,
  };
}

/** Updates the conversation and sets `isProcessed`. Resolves to null if that was already done. */
function claimMessage({ db }: Server, { conversationId, id }: MessageKey) {
  const messageRef = getMessagesCollection(db, conversationId).doc(id);
  const conversationRef = getConversationsCollection(db).doc(conversationId);
  return db.runTransaction(async (tx) => {
    const message = await readDocument(messageRef, tx);
    if (!message || message.isProcessed) return null;
    const conversation = await readDocument(conversationRef, tx);
    if (!conversation) return null;
    const isBlocked = await hasBlockBetween(db, conversation, tx);

    const recipientId = getCounterpartId(conversation, message.senderId);
    tx.update(messageRef, { isProcessed: true });
    tx.update(conversationRef, {
      ...buildSummaryUpdate(conversation, message),
      unreadFor: isBlocked ? [] : FieldValue.arrayUnion(recipientId),
    });
    return { message, conversation, isBlocked };
  });
}

async function sendMessagePush(server: Server, conversation: Conversation, message: Message) {
  const sender = await readDocument(getUsersCollection(server.db).doc(message.senderId));
  if (!sender) return;
  const titleParts = [sender.displayName, conversation.listingTitle].filter(
    (part) => part !== null,
  );
  await sendPush(server, getCounterpartId(conversation, sender.id), 'messages', () => ({
    title: titleParts.map(isolate).join(' · '),
    body: summarizeMessage(message).text ?? '',
    data: { path: getConversationPath(conversation.id) },
  }));
}

async function processMessage(server: Server, key: MessageKey): Promise<void> {
  const claim = await claimMessage(server, key);
  // The push for an offer message is sent with the offer's alert.
  if (claim && !claim.isBlocked && claim.message.kind === 'text')
    await sendMessagePush(server, claim.conversation, claim.message);
}

export const processNewMessage: Trigger<Message, keyof MessageKey> = {
  document: 'conversations/{conversationId}/messages/{id}',
  when: (_before, after) => after?.isProcessed === false,
  run: processMessage,
};

export const retryUnprocessedMessages: Job = {
  schedule: 'every 5 minutes',
  async run(server) {
    const query = getMessagesGroup(server.db).where('isProcessed', '==', false).orderBy('sentAt');
    await processDocuments(query, (message) => processMessage(server, message));
  },
};
