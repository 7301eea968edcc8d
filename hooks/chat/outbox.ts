import type { OutboxMessage } from '@/domain/chat/timeline';
import type { Conversation } from '@/domain/chat/types';
import { toAppError } from '@/domain/errors/toAppError';
import { requestPushPermission } from '../alerts/requestPushPermission';
import { loadLazyServices } from '../core/services';
import { useUnsentStore } from './unsentStore';

function updateOutbox(transform: (outbox: OutboxMessage[]) => OutboxMessage[]) {
  useUnsentStore.setState(({ outbox }) => ({ outbox: transform(outbox) }));
}

export function removeFromOutbox(id: string): void {
  updateOutbox((outbox) => outbox.filter((message) => message.id !== id));
}

/** Shows the message immediately and writes it. To retry a failed message, pass its `id` again. */
export async function sendThroughOutbox(
  conversation: Conversation,
  senderId: string,
  { id, text }: Pick<OutboxMessage, 'id' | 'text'>,
): Promise<void> {
  const attempt: OutboxMessage = {
    id,
    text,
    conversationId: conversation.id,
    createdAt: new Date(),
    delivery: 'sending',
  };
  updateOutbox((outbox) => [...outbox.filter((message) => message.id !== id), attempt]);
  try {
    const { chat } = await loadLazyServices();
    await chat.sendMessage({ id, text, conversation, senderId });
    removeFromOutbox(id);
    requestPushPermission();
  } catch (error) {
    const failure: OutboxMessage = { ...attempt, delivery: 'failed', error: toAppError(error) };
    updateOutbox((outbox) => outbox.map((message) => (message === attempt ? failure : message)));
  }
}
