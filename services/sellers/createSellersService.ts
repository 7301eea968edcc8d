import { getCountFromServer, query, where } from 'firebase/firestore';
import type { Backend } from '../firebase/connectBackend';
import { rethrowFirebaseError } from '../firebase/mapFirebaseError';
import { getListingsCollection } from '../listings/listingDocuments';

export const createSellersService = ({ db }: Backend) => ({
  async countSales(sellerId: string): Promise<number> {
    const soldQuery = query(
      getListingsCollection(db),
      where('sellerId', '==', sellerId),
      where('status', '==', 'sold'),
      where('hidden', '==', false),
    );
    const snapshot = await getCountFromServer(soldQuery).catch(rethrowFirebaseError);
    return snapshot.data().count;
  },
});
