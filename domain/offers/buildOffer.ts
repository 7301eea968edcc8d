import { getPartyId, type Parties } from '../chat/parties';
import type { Message } from '../chat/types';
import { createPairId } from '../storage/ids';
import type { Offer, OfferSummary } from './types';

type OfferFields = Parties &
  Pick<Offer, 'conversationId' | 'listingId' | 'sequence' | 'madeBy' | 'isCounter' | 'amountIls'>;

/** Builds a pending offer. The writer adds `createdAt`. */
export const buildOffer = (fields: OfferFields): Omit<Offer, 'createdAt'> => ({
  id: createPairId(fields.conversationId, String(fields.sequence)),
  conversationId: fields.conversationId,
  sequence: fields.sequence,
  listingId: fields.listingId,
  buyerId: fields.buyerId,
  sellerId: fields.sellerId,
  madeBy: fields.madeBy,
  isCounter: fields.isCounter,
  amountIls: fields.amountIls,
  status: 'pending',
  transition: null,
  changedBy: null,
  expiresAt: null,
  isProcessed: false,
});

/** Builds the message that shows `offer` in its conversation. The writer adds `sentAt`. */
export const buildOfferMessage = (
  offer: Omit<Offer, 'createdAt'>,
  note: string | null,
): Omit<Message, 'sentAt'> => ({
  id: offer.id,
  conversationId: offer.conversationId,
  senderId: getPartyId(offer, offer.madeBy),
  kind: 'offer',
  text: note,
  offerId: offer.id,
  isProcessed: false,
});

export function summarizeOffer(offer: Offer): OfferSummary {
  const { sequence, madeBy, amountIls, status, transition, createdAt, expiresAt } = offer;
  return { sequence, madeBy, amountIls, status, transition, createdAt, expiresAt };
}
