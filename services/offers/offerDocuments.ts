import {
  collection,
  doc,
  type Firestore,
  limit,
  orderBy,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';
import type { ConversationHeader } from '@/domain/chat/types';
import { AppError, hasErrorCode } from '@/domain/errors/AppError';
import { buildTransitionUpdate } from '@/domain/offers/lifecycle';
import type { Offer } from '@/domain/offers/types';
import { rethrowFirebaseError } from '../firebase/mapFirebaseError';

export const getOfferRef = (db: Firestore, id: string) => doc(db, 'offers', id);

/** Newest first. Filters on both parties, so that the rules allow the query for either. */
export const queryOffers = (db: Firestore, conversation: ConversationHeader, maxCount: number) =>
  query(
    collection(db, 'offers'),
    where('listingId', '==', conversation.listingId),
    where('buyerId', '==', conversation.buyerId),
    where('sellerId', '==', conversation.sellerId),
    orderBy('sequence', 'desc'),
    limit(maxCount),
  );

export async function withdrawOffer(db: Firestore, offer: Pick<Offer, 'id' | 'madeBy'>) {
  const update = buildTransitionUpdate('withdraw', offer.madeBy);
  try {
    await updateDoc(getOfferRef(db, offer.id), update).catch(rethrowFirebaseError);
  } catch (error) {
    if (!hasErrorCode(error, 'common.errors.forbidden')) throw error;
    throw new AppError('offers.errors.closed', {}, { cause: error });
  }
}
