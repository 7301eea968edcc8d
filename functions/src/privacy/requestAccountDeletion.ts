import { getDeletionsCollection, getUsersCollection } from '../account/collections';
import { readDocument } from '../core/documents';
import type { Server } from '../core/server';

/** Records the deletion of `userId` and removes the profile, which revokes all write access. */
export async function requestAccountDeletion({ db, now }: Server, userId: string): Promise<void> {
  const deletionRef = getDeletionsCollection(db).doc(userId);
  await db.runTransaction(async (tx) => {
    if (await readDocument(deletionRef, tx)) return;
    tx.set(deletionRef, { id: userId, requestedAt: now(), finishedAt: null });
    tx.delete(getUsersCollection(db).doc(userId));
  });
}
