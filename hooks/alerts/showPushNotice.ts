import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { PATHS } from '@/constants/paths';
import type { Push } from '@/domain/alerts/PushService';
import type { Routes } from '@/types/navigation';
import { useVisibleConversationId } from '../chat/useVisibleConversationId';
import { navigationRef, openPath } from '../shell/navigation';
import { showToast, useToast } from '../shell/useToast';

type RouteParams = Record<string, unknown>;

function isPathVisible(path: string): boolean {
  const state = getStateFromPath<Routes>(path, PATHS);
  const target = state && findFocusedRoute(state);
  const targetParams: RouteParams = { ...target?.params };
  // In the wide layout, a conversation is also visible inside the Inbox route.
  if (target?.name === 'Conversation')
    return targetParams.id === useVisibleConversationId.getState();

  const current = navigationRef.getCurrentRoute();
  const currentParams: RouteParams = { ...current?.params };
  return (
    target?.name === current?.name &&
    Object.entries(targetParams).every(([name, value]) => currentParams[name] === value)
  );
}

/** Shows `push` as a toast, unless its target is visible or it would replace an error message. */
export function showPushNotice({ title, body, data: { path } }: Push): void {
  if (isPathVisible(path) || useToast.getState().toast?.kind === 'error') return;
  showToast({ kind: 'notice', title, message: body, onPress: () => openPath(path) });
}
