import {
  doc,
  type DocumentData,
  type Firestore,
  getDocFromServer,
  increment,
  serverTimestamp,
  type WriteBatch,
  writeBatch,
} from 'firebase/firestore';
import { MAX_BLOCK_COUNT } from '@/domain/blocks/limits';
import { AppError } from '@/domain/errors/AppError';
import { SAVED_LIMITS } from '@/domain/saved/limits';
import { rethrowFirebaseError } from './mapFirebaseError';
import { waitForWrite } from './waitForWrite';

const QUOTAS = {
  blocks: { max: MAX_BLOCK_COUNT, errorCode: 'blocks.errors.limit' },
  savedWatches: { max: SAVED_LIMITS.watchCount, errorCode: 'saved.errors.watchLimit' },
  savedSearches: { max: SAVED_LIMITS.searchCount, errorCode: 'saved.errors.searchLimit' },
} as const;

/** A document that the rules count in `users/{userId}/quotas/{collectionName}`. */
interface CountedDocument {
  collectionName: keyof typeof QUOTAS;
  id: string;
  userId: string;
}

const getQuotaRef = (db: Firestore, { userId, collectionName }: CountedDocument) =>
  doc(db, 'users', userId, 'quotas', collectionName);

function createQuotaBatch(db: Firestore, target: CountedDocument, delta: 1 | -1): WriteBatch {
  const quota = { count: increment(delta), usedAt: serverTimestamp(), usedFor: target.id };
  return writeBatch(db).set(getQuotaRef(db, target), quota, { merge: true });
}

/** Does nothing if `target` exists. Throws an `AppError` that names the limit if it is reached. */
export async function createCountedDocument(
  db: Firestore,
  target: CountedDocument,
  data: DocumentData,
): Promise<void> {
  const ref = doc(db, target.collectionName, target.id);
  const [existing, quota] = await Promise.all([
    getDocFromServer(ref),
    getDocFromServer(getQuotaRef(db, target)),
  ]).catch(rethrowFirebaseError);
  if (existing.exists()) return;
  const { max, errorCode } = QUOTAS[target.collectionName];
  if (quota.exists() && quota.get('count') >= max) throw new AppError(errorCode, { max });
  await waitForWrite(createQuotaBatch(db, target, 1).set(ref, data).commit()).catch(
    rethrowFirebaseError,
  );
}

/** Does nothing if `target` does not exist. */
export async function deleteCountedDocument(db: Firestore, target: CountedDocument): Promise<void> {
  const ref = doc(db, target.collectionName, target.id);
  const existing = await getDocFromServer(ref).catch(rethrowFirebaseError);
  if (!existing.exists()) return;
  await waitForWrite(createQuotaBatch(db, target, -1).delete(ref).commit()).catch(
    rethrowFirebaseError,
  );
}
