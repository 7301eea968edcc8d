import type { Transaction } from 'firebase-admin/firestore';
import { type Quota, type RateLimit, spend } from '@/domain/limits/quota';
import { type DeferredWrite, getCollection, readDocument } from './documents';
import type { Server } from './server';

/**
 * Throws if `useCount` more uses by `userId` exceed `limit`. Returns the write as a callback,
 * because a transaction must finish its reads first.
 */
export async function reserveQuota(
  server: Server,
  tx: Transaction,
  userId: string,
  limit: RateLimit,
  useCount = 1,
): Promise<DeferredWrite> {
  const ref = getCollection<Quota>(server.db, `users/${userId}/quotas`).doc(limit.name);
  const next = spend(await readDocument(ref, tx), limit, server.now(), useCount);
  return () => tx.set(ref, next);
}
