import type { Area } from '../core/area';
import { answerOffer } from './answerOffer';
import { closeOffersOfListing, expireOffers, recheckPendingOffers } from './closeDueOffers';
import { processOfferChange, retryUnprocessedOffers } from './processOffer';

export const offersArea: Area = {
  callables: { answerOffer },
  triggers: { processOfferChange, closeOffersOfListing },
  jobs: { expireOffers, recheckPendingOffers, retryUnprocessedOffers },
};
