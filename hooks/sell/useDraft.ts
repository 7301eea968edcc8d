import { useEffect, useRef, useState } from 'react';
import { createStore, useStore } from 'zustand';
import type { AppError } from '@/domain/errors/AppError';
import { toAppError } from '@/domain/errors/toAppError';
import type { ListingDraft } from '@/domain/sell/draft';
import type { DraftPhoto, ListingForm } from '@/domain/sell/listingForm';
import { deleteDraftDirectory, type OpenedDraft, writeDraft } from './draftStorage';

export type DraftEditor = ReturnType<typeof useDraft>;

/** Holds the open draft and writes it to device storage after every change. */
export function useDraft({ directory, draft: initialDraft }: OpenedDraft) {
  const [store] = useState(() => createStore(() => initialDraft));
  const [storageError, setStorageError] = useState<AppError | null>(null);
  // Stops pending photo imports from overwriting a draft that was submitted or reopened.
  const isOpen = useRef(false);

  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  /** Never rejects. A failed write is reported in `storageError`. */
  async function updateDraft(changes: Partial<ListingDraft>): Promise<void> {
    if (!isOpen.current) return;
    store.setState(changes);
    try {
      await writeDraft(directory, store.getState());
      setStorageError(null);
    } catch (error) {
      setStorageError(toAppError(error));
    }
  }

  function updateForm(changes: Partial<ListingForm>): void {
    void updateDraft({ form: { ...store.getState().form, ...changes } });
  }

  function updatePhotos(update: (photos: DraftPhoto[]) => DraftPhoto[]): void {
    updateForm({ photos: update(store.getState().form.photos) });
  }

  /** Deletes the stored draft and ignores all later updates. */
  async function deleteDraft(): Promise<void> {
    isOpen.current = false;
    await deleteDraftDirectory(directory).catch(toAppError);
  }

  return {
    directory,
    draft: useStore(store),
    /** Returns the current draft, for use after an `await`. */
    getDraft: store.getState,
    storageError,
    updateDraft,
    updateForm,
    updatePhotos,
    deleteDraft,
  };
}
