import type { User } from '@/domain/account/types';
import { useT } from '../language/useLanguage';
import { useCachedLookup } from './useCachedLookup';
import { useCachedSubscription } from './useCachedSubscription';

/** Null for a deleted account, undefined while unknown. */
export type Profile = User | null | undefined;

const getProfileKey = (userId: string) => `user ${userId}`;

/** For list rows: reads the profile at most once every few minutes. */
export const useCachedProfile = (userId: string): Profile =>
  useCachedLookup(getProfileKey(userId), ({ account }) => account.readUser(userId));

export const useLiveProfile = (userId: string): Profile =>
  useCachedSubscription<User | null>(getProfileKey(userId), ({ account }, observer) =>
    account.watchUser(userId, observer),
  ).data;

/** Returns "Deleted user" for a deleted account, and an empty string while `profile` is unknown. */
export function useDisplayName(profile: Profile): string {
  const t = useT();
  return profile === null ? t('common.deletedUser') : (profile?.displayName ?? '');
}
