import { FieldValue } from 'firebase-admin/firestore';
import { getPartyId } from '@/domain/chat/parties';
import { summarizeOffer } from '@/domain/offers/buildOffer';
import { getExpiryTime } from '@/domain/offers/expiry';
import { getOfferNotification } from '@/domain/offers/notification';
import type { Offer } from '@/domain/offers/types';
import { sendAlert } from '../alerts/sendAlert';
import { hasBlockBetween } from '../blocks/hasBlockBetween';
import { getConversationsCollection } from '../chat/collections';
import type { Job, Trigger } from '../core/area';
import { readDocument } from '../core/documents';
import { processDocuments } from '../core/processDocuments';
import type { Server } from '../core/server';
import { getOffersCollection } from './collections';

/** Sends the alert for the latest change of `offer`. Resolves to the recipient's id, if any. */
async function sendOfferAlert(server: Server, offer: Offer): Promise<string | null> {
  const notification = getOfferNotification(offer);
  if (!notification || (await hasBlockBetween(server.db, offer))) return null;
  const { event, recipient } = notification;
  const { conversationId, listingId, amountIls } = offer;
  const userId = getPartyId(offer, recipient);
  await sendAlert(server, {
    id: `offer_${offer.id}_${event}`,
    userId,
    content: { kind: 'offer', event, conversationId, listingId, amountIls },
  });
  return userId;
}

/** Copies `offer` to its conversation and sets `isProcessed`, unless it has changed again. */
function syncConversation({ db, now }: Server, offer: Offer, alertedUserId: string | null) {
  const offerRef = getOffersCollection(db).doc(offer.id);
  const conversationRef = getConversationsCollection(db).doc(offer.conversationId);
  return db.runTransaction(async (tx) => {
    const current = await readDocument(offerRef, tx);
    if (!current || current.isProcessed || current.transition !== offer.transition) return;
    const conversation = await readDocument(conversationRef, tx);

    tx.update(offerRef, { isProcessed: true, expiresAt: getExpiryTime(offer) });
    if (!conversation) return;
    if (offer.sequence >= (conversation.latestOffer?.sequence ?? 0))
      tx.update(conversationRef, { latestOffer: summarizeOffer(offer) });
    // A new offer is marked unread through its message. An answer has no message.
    if (alertedUserId && offer.transition)
      tx.update(conversationRef, {
        lastMessageAt: now(),
        unreadFor: FieldValue.arrayUnion(alertedUserId),
      });
  });
}

/** Alerts first: `sendAlert` is idempotent, so a failure in between is safe to retry. */
async function processOffer(server: Server, { id }: Pick<Offer, 'id'>): Promise<void> {
  const offer = await readDocument(getOffersCollection(server.db).doc(id));
  if (!offer || offer.isProcessed) return;
  await syncConversation(server, offer, await sendOfferAlert(server, offer));
}

export const processOfferChange: Trigger<Offer> = {
  document: 'offers/{id}',
  when: (_before, after) => after?.isProcessed === false,
  run: processOffer,
};

export const retryUnprocessedOffers: Job = {
  schedule: 'every 5 minutes',
  async run(server) {
    const query = getOffersCollection(server.db).where('isProcessed', '==', false);
    await processDocuments(query, (offer) => processOffer(server, offer));
  },
};
