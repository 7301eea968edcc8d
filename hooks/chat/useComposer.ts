import { findMessageError } from '@/domain/chat/message';
import type { Conversation } from '@/domain/chat/types';
import { cleanParagraphs } from '@/domain/language/cleanText';
import { generateId } from '@/utils/generateId';
import { useOnline } from '../core/useOnline';
import { sendThroughOutbox } from './outbox';
import { getDraft, setDraft, useDraft } from './unsentStore';

export function useComposer(conversation: Conversation, userId: string) {
  const isOnline = useOnline();
  const draft = useDraft(conversation.id);
  const cleanedDraft = cleanParagraphs(draft);
  const canSendText = (text: string) => isOnline && text !== '' && !findMessageError(text);

  function sendDraft() {
    // Reads the store, not `draft`, so that presses before the next render find it empty.
    const text = cleanParagraphs(getDraft(conversation.id));
    if (!canSendText(text)) return;
    void sendThroughOutbox(conversation, userId, { id: generateId(), text });
    setDraft(conversation.id, '');
  }

  return {
    draft,
    error: findMessageError(cleanedDraft),
    canSend: canSendText(cleanedDraft),
    changeDraft: (text: string) => setDraft(conversation.id, text),
    sendDraft,
  };
}
