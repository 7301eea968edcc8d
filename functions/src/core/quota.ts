import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { type Quota, type RateLimit, spend } from '@/domain/limits/quota';
import { type DeferredWrite, getCollection, readDocument } from './documents';
import type { Server } from './server';

export const getQuotaRef = (db: Firestore, userId: string, name: string) =>
  getCollection<Quota>(db, `users/${userId}/quotas`).doc(name);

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
  const ref = getQuotaRef(server.db, userId, limit.name);
  const next = spend(await readDocument(ref, tx), limit, server.now(), useCount);
  return () => tx.set(ref, next);
}

/** Runs `reserveQuota` and its write in a transaction of their own. */
export const spendQuota = (server: Server, userId: string, limit: RateLimit, useCount = 1) =>
  server.db.runTransaction(async (tx) => {
    const writeQuota = await reserveQuota(server, tx, userId, limit, useCount);
    writeQuota();
  });

/**
 * Counts one use without a transaction, so concurrent calls do not contend for the quota document.
 * A concurrent burst can exceed `limit.max`.
 */
export async function spendApproximateQuota(
  server: Server,
  userId: string,
  limit: RateLimit,
): Promise<void> {
  const ref = getQuotaRef(server.db, userId, limit.name);
  const next = spend(await readDocument(ref), limit, server.now());
  const isNewWindow = next.count === 1;
  await (isNewWindow ? ref.set(next) : ref.update({ count: FieldValue.increment(1) }));
}
