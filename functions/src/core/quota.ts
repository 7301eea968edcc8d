import type { Transaction } from 'firebase-admin/firestore';
import { type Quota, type RateLimit, spend } from '@/domain/limits/quota';
import { type DeferredWrite, getCollection, readDocument } from './documents';
import type { Server } from './server';

/**
 * Checks `limit` for `userId` and throws if it is exceeded. Returns the write as a callback,
 * because a transaction must finish its reads first.
 */
export async function reserveQuota(
  server: Server,
  tx: Transaction,
  userId: string,
  limit: RateLimit,
): Promise<DeferredWrite> {
  const ref = getCollection<Quota>(server.db, `users/${userId}/quotas`).doc(limit.name);
  const next = spend(await readDocument(ref, tx), limit, server.now());
  return () => tx.set(ref, next);
}
