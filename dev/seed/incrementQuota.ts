import { FieldValue } from 'firebase-admin/firestore';
import type { Server } from '@/functions/src/core/server';

/** Counts the document `usedFor` in the quota `quotaName` of `userId`, as the app's batch does. */
export function incrementQuota(server: Server, userId: string, quotaName: string, usedFor: string) {
  const quota = { count: FieldValue.increment(1), usedAt: server.now(), usedFor };
  return server.db.doc(`users/${userId}/quotas/${quotaName}`).set(quota, { merge: true });
}
