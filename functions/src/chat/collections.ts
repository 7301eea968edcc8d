import type { Firestore } from 'firebase-admin/firestore';
import type { Conversation, Message } from '@/domain/chat/types';
import { getCollection, getCollectionGroup } from '../core/documents';

export const getConversationsCollection = (db: Firestore) =>
  getCollection<Conversation>(db, 'conversations');

export const getMessagesCollection = (db: Firestore, conversationId: string) =>
  getCollection<Message>(db, `conversations/${conversationId}/messages`);

export const getMessagesGroup = (db: Firestore) => getCollectionGroup<Message>(db, 'messages');
