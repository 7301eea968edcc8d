import { collection, type Firestore, limit, orderBy, query, where } from 'firebase/firestore';
import type { Listing } from '@/domain/listings/types';
import type { Offer } from '@/domain/offers/types';
import { getRecentlySoldStart } from '@/domain/sales/soldListing';
import type { Observer } from '@/types/Observer';
import type { Backend } from '../firebase/connectBackend';
import { readQuery, watchQuery } from '../firebase/documents';
import { getListingsCollection } from '../listings/listingDocuments';

/** Selects up to `count` listings sold in the last 90 days, newest first. */
const queryRecentlySold = (db: Firestore, count: number) =>
  query(
    getListingsCollection(db),
    where('status', '==', 'sold'),
    where('hidden', '==', false),
    where('soldAt', '>=', getRecentlySoldStart(new Date())),
    orderBy('soldAt', 'desc'),
    limit(count),
  );

export const createSalesService = ({ db, callFunction }: Backend) => ({
  markSold: (listingId: string, soldPriceIls: number | null) =>
    callFunction('markSold', { listingId, soldPriceIls }),

  undoSale: (listingId: string) => callFunction('undoSale', { listingId }),

  async readAgreedAmount(listingId: string, sellerId: string): Promise<number | null> {
    const [offer] = await readQuery<Offer>(
      query(
        collection(db, 'offers'),
        where('listingId', '==', listingId),
        where('sellerId', '==', sellerId),
        where('status', '==', 'accepted'),
        limit(1),
      ),
    );
    return offer?.amountIls ?? null;
  },

  readRecentlySold: (count: number) => readQuery<Listing>(queryRecentlySold(db, count)),

  watchRecentlySold: (count: number, observer: Observer<Listing[]>) =>
    watchQuery(queryRecentlySold(db, count), observer),
});
