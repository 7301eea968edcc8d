import { collection, getCountFromServer, query, where } from 'firebase/firestore';
import type { Backend } from '../firebase/connectBackend';
import { rethrowFirebaseError } from '../firebase/mapFirebaseError';

export const createSellersService = ({ db }: Backend) => ({
  async countSales(sellerId: string): Promise<number> {
    const soldQuery = query(
      collection(db, 'listings'),
      where('sellerId', '==', sellerId),
      where('status', '==', 'sold'),
      where('hidden', '==', false),
    );
    const snapshot = await getCountFromServer(soldQuery).catch(rethrowFirebaseError);
    return snapshot.data().count;
  },
});
