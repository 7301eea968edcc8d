import type { OfferSummary } from '../offers/types';
import type { Parties } from './parties';

/** The fields that the buyer writes in the batch of the first message or offer. */
export interface ConversationHeader extends Parties {
  /** `createPairId(listingId, buyerId)`. */
  id: string;
  listingId: string;
  /** Verified against the listing by the rules. Null after the seller's account is deleted. */
  listingTitle: string | null;
}

/**
 * `conversations/{id}`. The server alone writes the optional fields, which are absent until it has
 * processed the first message.
 */
export interface Conversation extends ConversationHeader {
  /** Time of the latest message or answer to an offer. Orders the inbox. */
  lastMessageAt?: Date;
  unreadFor?: string[];
  /** `text` is shortened to `CHAT_LIMITS.previewLength`. */
  lastMessage?: Pick<Message, 'senderId' | 'kind' | 'text' | 'sentAt'>;
  latestOffer?: OfferSummary;
}

/** `conversations/{conversationId}/messages/{id}`. The message of an offer has the offer's id. */
export interface Message {
  id: string;
  conversationId: string;
  senderId: string;
  kind: 'text' | 'offer';
  /** The message text, or the optional note of an offer. */
  text: string | null;
  offerId: string | null;
  sentAt: Date;
  /** False until the server has updated the conversation and claimed the push. */
  isProcessed: boolean;
}

/** A message from a subscription. `isCommitted` is false while it is only a local write. */
export type ObservedMessage = Message & { isCommitted: boolean };
