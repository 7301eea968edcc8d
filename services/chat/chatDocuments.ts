import {
  and,
  collection,
  doc,
  type Firestore,
  limit,
  or,
  orderBy,
  query,
  serverTimestamp,
  where,
  type WriteBatch,
} from 'firebase/firestore';
import type { InboxFilter } from '@/domain/chat/inbox';
import { CHAT_LIMITS } from '@/domain/chat/limits';
import type { Conversation, Message } from '@/domain/chat/types';

export const getConversationRef = (db: Firestore, id: string) => doc(db, 'conversations', id);

export const getMessageRef = (db: Firestore, conversationId: string, id: string) =>
  doc(db, 'conversations', conversationId, 'messages', id);

export function queryInbox(db: Firestore, userId: string, filter: InboxFilter, maxCount: number) {
  const isBuyer = where('buyerId', '==', userId);
  const isSeller = where('sellerId', '==', userId);
  const conditions = {
    all: or(isBuyer, isSeller),
    buying: and(isBuyer),
    selling: and(isSeller),
    offers: and(or(isBuyer, isSeller), where('latestOffer.status', '==', 'pending')),
  };
  return query(
    collection(db, 'conversations'),
    conditions[filter],
    orderBy('lastMessageAt', 'desc'),
    limit(maxCount),
  );
}

export const queryUnreadConversations = (db: Firestore, userId: string) =>
  query(
    collection(db, 'conversations'),
    where('unreadFor', 'array-contains', userId),
    limit(CHAT_LIMITS.unreadCount),
  );

/** Newest first. */
export const queryMessages = (db: Firestore, conversationId: string, maxCount: number) =>
  query(
    collection(db, 'conversations', conversationId, 'messages'),
    orderBy('sentAt', 'desc'),
    limit(maxCount),
  );

/**
 * Adds `message` to `batch`. Until `conversation` has a `lastMessageAt`, the buyer also merges its
 * header, which creates the document if it is missing and otherwise changes nothing.
 */
export function addMessageWrites(
  db: Firestore,
  batch: WriteBatch,
  conversation: Conversation,
  { id, ...message }: Omit<Message, 'sentAt'>,
): void {
  const { listingId, buyerId, sellerId, listingTitle, lastMessageAt } = conversation;
  if (message.senderId === buyerId && !lastMessageAt) {
    const header = { listingId, buyerId, sellerId, listingTitle };
    batch.set(getConversationRef(db, conversation.id), header, { merge: true });
  }
  batch.set(getMessageRef(db, conversation.id, id), { ...message, sentAt: serverTimestamp() });
}
