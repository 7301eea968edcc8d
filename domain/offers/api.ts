export type OfferAnswer =
  | { action: 'accept' | 'decline' | 'cancelDeal' }
  | { action: 'counter'; amountIls: number; note: string | null };

export interface OffersCalls {
  /** Idempotent: repeating an answer that has been applied succeeds without effect. */
  answerOffer(input: { offerId: string } & OfferAnswer): void;
}
