import type { Firestore } from 'firebase-admin/firestore';
import type { Listing } from '@/domain/listings/types';
import { collection } from '../core/documents';

export const listings = (db: Firestore) => collection<Listing>(db, 'listings');
