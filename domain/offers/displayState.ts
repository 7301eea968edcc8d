import type { Party } from '../chat/parties';
import { getOfferStatus } from './expiry';
import type { OfferStatus, OfferSummary } from './types';

export type OfferDisplayState = OfferStatus | 'awaitingUser' | 'countered' | 'cancelled';

/** Refines the status of `offer` for display to `party`. */
export function getDisplayState(offer: OfferSummary, party: Party, now: Date): OfferDisplayState {
  if (offer.transition === 'counter') return 'countered';
  if (offer.transition === 'cancelDeal') return 'cancelled';
  const status = getOfferStatus(offer, now);
  return status === 'pending' && offer.madeBy !== party ? 'awaitingUser' : status;
}
