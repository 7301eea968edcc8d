import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Listing } from '@/domain/listings/types';
import { createPairId } from '@/domain/storage/ids';
import { computeSha256 } from '../core/computeSha256';
import { getCollection, readDocuments } from '../core/documents';
import { isSamePhoto, lookupKeys } from './fingerprint';
import type { FingerprintedPhoto } from './inspectPhotos';

/** Maximum number of stored fingerprints that are compared with one photo. */
const MAX_CANDIDATE_COUNT = 50;

/** Exists only for approved photos, so a held copy never causes a hold on its original. */
interface StoredFingerprint extends FingerprintedPhoto {
  listingId: string;
  sellerId: string;
  lookupKeys: string[];
}

export const getFingerprintsCollection = (db: Firestore) =>
  getCollection<StoredFingerprint>(db, 'photoFingerprints');

export function getFingerprintRef(db: Firestore, listingId: string, photoUrl: string) {
  const urlHash = computeSha256(photoUrl);
  return getFingerprintsCollection(db).doc(createPairId(listingId, urlHash));
}

export function writeFingerprints(
  db: Firestore,
  tx: Transaction,
  { id: listingId, sellerId }: Listing,
  photos: FingerprintedPhoto[],
): void {
  for (const photo of photos) {
    const ref = getFingerprintRef(db, listingId, photo.photoUrl);
    tx.set(ref, { ...photo, listingId, sellerId, lookupKeys: lookupKeys(photo.fingerprint) });
  }
}

async function findOriginal(
  db: Firestore,
  sellerId: string,
  { photoUrl, fingerprint }: FingerprintedPhoto,
) {
  const candidates = await readDocuments(
    getFingerprintsCollection(db)
      .where('lookupKeys', 'array-contains-any', lookupKeys(fingerprint))
      .where('sellerId', '!=', sellerId)
      .limit(MAX_CANDIDATE_COUNT),
  );
  const original = candidates.find((candidate) => isSamePhoto(candidate.fingerprint, fingerprint));
  return (
    original && { photoUrl, originalUrl: original.photoUrl, originalSellerId: original.sellerId }
  );
}

/** Returns the `photos` that duplicate an approved photo of an account other than `sellerId`. */
export async function findDuplicatePhotos(
  db: Firestore,
  sellerId: string,
  photos: FingerprintedPhoto[],
) {
  const matches = await Promise.all(photos.map((photo) => findOriginal(db, sellerId, photo)));
  return matches.filter((match) => match !== undefined);
}
