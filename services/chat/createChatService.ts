import type { InboxFilter } from '@/domain/chat/inbox';
import type { Conversation, Message, ObservedMessage } from '@/domain/chat/types';
import type { Observer } from '@/types/Observer';
import type { Backend } from '../firebase/connectBackend';
import { toDocument, watchDocumentIfReadable, watchQuery } from '../firebase/documents';
import { waitForWrite } from '../firebase/waitForWrite';
import { readListing } from '../listings/listingDocuments';
import {
  getConversationRef,
  queryInbox,
  queryMessages,
  queryUnreadConversations,
} from './chatDocuments';
import { createMessageQueue, type NewMessage } from './sendMessage';

export function createChatService({ db, callFunction }: Backend) {
  const enqueueMessage = createMessageQueue(db);
  return {
    watchInbox: (
      userId: string,
      filter: InboxFilter,
      maxCount: number,
      observer: Observer<Conversation[]>,
    ) => watchQuery(queryInbox(db, userId, filter, maxCount), observer),

    watchUnreadConversations: (userId: string, observer: Observer<Conversation[]>) =>
      watchQuery(queryUnreadConversations(db, userId), observer),

    /** Emits null if the conversation is missing or belongs to other users. */
    watchConversation: (id: string, observer: Observer<Conversation | null>) =>
      watchDocumentIfReadable(getConversationRef(db, id), observer),

    watchMessages: (
      conversationId: string,
      maxCount: number,
      observer: Observer<ObservedMessage[]>,
    ) =>
      watchQuery(queryMessages(db, conversationId, maxCount), observer, (snapshot) => ({
        ...toDocument<Message>(snapshot),
        isCommitted: !snapshot.metadata.hasPendingWrites,
      })),

    readListing: (id: string) => readListing(db, id),

    sendMessage: (message: NewMessage) => waitForWrite(enqueueMessage(message)),

    markConversationRead: (conversationId: string) =>
      callFunction('markConversationRead', { conversationId }),
  };
}
