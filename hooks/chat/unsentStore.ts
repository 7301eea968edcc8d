import { create } from 'zustand';
import { getUnsentTextEntry } from '@/domain/chat/storageEntries';
import type { OutboxMessage } from '@/domain/chat/timeline';
import type { Unsubscribe } from '@/types/Observer';
import { getServices } from '../core/services';
import { showError } from '../shell/useToast';

interface UnsentState {
  /** Composer text by conversation id. */
  drafts: Record<string, string>;
  /** Oldest first. */
  outbox: OutboxMessage[];
}

export const useUnsentStore = create<UnsentState>(() => ({ drafts: {}, outbox: [] }));

export function setDraft(conversationId: string, text: string): void {
  const { [conversationId]: _previousText, ...otherDrafts } = useUnsentStore.getState().drafts;
  useUnsentStore.setState({
    drafts: text ? { ...otherDrafts, [conversationId]: text } : otherDrafts,
  });
}

export const getDraft = (conversationId: string): string =>
  useUnsentStore.getState().drafts[conversationId] ?? '';

/** Appends `sentence` unless the draft already contains it. */
export function appendToDraft(conversationId: string, sentence: string): void {
  const draft = getDraft(conversationId);
  if (!draft.includes(sentence)) setDraft(conversationId, `${draft} ${sentence}`.trim());
}

/**
 * Restores the drafts and outbox of `userId`, then persists every change. Restored messages count
 * as failed. Unsubscribing empties the store.
 */
export function persistUnsentText(userId: string): Unsubscribe {
  const { storage } = getServices();
  const entry = getUnsentTextEntry(userId);
  let isActive = true;
  let unsubscribe: Unsubscribe | undefined;

  function writeState({ drafts, outbox }: UnsentState) {
    const messages = outbox.map(({ delivery: _delivery, error: _error, ...message }) => message);
    storage.write(entry, { drafts, messages }).catch(showError);
  }

  void storage.read(entry).then((stored) => {
    if (!isActive) return;
    const failedMessages = (stored?.messages ?? []).map((message): OutboxMessage => ({
      ...message,
      delivery: 'failed',
    }));
    unsubscribe = useUnsentStore.subscribe(writeState);
    useUnsentStore.setState(({ drafts, outbox }) => ({
      drafts: { ...stored?.drafts, ...drafts },
      outbox: [...failedMessages, ...outbox],
    }));
  });

  return () => {
    isActive = false;
    unsubscribe?.();
    useUnsentStore.setState({ drafts: {}, outbox: [] });
  };
}
