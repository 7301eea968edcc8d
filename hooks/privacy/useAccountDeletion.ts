import { useState } from 'react';
import type { AppError } from '@/domain/errors/AppError';
import { toAppError } from '@/domain/errors/toAppError';
import { leftToRight } from '@/domain/language/bidi';
import { getDraftsPrefix } from '@/domain/sell/storageEntries';
import { useSession } from '../account/useSession';
import type { LazyServices } from '../core/services';
import { useAction } from '../core/useAction';
import { translate } from '../language/useLanguage';
import { deleteDraftDirectory } from '../sell/draftStorage';
import { requestConfirmation } from '../shell/useConfirm';
import { useIdentityCheck, type VerifiedAccount } from './useIdentityCheck';

async function requestDeletion({ privacy }: LazyServices, userId: string) {
  const hasProfile = useSession.getState().user?.id === userId;
  try {
    await privacy.deleteAccount(userId);
  } catch (error) {
    // The response can be lost after the server has deleted the profile.
    const isDeleted = hasProfile && (await privacy.isProfileDeleted(userId));
    if (!isDeleted) throw error;
  }
}

async function deleteDeviceData({ account }: LazyServices, userId: string) {
  await account.signOut();
  await deleteDraftDirectory(getDraftsPrefix(userId));
}

/** The state is independent of the session, which ends as soon as the profile is deleted. */
export function useAccountDeletion() {
  const [verifiedAccount, setVerifiedAccount] = useState<VerifiedAccount | null>(null);
  const [isDeleted, setIsDeleted] = useState(false);

  function handleError({ code }: AppError) {
    if (code === 'privacy.errors.signInAgain' || code === 'common.errors.signedOut')
      setVerifiedAccount(null);
  }

  const deletion = useAction(async (services, userId: string) => {
    await requestDeletion(services, userId);
    await deleteDeviceData(services, userId).catch(toAppError);
    setIsDeleted(true);
  }, handleError);

  const identityCheck = useIdentityCheck((account) => {
    deletion.clearError();
    setVerifiedAccount(account);
  });

  async function confirmDeletion({ id, email }: VerifiedAccount) {
    const isConfirmed = await requestConfirmation({
      title: translate('privacy.confirm.dialogTitle'),
      body: translate('privacy.confirm.dialogBody', { email: leftToRight(email) }),
      confirmLabel: translate('privacy.confirm.dialogSubmit'),
      destructive: true,
    });
    if (isConfirmed) await deletion.run(id);
  }

  return {
    identityCheck,
    verifiedAccount,
    isDeleted,
    confirmDeletion,
    busy: deletion.busy,
    error: deletion.error,
  };
}
