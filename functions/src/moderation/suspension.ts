import type { Transaction } from 'firebase-admin/firestore';
import { getPrivateAccountRef, getUsersCollection } from '../account/collections';
import { type DeferredWrite, readDocument } from '../core/documents';
import type { Server } from '../core/server';
import { syncSellerVisibility } from '../listings/moderateListing';
import { closeOffersOfUser } from '../offers/closeOffersOfUser';

/** Suspends `userId`, or lifts the suspension if `suspensionReason` is null. */
export async function prepareSuspensionChange(
  { db }: Server,
  tx: Transaction,
  userId: string,
  suspensionReason: string | null,
): Promise<DeferredWrite | null> {
  const userRef = getUsersCollection(db).doc(userId);
  const user = await readDocument(userRef, tx);
  const isSuspended = suspensionReason !== null;
  if (!user || user.suspended === isSuspended) return null;
  return () => {
    tx.update(userRef, { suspended: isSuspended });
    tx.update(getPrivateAccountRef(db, userId), { suspensionReason });
  };
}

/** Applies the stored `suspended` flag of `userId` to Auth, listings and offers. Idempotent. */
export async function syncSuspension(server: Server, userId: string): Promise<void> {
  const userRef = getUsersCollection(server.db).doc(userId);
  const user = await readDocument(userRef);
  if (!user) return;

  await server.auth.updateUser(userId, { disabled: user.suspended });
  if (user.suspended) await server.auth.revokeRefreshTokens(userId);
  await syncSellerVisibility(server, userId);
  if (user.suspended) await closeOffersOfUser(server, userId);

  // Auth is outside the transaction, so this run may have overwritten a concurrent, newer one.
  const latestUser = await readDocument(userRef);
  if (latestUser?.suspended !== user.suspended) await syncSuspension(server, userId);
}
