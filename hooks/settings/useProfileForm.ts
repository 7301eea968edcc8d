import { useState } from 'react';
import type { User } from '@/domain/account/types';
import { validateDisplayName } from '@/domain/account/welcomeForm';
import { useAction } from '../core/useAction';
import { translate } from '../language/useLanguage';
import { useLeaveConfirmation } from '../shell/useLeaveConfirmation';
import { showSuccess } from '../shell/useToast';

type Profile = Pick<User, 'displayName' | 'city'>;

export function useProfileForm({ displayName, city }: Profile) {
  const [changes, setChanges] = useState<Partial<Profile>>({});
  const profile = { displayName, city, ...changes };
  const hasChanges = profile.displayName !== displayName || profile.city !== city;
  useLeaveConfirmation(hasChanges, {
    title: translate('settings.discardTitle'),
    body: translate('settings.discardBody'),
    confirmLabel: translate('settings.discard'),
    cancelLabel: translate('settings.keepEditing'),
  });

  const action = useAction(async ({ account }) => {
    const nameError = validateDisplayName(profile.displayName);
    if (nameError) throw nameError;
    await account.updateProfile(profile);
    // Keeps any input that was typed during the request.
    setChanges((latestChanges) => (latestChanges === changes ? {} : latestChanges));
    showSuccess(translate('settings.profileSaved'));
  });
  const isNameError = action.error?.code.startsWith('account.errors.name.');

  return {
    profile,
    hasChanges,
    busy: action.busy,
    nameError: isNameError ? action.error : null,
    requestError: isNameError ? null : action.error,
    updateProfile(newChanges: Partial<Profile>) {
      setChanges({ ...changes, ...newChanges });
      action.clearError();
    },
    saveProfile() {
      if (hasChanges) void action.run();
    },
  };
}
