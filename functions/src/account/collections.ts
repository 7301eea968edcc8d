import type { Firestore } from 'firebase-admin/firestore';
import type { PrivateAccount, User, UserSettings } from '@/domain/account/types';
import { collection } from '../core/documents';

export const users = (db: Firestore) => collection<User>(db, 'users');

export const privateAccountOf = (db: Firestore, userId: string) =>
  collection<PrivateAccount>(db, `users/${userId}/private`).doc('account');

export const settingsOf = (db: Firestore, userId: string) =>
  collection<UserSettings>(db, `users/${userId}/private`).doc('settings');

/** Marks an account as deleted, so that a token issued beforehand can't bring it back. */
export interface Deletion {
  id: string;
  requestedAt: Date;
  finishedAt: Date | null;
}

export const deletions = (db: Firestore) => collection<Deletion>(db, 'deletions');
