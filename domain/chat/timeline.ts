import type { AppError } from '../errors/AppError';
import { israelDay } from '../time/israel';
import type { UnsentMessage } from './storageEntries';
import type { Message, ObservedMessage } from './types';

export type DeliveryStatus = 'sending' | 'sent' | 'failed';

export interface OutboxMessage extends UnsentMessage {
  delivery: Exclude<DeliveryStatus, 'sent'>;
  /** The cause of a failure. Absent for a message restored from storage. */
  error?: AppError;
}

export interface TimelineItem extends Pick<
  Message,
  'id' | 'senderId' | 'text' | 'offerId' | 'sentAt'
> {
  delivery: DeliveryStatus;
  error?: AppError;
  isFirstOfDay: boolean;
}

/**
 * Merges `messages` (newest first) with the `outbox` of `userId` (oldest first) into one list,
 * newest first. An offer appears only once it is committed.
 */
export function buildTimeline(
  messages: ObservedMessage[],
  outbox: OutboxMessage[],
  userId: string,
): TimelineItem[] {
  const committedIds = new Set(
    messages.filter(({ isCommitted }) => isCommitted).map(({ id }) => id),
  );
  const outboxIds = new Set(outbox.map(({ id }) => id));

  const unsentItems = outbox
    .filter(({ id }) => !committedIds.has(id))
    .map((message) => ({ ...message, senderId: userId, offerId: null, sentAt: message.createdAt }))
    .reverse();
  // An acknowledged text leaves the outbox before the subscription reports it as committed.
  const sentItems = messages
    .filter(({ id, kind, isCommitted }) => isCommitted || (kind === 'text' && !outboxIds.has(id)))
    .map((message) => ({ ...message, delivery: 'sent' as const }));

  const items = [...unsentItems, ...sentItems];
  const days = items.map(({ sentAt }) => israelDay(sentAt));
  return items.map((item, index) => ({ ...item, isFirstOfDay: days[index] !== days[index + 1] }));
}
