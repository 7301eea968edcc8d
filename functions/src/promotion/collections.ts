import type { Firestore } from 'firebase-admin/firestore';
import type { Promotion } from '@/domain/promotion/types';
import { getCollection } from '../core/documents';

export const getPromotionsCollection = (db: Firestore) =>
  getCollection<Promotion>(db, 'promotions');
