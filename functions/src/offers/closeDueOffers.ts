import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import type { Listing } from '@/domain/listings/types';
import {
  buildTransitionUpdate,
  findDueTransition,
  isListingClosed,
} from '@/domain/offers/lifecycle';
import type { Offer } from '@/domain/offers/types';
import { hasBlockBetween } from '../blocks/hasBlockBetween';
import type { Job, Trigger } from '../core/area';
import { readDocument } from '../core/documents';
import { processDocuments } from '../core/processDocuments';
import type { Server } from '../core/server';
import { readListing } from '../listings/readListing';
import { getOffersCollection, queryPendingOffers } from './collections';

/** Reads the documents on which the validity of a pending `offer` depends. */
export async function readOfferContext(db: Firestore, tx: Transaction, offer: Offer) {
  const [listing, isBlocked] = await Promise.all([
    readListing(db, offer.listingId, tx),
    hasBlockBetween(db, offer, tx),
  ]);
  return { listing, isBlocked };
}

function closeOfferIfDue({ db, now }: Server, offerId: string): Promise<void> {
  const ref = getOffersCollection(db).doc(offerId);
  return db.runTransaction(async (tx) => {
    const offer = await readDocument(ref, tx);
    if (offer?.status !== 'pending') return;
    const transition = findDueTransition(offer, await readOfferContext(db, tx, offer), now());
    if (transition) tx.update(ref, buildTransitionUpdate(transition, null));
  });
}

/** Applies the due system transition, if any, to each offer that `query` returns. */
export const closeDueOffers = (server: Server, query: Query<Offer>): Promise<void> =>
  processDocuments(query, ({ id }) => closeOfferIfDue(server, id));

export const closeOffersOfListing: Trigger<Listing> = {
  document: 'listings/{id}',
  when(before, after) {
    if (!before || isListingClosed(before)) return false;
    return !after || isListingClosed(after) || after.priceIls < before.priceIls;
  },
  run: (server, { id }) =>
    closeDueOffers(server, queryPendingOffers(server.db).where('listingId', '==', id)),
};

export const expireOffers: Job = {
  schedule: 'every 5 minutes',
  run: (server) =>
    closeDueOffers(server, queryPendingOffers(server.db).where('expiresAt', '<=', server.now())),
};

/** Recovers from lost listing and block events. Expiry bounds the number of pending offers. */
export const recheckPendingOffers: Job = {
  schedule: 'every 6 hours',
  run: (server) => closeDueOffers(server, queryPendingOffers(server.db)),
};
