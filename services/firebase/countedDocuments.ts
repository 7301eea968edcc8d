import {
  doc,
  type DocumentData,
  type Firestore,
  getDocFromServer,
  increment,
  type WriteBatch,
  writeBatch,
} from 'firebase/firestore';
import { MAX_BLOCK_COUNT } from '@/domain/blocks/limits';
import { AppError } from '@/domain/errors/AppError';
import { SAVED_LIMITS } from '@/domain/saved/limits';
import { rethrowFirebaseError } from './mapFirebaseError';
import { addQuotaUpdate, getQuotaRef } from './quotaDocument';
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

function createQuotaBatch(db: Firestore, target: CountedDocument, delta: 1 | -1): WriteBatch {
  const ref = getQuotaRef(db, target.userId, target.collectionName);
  return addQuotaUpdate(writeBatch(db), ref, { count: increment(delta), usedFor: target.id });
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
    getDocFromServer(getQuotaRef(db, target.userId, target.collectionName)),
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
