import type { Firestore } from 'firebase-admin/firestore';
import type { Listing } from '@/domain/listings/types';
import { getCollection } from '../core/documents';

export const getListingsCollection = (db: Firestore) => getCollection<Listing>(db, 'listings');
