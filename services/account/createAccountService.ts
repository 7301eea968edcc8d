import { doc, updateDoc } from 'firebase/firestore';
import type { PrivateAccount, Role, User, UserSettings } from '@/domain/account/types';
import type { CallInput } from '@/domain/api/calls';
import type { Observer } from '@/types/Observer';
import type { Backend } from '../firebase/connectBackend';
import { readDocument, watchDocument } from '../firebase/documents';
import { rethrowFirebaseError } from '../firebase/mapFirebaseError';
import { waitForWrite } from '../firebase/waitForWrite';
import { createAuthService } from './createAuthService';
import { isDocumentId } from '@/domain/storage/ids';

export function createAccountService(backend: Backend) {
  const { auth, db, callFunction } = backend;
  const getSettingsRef = (userId: string) => doc(db, 'users', userId, 'private', 'settings');
  return {
    ...createAuthService(backend),

    createProfile: (input: CallInput<'createProfile'>) => callFunction('createProfile', input),
    updateProfile: (input: CallInput<'updateProfile'>) => callFunction('updateProfile', input),

    /** Resolves to null for a deleted account. */
    readUser: async (id: string) =>
      isDocumentId(id) ? readDocument<User>(doc(db, 'users', id)) : null,
    watchUser: (id: string, observer: Observer<User | null>) =>
      watchDocument(doc(db, 'users', id), observer),

    readPrivateAccount: (userId: string) =>
      readDocument<PrivateAccount>(doc(db, 'users', userId, 'private', 'account')),

    watchSettings: (userId: string, observer: Observer<UserSettings | null>) =>
      watchDocument(getSettingsRef(userId), observer),
    updateSettings: (userId: string, changes: Partial<UserSettings>) =>
      waitForWrite(updateDoc(getSettingsRef(userId), changes)).catch(rethrowFirebaseError),

    /** Reads the ID token's role claim, refreshing the token if it differs from `expected`. */
    async readRoleClaim(expected: Role): Promise<Role> {
      const readClaim = async (forceRefresh: boolean) =>
        (await auth.currentUser?.getIdTokenResult(forceRefresh).catch(rethrowFirebaseError))?.claims
          .role;
      const role = (await readClaim(false)) === expected ? expected : await readClaim(true);
      return role === expected ? expected : 'user';
    },

    /** Copies Auth's `emailVerified` flag to the profile. */
    async syncEmailConfirmed(profile: User) {
      if (auth.currentUser?.emailVerified && !profile.emailConfirmed)
        await callFunction('recordEmailConfirmed', null);
    },
  };
}
