import type { Firestore } from 'firebase/firestore';
import { MESSAGE_RATE_LIMIT } from '@/domain/chat/limits';
import { buildTextMessage } from '@/domain/chat/message';
import type { Conversation } from '@/domain/chat/types';
import { AppError, hasErrorCode } from '@/domain/errors/AppError';
import { isOnSale } from '@/domain/listings/visibility';
import { createPairId } from '@/domain/storage/ids';
import { readDocument } from '../firebase/documents';
import { commitRateLimitedBatch, readRateLimitError } from '../firebase/quota';
import { readListing } from '../listings/listingDocuments';
import { addMessageWrites, getConversationRef, getMessageRef } from './chatDocuments';
import { readContactError } from './readContactError';

export interface NewMessage {
  /** Client-generated. Sending the same id again has no effect. */
  id: string;
  conversation: Conversation;
  senderId: string;
  text: string;
}

/** The rules deny a first message when the listing is no longer on sale. */
async function readFirstMessageError(db: Firestore, { id, listingId }: Conversation) {
  if (await readDocument(getConversationRef(db, id))) return null;
  const listing = await readListing(db, listingId);
  return listing && isOnSale(listing) ? null : new AppError('chat.errors.listingUnavailable');
}

/** Writes a text message. Reads only after a denial, to reject with the specific cause. */
export async function sendMessage(
  db: Firestore,
  { id, conversation, senderId, text }: NewMessage,
): Promise<void> {
  const message = buildTextMessage({ id, conversationId: conversation.id, senderId, text });
  try {
    await commitRateLimitedBatch(db, {
      userId: senderId,
      limit: MESSAGE_RATE_LIMIT,
      usedFor: createPairId(conversation.id, id),
      addWrites: (batch) => addMessageWrites(db, batch, conversation, message),
    });
  } catch (error) {
    if (!hasErrorCode(error, 'common.errors.forbidden')) throw error;
    const isAlreadySent = (await readDocument(getMessageRef(db, conversation.id, id))) !== null;
    if (isAlreadySent) return;
    throw (
      (await readContactError(db, conversation, senderId)) ??
      (await readFirstMessageError(db, conversation)) ??
      (await readRateLimitError(db, senderId, MESSAGE_RATE_LIMIT)) ??
      error
    );
  }
}

/**
 * Returns a `sendMessage` that writes one message at a time, so that retries cannot reorder. Each
 * sender has a separate queue, because Firestore suspends a user's pending writes at sign-out.
 */
export function createMessageQueue(db: Firestore) {
  const lastWriteBySenderId = new Map<string, Promise<void>>();
  return function enqueueMessage(message: NewMessage): Promise<void> {
    const previousWrite = lastWriteBySenderId.get(message.senderId) ?? Promise.resolve();
    const write = previousWrite.catch(() => undefined).then(() => sendMessage(db, message));
    lastWriteBySenderId.set(message.senderId, write);
    return write;
  };
}
