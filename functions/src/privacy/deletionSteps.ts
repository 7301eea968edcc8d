import { FieldValue } from 'firebase-admin/firestore';
import { getCounterpartId } from '@/domain/chat/parties';
import type { Conversation } from '@/domain/chat/types';
import { getDeletionsCollection } from '../account/collections';
import { getConversationsCollection, getMessagesCollection } from '../chat/collections';
import { readDocument } from '../core/documents';
import { processDocuments, processDocumentsConcurrently } from '../core/processDocuments';
import type { Server } from '../core/server';
import { getDeletedListingsCollection, getListingsCollection } from '../listings/collections';
import { deleteListingData, writeDeletion } from '../listings/deleteListing';
import { readListingWithReview } from '../listings/ownedListing';
import { getOffersCollection } from '../offers/collections';
import { getPromotionsCollection } from '../promotion/collections';
import { deleteQueryResults } from './deleteQueryResults';

/** Defers the cleanups to `cleanUpListings`, so that all listings go off sale first. */
export function deleteListings(server: Server, userId: string): Promise<void> {
  const query = getListingsCollection(server.db).where('sellerId', '==', userId);
  return processDocumentsConcurrently(query, ({ id }) =>
    server.db.runTransaction(async (tx) => {
      const stored = await readListingWithReview(server.db, id, tx);
      if (stored) writeDeletion(server, tx, stored);
    }),
  );
}

export function cleanUpListings(server: Server, userId: string): Promise<void> {
  const query = getDeletedListingsCollection(server.db).where(
    'pendingCleanup.sellerId',
    '==',
    userId,
  );
  return processDocuments(query, ({ id }) => deleteListingData(server, id));
}

async function leaveConversation({ db }: Server, conversation: Conversation, userId: string) {
  const { id, sellerId, listingTitle } = conversation;
  const conversationRef = getConversationsCollection(db).doc(id);
  const counterpartDeletion = await readDocument(
    getDeletionsCollection(db).doc(getCounterpartId(conversation, userId)),
  );
  if (counterpartDeletion) {
    await deleteQueryResults(getMessagesCollection(db, id));
    await deleteQueryResults(getOffersCollection(db).where('conversationId', '==', id));
    // Deleted last, so that an interrupted run finds the conversation again.
    await conversationRef.delete();
  } else if (sellerId === userId && listingTitle !== null) {
    await conversationRef.update({ listingTitle: null });
  }
}

/** Deletes the conversations whose other party is also deleted, and clears the seller's titles. */
export async function leaveConversations(server: Server, userId: string): Promise<void> {
  for (const field of ['buyerId', 'sellerId']) {
    const query = getConversationsCollection(server.db).where(field, '==', userId);
    await processDocumentsConcurrently(query, (conversation) =>
      leaveConversation(server, conversation, userId),
    );
  }
}

export function anonymizePromotions({ db }: Server, userId: string): Promise<void> {
  const promotions = getPromotionsCollection(db);
  return processDocumentsConcurrently(promotions.where('sellerId', '==', userId), ({ id }) =>
    promotions.doc(id).update({ sellerId: FieldValue.delete(), receiptId: FieldValue.delete() }),
  );
}
