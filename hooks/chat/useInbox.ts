import { hasPendingOffer, type InboxFilter } from '@/domain/chat/inbox';
import { CHAT_LIMITS } from '@/domain/chat/limits';
import type { Conversation } from '@/domain/chat/types';
import { MINUTE } from '@/domain/time/durations';
import { useNow } from '../core/useNow';
import { useCachedSubscription } from './useCachedSubscription';
import { useQueryLimit } from './useQueryLimit';

export function useInbox(userId: string, filter: InboxFilter) {
  const now = useNow(MINUTE);
  const { maxCount, raiseLimit } = useQueryLimit(CHAT_LIMITS.inboxPageSize);
  const loaded = useCachedSubscription<Conversation[]>(
    `inbox ${filter}`,
    ({ chat }, observer) => chat.watchInbox(userId, filter, maxCount, observer),
    maxCount,
  );
  // The query also returns offers that have expired since the last expiry job.
  const conversations =
    loaded.status === 'ready' && filter === 'offers'
      ? {
          ...loaded,
          data: loaded.data.filter((conversation) => hasPendingOffer(conversation, now)),
        }
      : loaded;
  return { conversations, loadMore: () => raiseLimit(loaded.data?.length ?? 0) };
}
