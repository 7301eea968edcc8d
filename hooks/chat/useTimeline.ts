import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/shallow';
import { CHAT_LIMITS } from '@/domain/chat/limits';
import { buildTimeline } from '@/domain/chat/timeline';
import type { Conversation, ObservedMessage } from '@/domain/chat/types';
import type { Offer } from '@/domain/offers/types';
import { removeFromOutbox } from './outbox';
import { useUnsentStore } from './unsentStore';
import { useCachedSubscription } from './useCachedSubscription';
import { useQueryLimit } from './useQueryLimit';

/** The messages, unsent messages and offers of `conversation`, newest first. */
export function useTimeline(conversation: Conversation, userId: string) {
  const { id } = conversation;
  const { maxCount, raiseLimit } = useQueryLimit(CHAT_LIMITS.messagePageSize);
  const messages = useCachedSubscription<ObservedMessage[]>(
    `messages ${id}`,
    ({ chat }, observer) => chat.watchMessages(id, maxCount, observer),
    maxCount,
  );
  // Every offer has a message, so the same limit covers all offers among `messages`.
  const offers = useCachedSubscription<Offer[]>(
    `offers ${id}`,
    (services, observer) => services.offers.watchOffers(conversation, maxCount, observer),
    maxCount,
  );
  const outbox = useUnsentStore(
    useShallow((state) => state.outbox.filter(({ conversationId }) => conversationId === id)),
  );

  // A write can be committed after its timeout, or without an acknowledgement before a restart.
  useEffect(() => {
    for (const unsent of outbox) {
      const message = messages.data?.find((candidate) => candidate.id === unsent.id);
      if (message?.isCommitted) removeFromOutbox(unsent.id);
    }
  }, [messages.data, outbox]);

  const items = useMemo(
    () => buildTimeline(messages.data ?? [], outbox, userId),
    [messages.data, outbox, userId],
  );

  return {
    items:
      messages.status === 'ready' || items.length > 0
        ? { status: 'ready' as const, data: items }
        : messages,
    offers: offers.data,
    loadOlder: () => raiseLimit(messages.data?.length ?? 0),
  };
}
