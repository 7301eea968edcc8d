import { useState } from 'react';
import {
  hasPushPermission,
  restorePushRegistration,
  unregisterPush,
} from '../alerts/requestPushPermission';
import { type LazyServices, loadLazyServices } from '../core/services';
import { useOnline } from '../core/useOnline';
import { translate } from '../language/useLanguage';
import { requestConfirmation } from '../shell/useConfirm';
import { showError } from '../shell/useToast';
import { useCurrentUserId } from './useSession';

/**
 * Removes the push token if this device can have stored it. Resolves to whether the server has
 * confirmed the update, and with it all earlier writes, so an empty update is sent too.
 */
async function removePushToken({ account }: LazyServices, userId: string): Promise<boolean> {
  if (!useOnline.getState()) return false;
  try {
    const changes = (await hasPushPermission()) ? { pushToken: null } : {};
    await account.updateSettings(userId, changes);
    return true;
  } catch {
    return false;
  }
}

const confirmOfflineSignOut = () =>
  requestConfirmation({
    title: translate('settings.offlineSignOut.title'),
    body: translate('settings.offlineSignOut.body'),
    confirmLabel: translate('settings.offlineSignOut.confirm'),
    destructive: true,
  });

async function signOut(userId: string) {
  const services = await loadLazyServices();
  const isTokenRemoved = await removePushToken(services, userId);
  if (isTokenRemoved || (await confirmOfflineSignOut())) {
    await unregisterPush();
    await services.account.signOut();
  } else {
    // A removal that timed out is still queued, so the token has to be written again.
    restorePushRegistration();
  }
}

export function useSignOut() {
  const userId = useCurrentUserId();
  const [busy, setBusy] = useState(false);
  async function run() {
    if (!userId) return;
    setBusy(true);
    await signOut(userId).catch(showError);
    setBusy(false);
  }
  return { run, busy };
}
