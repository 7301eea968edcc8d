import type { Firestore } from 'firebase-admin/firestore';
import type { Sale } from '@/domain/sales/types';
import { getCollection } from '../core/documents';

export const getSalesCollection = (db: Firestore) => getCollection<Sale>(db, 'sales');
