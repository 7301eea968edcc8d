import { create } from 'zustand';
import { getUnsentTextEntry, type MessageDraft } from '@/domain/chat/storageEntries';
import type { OutboxMessage } from '@/domain/chat/timeline';
import type { Unsubscribe } from '@/types/Observer';
import { getServices } from '../core/services';
import { showError } from '../shell/useToast';

interface UnsentState {
  drafts: MessageDraft[];
  /** Oldest first. */
  outbox: OutboxMessage[];
}

export const useUnsentStore = create<UnsentState>(() => ({ drafts: [], outbox: [] }));

const selectDraft = ({ drafts }: UnsentState, conversationId: string) =>
  drafts.find((draft) => draft.conversationId === conversationId)?.text ?? '';

export const getDraft = (conversationId: string): string =>
  selectDraft(useUnsentStore.getState(), conversationId);

export const useDraft = (conversationId: string): string =>
  useUnsentStore((state) => selectDraft(state, conversationId));

export function setDraft(conversationId: string, text: string): void {
  useUnsentStore.setState(({ drafts }) => {
    const otherDrafts = drafts.filter((draft) => draft.conversationId !== conversationId);
    return { drafts: text ? [{ conversationId, text }, ...otherDrafts] : otherDrafts };
  });
}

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
  let hasShownError = false;

  // Runs on every keystroke, so a full storage is reported only once.
  async function writeState({ drafts, outbox }: UnsentState) {
    const messages = outbox.map(({ delivery: _delivery, error: _error, ...message }) => message);
    try {
      if (drafts.length === 0 && messages.length === 0) await storage.remove(entry);
      else await storage.write(entry, { drafts, messages });
    } catch (error) {
      if (!hasShownError) showError(error);
      hasShownError = true;
    }
  }

  void storage.read(entry).then((stored) => {
    if (!isActive) return;
    const failedMessages = (stored?.messages ?? []).map((message): OutboxMessage => ({
      ...message,
      delivery: 'failed',
    }));
    unsubscribe = useUnsentStore.subscribe(writeState);
    useUnsentStore.setState(({ drafts, outbox }) => ({
      drafts: [...drafts, ...(stored?.drafts ?? [])],
      outbox: [...failedMessages, ...outbox],
    }));
  });

  return () => {
    isActive = false;
    unsubscribe?.();
    useUnsentStore.setState({ drafts: [], outbox: [] });
  };
}
