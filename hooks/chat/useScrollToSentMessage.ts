import { useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';
import type { TimelineItem } from '@/domain/chat/timeline';

/** Returns a ref for an inverted list, which scrolls to `newestItem` when `userId` sent it. */
export function useScrollToSentMessage(newestItem: TimelineItem | undefined, userId: string) {
  const listRef = useRef<FlatList<TimelineItem>>(null);
  const sentMessageId = newestItem?.senderId === userId ? newestItem.id : null;
  useEffect(() => {
    if (sentMessageId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [sentMessageId]);
  return listRef;
}
