import type { Parties, Party } from '../chat/parties';

export type OfferStatus = 'pending' | 'accepted' | 'declined' | 'withdrawn' | 'expired';

/** Transitions that a party requests. */
export type OfferAction = 'accept' | 'counter' | 'decline' | 'withdraw' | 'cancelDeal';

/** Transitions that the server applies in reaction to the clock or to another document. */
type SystemTransition = 'expire' | 'cutPrice' | 'acceptOther' | 'closeListing' | 'block';

export type OfferTransition = OfferAction | SystemTransition;

/** `offers/{conversationId_sequence}`. */
export interface Offer extends Parties {
  id: string;
  conversationId: string;
  /** 1-based index within the conversation. Concurrent offers collide on the resulting id. */
  sequence: number;
  listingId: string;
  madeBy: Party;
  isCounter: boolean;
  amountIls: number;
  /** The stored status. `getOfferStatus` also accounts for the clock. */
  status: OfferStatus;
  /** The transition that produced `status`. Null while pending. */
  transition: OfferTransition | null;
  /** The party that requested `transition`. Null while pending and for system transitions. */
  changedBy: Party | null;
  createdAt: Date;
  /** Null until the server has processed the offer, because a client lacks the server's time. */
  expiresAt: Date | null;
  /** False from each write until the server has updated the conversation and sent the alert. */
  isProcessed: boolean;
}

export type OfferSummary = Pick<
  Offer,
  'sequence' | 'madeBy' | 'amountIls' | 'status' | 'transition' | 'createdAt' | 'expiresAt'
>;
