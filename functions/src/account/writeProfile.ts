import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { buildDefaultSettings, type User } from '@/domain/account/types';
import type { Language } from '@/domain/language/languages';
import { getPrivateAccountRef, getSettingsRef, getUsersCollection } from './collections';

/** Writes the three documents of a new account. */
export function writeProfile(
  db: Firestore,
  tx: Transaction,
  user: User,
  { email, language }: { email: string; language: Language },
): void {
  tx.set(getUsersCollection(db).doc(user.id), user);
  tx.set(getPrivateAccountRef(db, user.id), { email, termsAcceptedAt: user.createdAt });
  tx.set(getSettingsRef(db, user.id), buildDefaultSettings(language));
}
