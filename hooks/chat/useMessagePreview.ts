import type { Conversation } from '@/domain/chat/types';
import { isolate } from '@/domain/language/bidi';
import type { Translate } from '@/locales/types';
import { useT } from '../language/useLanguage';
import { useUnsentStore } from './unsentStore';

function describeLastMessage(t: Translate, { lastMessage }: Conversation, userId: string): string {
  if (!lastMessage) return '';
  const isOwn = lastMessage.senderId === userId;
  if (lastMessage.text === null) return t(isOwn ? 'chat.sentOffer' : 'chat.receivedOffer');
  return isOwn ? t('chat.ownPreview', { text: isolate(lastMessage.text) }) : lastMessage.text;
}

export function useMessagePreview(conversation: Conversation, userId: string) {
  const t = useT();
  const hasFailedMessage = useUnsentStore(({ outbox }) =>
    outbox.some(
      ({ conversationId, delivery }) => conversationId === conversation.id && delivery === 'failed',
    ),
  );
  return { text: describeLastMessage(t, conversation, userId), hasFailedMessage };
}
