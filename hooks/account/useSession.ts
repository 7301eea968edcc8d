import { create } from 'zustand';
import type { SignedInUser } from '@/domain/account/types';

export type Session =
  | { status: 'restoring'; user?: undefined }
  /** `needsProfile`: the user is authenticated but has no profile document yet. */
  | { status: 'signedOut'; user?: undefined; needsProfile?: true }
  | { status: 'signedIn'; user: SignedInUser };

export const useSession = create<Session>(() => ({ status: 'restoring' }));

export const useCurrentUser = (): SignedInUser | null =>
  useSession((session) => session.user ?? null);

export const useCurrentUserId = (): string | null =>
  useSession((session) => session.user?.id ?? null);
