import {
  doc,
  type DocumentReference,
  type FieldValue,
  type Firestore,
  serverTimestamp,
  type WriteBatch,
} from 'firebase/firestore';

export interface QuotaUpdate {
  count: FieldValue | number;
  windowStart?: FieldValue;
  /** Identifies the document that is counted, as `isCountedInQuota` in the rules expects. */
  usedFor: string;
}

export const getQuotaRef = (db: Firestore, userId: string, quotaName: string) =>
  doc(db, 'users', userId, 'quotas', quotaName);

export const addQuotaUpdate = (batch: WriteBatch, ref: DocumentReference, update: QuotaUpdate) =>
  batch.set(ref, { ...update, usedAt: serverTimestamp() }, { merge: true });
