import { after, HOUR } from '../time/durations';
import { OFFER_LIMITS } from './limits';
import type { Offer, OfferStatus } from './types';

type OfferTimes = Pick<Offer, 'createdAt' | 'expiresAt'>;

export const getExpiryTime = ({ createdAt, expiresAt }: OfferTimes): Date =>
  expiresAt ?? after(createdAt, OFFER_LIMITS.lifetimeHours * HOUR);

/** The status at `now`, regardless of whether the expiry job has run. */
export const getOfferStatus = (
  offer: OfferTimes & Pick<Offer, 'status'>,
  now: Date,
): OfferStatus =>
  offer.status === 'pending' && now >= getExpiryTime(offer) ? 'expired' : offer.status;

/** Whether `offer` is pending or is an uncancelled deal. Either prevents a new offer. */
export const isOfferOpen = (offer: Offer, now: Date): boolean =>
  ['pending', 'accepted'].includes(getOfferStatus(offer, now));
