import { create } from 'zustand';
import type { Conversation } from '@/domain/chat/types';
import { useBlockedIds } from '../blocks/useBlockedIds';
import { useVisibleConversationId } from './useVisibleConversationId';

export const useUnreadStore = create<{ conversations: Conversation[] }>(() => ({
  conversations: [],
}));

/** The number of unread conversations, excluding blocked ones and the visible one. */
export function useUnreadConversations(): number {
  const blockedIds = useBlockedIds();
  const visibleId = useVisibleConversationId();
  const isCounted = ({ id, buyerId, sellerId }: Conversation) =>
    id !== visibleId && !blockedIds.has(buyerId) && !blockedIds.has(sellerId);
  return useUnreadStore(({ conversations }) => conversations.filter(isCounted).length);
}
