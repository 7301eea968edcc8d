import type { Firestore } from 'firebase-admin/firestore';
import type { PrivateAccount, User, UserSettings } from '@/domain/account/types';
import { getCollection } from '../core/documents';

export const getUsersCollection = (db: Firestore) => getCollection<User>(db, 'users');

export const getPrivateAccountRef = (db: Firestore, userId: string) =>
  getCollection<PrivateAccount>(db, `users/${userId}/private`).doc('account');

export const getSettingsRef = (db: Firestore, userId: string) =>
  getCollection<UserSettings>(db, `users/${userId}/private`).doc('settings');

/** Tombstone of a deleted account. Prevents a still-valid token from recreating the profile. */
export interface Deletion {
  id: string;
  requestedAt: Date;
  finishedAt: Date | null;
}

export const getDeletionsCollection = (db: Firestore) => getCollection<Deletion>(db, 'deletions');
