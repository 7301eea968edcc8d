import type { Party } from '../chat/parties';
import type { Listing } from '../listings/types';
import { isOnSale } from '../listings/visibility';
import { getOfferStatus } from './expiry';
import type { Offer, OfferAction, OfferStatus, OfferSummary, OfferTransition } from './types';

type Actor = 'author' | 'recipient' | 'system';

const OFFER_LIFECYCLE: Record<
  OfferTransition,
  { from: OfferStatus; actors: Actor[]; to: OfferStatus }
> = {
  accept: { from: 'pending', actors: ['recipient'], to: 'accepted' },
  counter: { from: 'pending', actors: ['recipient'], to: 'declined' },
  decline: { from: 'pending', actors: ['recipient'], to: 'declined' },
  withdraw: { from: 'pending', actors: ['author'], to: 'withdrawn' },
  cancelDeal: { from: 'accepted', actors: ['author', 'recipient'], to: 'withdrawn' },
  acceptOther: { from: 'pending', actors: ['system'], to: 'declined' },
  closeListing: { from: 'pending', actors: ['system'], to: 'declined' },
  block: { from: 'pending', actors: ['system'], to: 'withdrawn' },
  cutPrice: { from: 'pending', actors: ['system'], to: 'expired' },
  expire: { from: 'pending', actors: ['system'], to: 'expired' },
};

const OFFER_ACTIONS: OfferAction[] = ['accept', 'counter', 'decline', 'withdraw', 'cancelDeal'];

export function getAllowedActions(offer: OfferSummary, party: Party, now: Date): OfferAction[] {
  const actor = offer.madeBy === party ? 'author' : 'recipient';
  const status = getOfferStatus(offer, now);
  return OFFER_ACTIONS.filter((action) => {
    const { from, actors } = OFFER_LIFECYCLE[action];
    return from === status && actors.includes(actor);
  });
}

/**
 * Omits the allowed actions that would fail. A null `listing` may only be paused, so the server
 * decides whether the offer can still be accepted.
 */
export function getAvailableActions(
  offer: OfferSummary,
  party: Party,
  { listing, canContact }: { listing: Listing | null; canContact: boolean },
  now: Date,
): OfferAction[] {
  if (listing?.status === 'sold') return [];
  return getAllowedActions(offer, party, now).filter((action) => {
    if (action === 'accept') return canContact;
    if (action === 'counter') return canContact && listing !== null && isOnSale(listing);
    return true;
  });
}

/** Returns the fields that `transition` changes. `changedBy` is null for a system transition. */
export const buildTransitionUpdate = (transition: OfferTransition, changedBy: Party | null) => ({
  status: OFFER_LIFECYCLE[transition].to,
  transition,
  changedBy,
  isProcessed: false,
});

/** Whether `listing` is sold, removed or deleted (null). */
export const isListingClosed = (listing: Pick<Listing, 'status'> | null): boolean =>
  !listing || listing.status === 'sold' || listing.status === 'removed';

/** Returns the system transition that is due for `offer`, or null if none is. */
export function findDueTransition(
  offer: Offer,
  { listing, isBlocked }: { listing: Listing | null; isBlocked: boolean },
  now: Date,
) {
  if (offer.status !== 'pending') return null;
  if (getOfferStatus(offer, now) === 'expired') return 'expire';
  if (!listing || isListingClosed(listing)) return 'closeListing';
  if (isBlocked) return 'block';
  return listing.priceIls < offer.amountIls ? 'cutPrice' : null;
}
