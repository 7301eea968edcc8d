import type { Firestore } from 'firebase-admin/firestore';
import type { Offer } from '@/domain/offers/types';
import { getCollection } from '../core/documents';

export const getOffersCollection = (db: Firestore) => getCollection<Offer>(db, 'offers');

export const queryPendingOffers = (db: Firestore) =>
  getOffersCollection(db).where('status', '==', 'pending');
