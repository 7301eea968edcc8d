import type { ConversationHeader } from '@/domain/chat/types';
import { buildOffer, buildOfferMessage, summarizeOffer } from '@/domain/offers/buildOffer';
import { getExpiryTime } from '@/domain/offers/expiry';
import type { Offer } from '@/domain/offers/types';
import { getConversationsCollection } from '@/functions/src/chat/collections';
import { readDocument } from '@/functions/src/core/documents';
import type { Server } from '@/functions/src/core/server';
import { getListingsCollection } from '@/functions/src/listings/collections';
import { writeListing } from '@/functions/src/listings/writeListing';
import { getOffersCollection } from '@/functions/src/offers/collections';
import { addMessage } from './addMessage';

/**
 * Writes an already processed offer, which causes no alert, and its message. By default it is the
 * buyer's and pending. `status: 'accepted'` also sets the listing's `hasDeal`.
 */
export async function addOffer(
  server: Server,
  conversation: ConversationHeader,
  amountIls: number,
  { note = null, ...overrides }: Partial<Offer> & { note?: string | null } = {},
): Promise<Offer> {
  const { db } = server;
  const conversationRef = getConversationsCollection(db).doc(conversation.id);
  const createdAt = overrides.createdAt ?? server.now();

  const offer = await db.runTransaction(async (tx) => {
    const previousOffer = (await readDocument(conversationRef, tx))?.latestOffer;
    const listing = await readDocument(getListingsCollection(db).doc(conversation.listingId), tx);
    const newOffer: Offer = {
      ...buildOffer({
        ...conversation,
        conversationId: conversation.id,
        sequence: (previousOffer?.sequence ?? 0) + 1,
        madeBy: 'buyer',
        isCounter: false,
        amountIls,
      }),
      createdAt,
      expiresAt: getExpiryTime({ createdAt, expiresAt: null }),
      isProcessed: true,
      ...overrides,
    };
    tx.set(getOffersCollection(db).doc(newOffer.id), newOffer);
    tx.update(conversationRef, { latestOffer: summarizeOffer(newOffer) });
    if (listing && newOffer.status === 'accepted')
      writeListing(server, tx, listing, { ...listing, hasDeal: true });
    return newOffer;
  });

  const message = { ...buildOfferMessage(offer, note), sentAt: createdAt, isProcessed: true };
  await addMessage(server, conversation, message.senderId, '', message);
  return offer;
}
