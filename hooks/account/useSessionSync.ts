import { useEffect } from 'react';
import { lastUserEntry } from '@/domain/account/storageEntries';
import type { User } from '@/domain/account/types';
import { toAppError } from '@/domain/errors/toAppError';
import { SESSION_KEY_PREFIX } from '@/domain/storage/StorageEntry';
import type { AuthUser } from '@/services/account/createAuthService';
import type { Unsubscribe } from '@/types/Observer';
import { subscribeWhenLoaded } from '../core/subscribeWhenLoaded';
import { type LazyServices, getServices } from '../core/services';
import { showError } from '../shell/useToast';
import { showSuspension } from './showSuspension';
import { type Session, useSession } from './useSession';

const setSession = (session: Session) => useSession.setState(session, true);

function watchProfile({ account }: LazyServices, { id, email }: AuthUser): Unsubscribe {
  const { storage } = getServices();
  let latestProfile: User | null | undefined;

  const cacheRead = storage.read(lastUserEntry).then((user) => {
    if (latestProfile === undefined && user?.id === id) setSession({ status: 'signedIn', user });
  });

  async function applyProfile(profile: User) {
    const role = await account.readRoleClaim(profile.role).catch(() => 'user' as const);
    if (latestProfile !== profile) return;
    const user = { ...profile, email, role };
    setSession({ status: 'signedIn', user });
    await storage.writeCache(lastUserEntry, user);
    await account.syncEmailConfirmed(profile);
  }

  async function signOutSuspendedUser() {
    const privateAccount = await account.readPrivateAccount(id).catch(() => null);
    await account.signOut();
    await showSuspension(privateAccount?.suspensionReason ?? null);
  }

  const unsubscribe = account.watchUser(id, {
    next(profile) {
      latestProfile = profile;
      const wasSignedIn = useSession.getState().status === 'signedIn';
      if (profile?.suspended) signOutSuspendedUser().catch(toAppError);
      else if (profile) applyProfile(profile).catch(toAppError);
      else if (wasSignedIn) void account.signOut();
      else setSession({ status: 'signedOut', needsProfile: true });
    },
    async error(error) {
      await cacheRead;
      if (latestProfile !== undefined || useSession.getState().status === 'signedIn') return;
      setSession({ status: 'signedOut' });
      showError(error);
    },
  });
  return () => {
    latestProfile = null;
    unsubscribe();
  };
}

/** Deletes session data from the device if `authUser` is null or differs from the previous user. */
async function clearPreviousUserData({ privacy }: LazyServices, authUser: AuthUser | null) {
  const { storage } = getServices();
  const lastUser = await storage.read(lastUserEntry);
  const hasUserChanged = lastUser !== null && lastUser.id !== authUser?.id;
  if (authUser && !hasUserChanged) return;
  await storage.remove(lastUserEntry);
  await storage.removeAll(SESSION_KEY_PREFIX);
  await privacy.deleteCachedExport();
}

function watchAuthState(services: LazyServices): Unsubscribe {
  let unsubscribeFromProfile: Unsubscribe | null = null;
  const unsubscribe = services.account.watchSignIn((authUser) => {
    unsubscribeFromProfile?.();
    if (!authUser || useSession.getState().status === 'signedIn')
      setSession({ status: 'signedOut' });
    clearPreviousUserData(services, authUser).catch(toAppError);
    unsubscribeFromProfile = authUser && watchProfile(services, authUser);
  });
  return () => {
    unsubscribe();
    unsubscribeFromProfile?.();
  };
}

/** Synchronizes `useSession` with Firebase Authentication and the profile document. */
export function useSessionSync(): void {
  useEffect(
    () => subscribeWhenLoaded(watchAuthState, () => setSession({ status: 'signedOut' })),
    [],
  );
}
