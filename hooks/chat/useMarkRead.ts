import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { isUnread } from '@/domain/chat/conversation';
import type { Conversation } from '@/domain/chat/types';
import { toAppError } from '@/domain/errors/toAppError';
import { loadLazyServices } from '../core/services';
import { useInForeground } from '../core/useInForeground';
import { useOnline } from '../core/useOnline';
import { useVisibleConversationId } from './useVisibleConversationId';

/** Marks `conversation` as read by `userId` whenever it is visible and unread. */
export function useMarkRead(conversation: Conversation, userId: string): void {
  const isFocused = useIsFocused();
  const isInForeground = useInForeground();
  const isOnline = useOnline();
  const isVisible = isFocused && isInForeground;
  const { id } = conversation;

  useEffect(() => {
    if (!isVisible) return;
    useVisibleConversationId.setState(id);
    return () => useVisibleConversationId.setState((current) => (current === id ? null : current));
  }, [id, isVisible]);

  useEffect(() => {
    if (!isVisible || !isOnline || !isUnread(conversation, userId)) return;
    loadLazyServices()
      .then(({ chat }) => chat.markConversationRead(conversation.id))
      .catch(toAppError);
  }, [conversation, userId, isVisible, isOnline]);
}
