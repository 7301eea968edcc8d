import type { SignedInUser } from '@/domain/account/types';
import { loadLazyServices } from '../core/services';
import { goBack, openScreen } from '../shell/navigation';
import { showError } from '../shell/useToast';
import { useSession } from './useSession';

type SignedInAction = (user: SignedInUser) => void;

let pendingAction: SignedInAction | null = null;
let unsubscribeFromSession: (() => void) | undefined;

/** Runs `action` immediately if signed in, otherwise after sign-in on the Welcome screen. */
export function requireSignIn(action: SignedInAction): void {
  unsubscribeFromSession?.();
  const session = useSession.getState();
  if (session.status === 'signedIn') {
    action(session.user);
  } else if (session.status === 'signedOut') {
    pendingAction = action;
    openScreen('Welcome');
  } else {
    unsubscribeFromSession = useSession.subscribe(() => requireSignIn(action));
    loadLazyServices().catch((error) => {
      unsubscribeFromSession?.();
      showError(error);
    });
  }
}

/** Opens Welcome and returns to the current screen after sign-in. */
export const signInAndReturn = (): void => requireSignIn(() => undefined);

export function resumePendingAction(user: SignedInUser): void {
  const action = pendingAction;
  pendingAction = null;
  if (action) goBack();
  else openScreen('Home');
  action?.(user);
}

export function clearPendingAction(): void {
  pendingAction = null;
}
