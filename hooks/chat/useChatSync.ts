import { toAppError } from '@/domain/errors/toAppError';
import type { Unsubscribe } from '@/types/Observer';
import { useWhileSignedIn } from '../account/useWhileSignedIn';
import type { LazyServices } from '../core/services';
import { persistChatCache } from './chatCache';
import { persistUnsentText } from './unsentStore';
import { useUnreadStore } from './useUnreadConversations';

function startChatSync({ chat }: LazyServices, userId: string): Unsubscribe {
  const unsubscribeCallbacks = [
    persistUnsentText(userId),
    persistChatCache(userId),
    chat.watchUnreadConversations(userId, {
      next: (conversations) => useUnreadStore.setState({ conversations }),
      error: toAppError,
    }),
  ];
  return () => {
    for (const unsubscribe of unsubscribeCallbacks) unsubscribe();
    useUnreadStore.setState({ conversations: [] });
  };
}

/** Keeps the unread count current, and persists unsent text and recent chats on the device. */
export function useChatSync(): void {
  useWhileSignedIn(startChatSync);
}
