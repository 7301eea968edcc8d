import type { Transaction } from 'firebase-admin/firestore';
import { type Quota, type RateLimit, spend } from '@/domain/limits/quota';
import { collection, read } from './documents';
import type { Server } from './server';

/**
 * Counts one use against a rate limit, or refuses. A transaction reads before it writes, so this
 * reads now and returns the write.
 */
export async function reserveQuota(
  server: Server,
  tx: Transaction,
  userId: string,
  limit: RateLimit,
): Promise<() => void> {
  const ref = collection<Quota>(server.db, `users/${userId}/quotas`).doc(limit.name);
  const next = spend(await read(ref, tx), limit, server.now());
  return () => tx.set(ref, next);
}
