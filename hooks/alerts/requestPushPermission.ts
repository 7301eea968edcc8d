import { pushPermissionEntry } from '@/domain/alerts/storageEntries';
import { toAppError } from '@/domain/errors/toAppError';
import { useSession } from '../account/useSession';
import { getServices, loadLazyServices } from '../core/services';

let hasRequestedSinceSignIn = false;

/** Whether the latest registration on this device was granted. */
export const hasPushPermission = async (): Promise<boolean> =>
  (await getServices().storage.read(pushPermissionEntry)) === true;

/** Stores the device's push token for the signed-in user. Resolves to whether there is one. */
export async function registerPushToken(): Promise<boolean> {
  const { adapters, storage } = getServices();
  if (!adapters.push) return false;
  const pushToken = await adapters.push.register();
  // Without an earlier grant on this device, a stored token belongs to another device.
  if (pushToken === null && !(await hasPushPermission())) return false;
  await storage.writeCache(pushPermissionEntry, pushToken !== null);
  const { account } = await loadLazyServices();
  const { user } = useSession.getState();
  if (user) await account.updateSettings(user.id, { pushToken });
  return pushToken !== null;
}

/** Call after a save, message, offer or listing. Registers at most once per sign-in. */
export function requestPushPermission(): void {
  if (hasRequestedSinceSignIn) return;
  hasRequestedSinceSignIn = true;
  registerPushToken().catch((error) => {
    hasRequestedSinceSignIn = false;
    toAppError(error);
  });
}

/** Registers at sign-in if permission was granted earlier, which shows no prompt. */
export function restorePushRegistration(): void {
  hasRequestedSinceSignIn = false;
  void hasPushPermission().then((isGranted) => isGranted && requestPushPermission());
}

/** Stops this device's pushes even if the stored token could not be removed, as when offline. */
export async function unregisterPush(): Promise<void> {
  if (await hasPushPermission()) await getServices().adapters.push?.unregister();
}
