import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import type { Listing } from '@/domain/listings/types';
import type { Offer } from '@/domain/offers/types';
import { getRecentlySoldStart } from '@/domain/sales/soldListing';
import type { Observer } from '@/types/Observer';
import type { Backend } from '../firebase/connectBackend';
import { readDocument, watchQuery } from '../firebase/documents';
import { getOfferRef } from '../offers/offerDocuments';

export const createSalesService = ({ db, callFunction }: Backend) => ({
  markSold: (listingId: string, soldPriceIls: number | null) =>
    callFunction('markSold', { listingId, soldPriceIls }),

  undoSale: (listingId: string) => callFunction('undoSale', { listingId }),

  async readAgreedAmount(offerId: string): Promise<number | null> {
    const offer = await readDocument<Offer>(getOfferRef(db, offerId));
    return offer?.amountIls ?? null;
  },

  /** Emits up to `count` listings sold in the last 90 days, newest first. */
  watchRecentlySold: (count: number, observer: Observer<Listing[]>) =>
    watchQuery(
      query(
        collection(db, 'listings'),
        where('status', '==', 'sold'),
        where('hidden', '==', false),
        where('soldAt', '>=', getRecentlySoldStart(new Date())),
        orderBy('soldAt', 'desc'),
        limit(count),
      ),
      observer,
    ),
});
