import { useEffect } from 'react';
import { create } from 'zustand';
import type { UserSettings } from '@/domain/account/types';
import type { AppError } from '@/domain/errors/AppError';
import { toAppError } from '@/domain/errors/toAppError';
import { subscribeWhenLoaded } from '../core/subscribeWhenLoaded';
import type { LazyServices } from '../core/services';
import { useLanguage } from '../language/useLanguage';
import { useCurrentUserId } from './useSession';
import { useWhileSignedIn } from './useWhileSignedIn';

const useStore = create<{ settings: UserSettings | null; error: AppError | null }>(() => ({
  settings: null,
  error: null,
}));

/** Null until the signed-in user's settings have loaded. */
export const useUserSettings = () => useStore((state) => state.settings);

export const useUserSettingsError = () => useStore((state) => state.error);

function watchSettings({ account }: LazyServices, userId: string) {
  const next = (settings: UserSettings | null) => useStore.setState({ settings, error: null });
  const error = (cause: unknown) => useStore.setState({ error: toAppError(cause) });
  const unsubscribe = account.watchSettings(userId, { next, error });
  return () => {
    unsubscribe();
    next(null);
  };
}

/** Subscribes to the settings document and stores the UI language for pushes and email. */
export function useUserSettingsSync(): void {
  useWhileSignedIn(watchSettings);
  const language = useLanguage();
  const userId = useCurrentUserId();
  const isLoaded = useUserSettings() !== null;

  // Must not depend on the stored language, or two devices would overwrite each other in a loop.
  useEffect(
    () =>
      subscribeWhenLoaded(({ account }) => {
        account.setMailLanguage(language);
        if (userId && isLoaded && useStore.getState().settings?.language !== language) {
          account.updateSettings(userId, { language }).catch(toAppError);
        }
      }),
    [language, userId, isLoaded],
  );
}
