import type { Conversation } from '@/domain/chat/types';
import type { OfferAnswer } from '@/domain/offers/api';
import type { OfferTerms } from '@/domain/offers/offerTerms';
import type { Offer } from '@/domain/offers/types';
import type { Observer } from '@/types/Observer';
import type { Backend } from '../firebase/connectBackend';
import { watchQuery } from '../firebase/documents';
import { waitForWrite } from '../firebase/waitForWrite';
import { makeOffer } from './makeOffer';
import { queryOffers, withdrawOffer } from './offerDocuments';

export const createOffersService = ({ db, callFunction }: Backend) => ({
  watchOffers: (conversation: Conversation, maxCount: number, observer: Observer<Offer[]>) =>
    watchQuery(queryOffers(db, conversation, maxCount), observer),

  makeOffer: (conversation: Conversation, terms: OfferTerms) =>
    waitForWrite(makeOffer(db, conversation, terms)),
  withdrawOffer: (offer: Offer) => waitForWrite(withdrawOffer(db, offer)),
  answerOffer: (offerId: string, answer: OfferAnswer) =>
    callFunction('answerOffer', { offerId, ...answer }),
});
