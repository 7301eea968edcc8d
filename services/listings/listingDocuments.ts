import { collection, doc, type Firestore } from 'firebase/firestore';
import { hasErrorCode } from '@/domain/errors/AppError';
import type { Listing } from '@/domain/listings/types';
import { readDocument } from '../firebase/documents';

export const getListingsCollection = (db: Firestore) => collection(db, 'listings');

export const getListingRef = (db: Firestore, id: string) => doc(db, 'listings', id);

/** Resolves to null if the listing is missing or not readable by this user. */
export async function readListing(db: Firestore, id: string): Promise<Listing | null> {
  try {
    return await readDocument<Listing>(getListingRef(db, id));
  } catch (error) {
    if (hasErrorCode(error, 'common.errors.forbidden')) return null;
    throw error;
  }
}
