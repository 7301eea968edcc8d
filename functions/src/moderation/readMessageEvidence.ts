import type { Message } from '@/domain/chat/types';
import { EVIDENCE_MESSAGE_COUNT } from '@/domain/moderation/limits';
import type { EvidenceMessage } from '@/domain/moderation/types';
import { getConversationsCollection, getMessagesCollection } from '../chat/collections';
import { readDocument, readDocuments } from '../core/documents';
import type { Server } from '../core/server';
import { getOffersCollection } from '../offers/collections';

async function copyMessage(
  { db }: Server,
  message: Message,
  reporterId: string,
): Promise<EvidenceMessage> {
  const offer = message.offerId
    ? await readDocument(getOffersCollection(db).doc(message.offerId))
    : null;
  return {
    isFromReporter: message.senderId === reporterId,
    text: message.text ?? '',
    offerAmountIls: offer?.amountIls ?? null,
    sentAt: message.sentAt,
  };
}

/** Returns no messages unless `reporterId` and `targetUserId` are the conversation's parties. */
export async function readMessageEvidence(
  server: Server,
  conversationId: string,
  reporterId: string,
  targetUserId: string,
): Promise<EvidenceMessage[]> {
  const conversation = await readDocument(
    getConversationsCollection(server.db).doc(conversationId),
  );
  const partyIds = [conversation?.buyerId, conversation?.sellerId];
  if (!partyIds.includes(reporterId) || !partyIds.includes(targetUserId)) return [];

  const recentMessages = await readDocuments(
    getMessagesCollection(server.db, conversationId)
      .orderBy('sentAt')
      .limitToLast(EVIDENCE_MESSAGE_COUNT),
  );
  return Promise.all(recentMessages.map((message) => copyMessage(server, message, reporterId)));
}
