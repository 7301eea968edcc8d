import {
  type Firestore,
  increment,
  serverTimestamp,
  writeBatch,
  type WriteBatch,
} from 'firebase/firestore';
import { AppError, hasErrorCode } from '@/domain/errors/AppError';
import type { Quota, RateLimit } from '@/domain/limits/quota';
import { readDocument } from './documents';
import { rethrowFirebaseError } from './mapFirebaseError';
import { addQuotaUpdate, getQuotaRef, type QuotaUpdate } from './quotaDocument';

interface RateLimitedWrite extends Pick<QuotaUpdate, 'usedFor'> {
  userId: string;
  limit: RateLimit;
  /** Called once per attempt. */
  addWrites(batch: WriteBatch): void;
}

/**
 * Commits a batch together with its quota update, without reading first and without the device
 * clock. It increments the current window. If the rules deny that, it starts a new window.
 */
export async function commitRateLimitedBatch(
  db: Firestore,
  { userId, limit, usedFor, addWrites }: RateLimitedWrite,
): Promise<void> {
  function commitBatch(windowFields: Omit<QuotaUpdate, 'usedFor'>) {
    const batch = writeBatch(db);
    addWrites(batch);
    addQuotaUpdate(batch, getQuotaRef(db, userId, limit.name), { ...windowFields, usedFor });
    return batch.commit().catch(rethrowFirebaseError);
  }

  try {
    await commitBatch({ count: increment(1) });
  } catch (error) {
    if (!hasErrorCode(error, 'common.errors.forbidden')) throw error;
    await commitBatch({ count: 1, windowStart: serverTimestamp() });
  }
}

/** Explains a denied `commitRateLimitedBatch`: resolves to `limit.error` if the window is full. */
export async function readRateLimitError(db: Firestore, userId: string, limit: RateLimit) {
  const quota = await readDocument<Quota>(getQuotaRef(db, userId, limit.name));
  return quota && quota.count >= limit.max ? new AppError(limit.error, { max: limit.max }) : null;
}
