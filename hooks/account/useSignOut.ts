import { useState } from 'react';
import { toAppError } from '@/domain/errors/toAppError';
import { SECOND } from '@/domain/time/durations';
import { loadLazyServices } from '../core/services';
import { openScreen } from '../shell/navigation';
import { showError } from '../shell/useToast';
import { useCurrentUserId } from './useSession';

const TOKEN_REMOVAL_TIMEOUT_MS = 3 * SECOND;

async function signOut(userId: string) {
  const { account } = await loadLazyServices();
  // The write never settles while offline, so it races a timeout.
  await Promise.race([
    account.updateSettings(userId, { pushToken: null }).catch(toAppError),
    new Promise((resolve) => setTimeout(resolve, TOKEN_REMOVAL_TIMEOUT_MS)),
  ]);
  await account.signOut();
  openScreen('Home');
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
