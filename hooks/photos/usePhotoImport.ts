import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { AppError } from '@/domain/errors/AppError';
import { toAppError } from '@/domain/errors/toAppError';
import { LISTING_LIMITS } from '@/domain/listings/limits';
import type { PickedFile } from '@/domain/media/pickedFile';
import { getDraftPhotoPath } from '@/domain/sell/storageEntries';
import { generateId } from '@/utils/generateId';
import { type LazyServices, loadLazyServices } from '../core/services';
import { subscribeWhenLoaded } from '../core/subscribeWhenLoaded';
import type { DraftEditor } from '../sell/useDraft';

export interface ImportFailure {
  fileName?: string | null;
  error: AppError;
}

/** Adds files from the library or the camera to the draft, up to `LISTING_LIMITS.maxPhotos`. */
export function usePhotoImport({ directory, getDraft, updateDraft, updatePhotos }: DraftEditor) {
  const [pendingCount, setPendingCount] = useState(0);
  const [skippedCount, setSkippedCount] = useState(0);
  const [failures, setFailures] = useState<ImportFailure[]>([]);
  const isPicking = useRef(false);

  const getRemainingCount = () => LISTING_LIMITS.maxPhotos - getDraft().form.photos.length;

  function clearReport(): void {
    setSkippedCount(0);
    setFailures([]);
  }

  async function importFile(file: PickedFile): Promise<void> {
    try {
      const id = generateId();
      const services = await loadLazyServices();
      await services.photos.importPhoto(file, getDraftPhotoPath(directory, id));
      updatePhotos((photos) => [...photos, { id, url: null, isLocal: true, uploadedAt: null }]);
    } catch (cause) {
      const failure = { fileName: file.fileName, error: toAppError(cause) };
      setFailures((previous) => [...previous, failure]);
    }
  }

  /** Sequential, which keeps the selection order and only one decoded image in memory. */
  async function importFiles(files: PickedFile[]): Promise<void> {
    clearReport();
    for (const [index, file] of files.entries()) {
      const unprocessedCount = files.length - index;
      if (getRemainingCount() <= 0) {
        setSkippedCount(unprocessedCount);
        break;
      }
      setPendingCount(Math.min(unprocessedCount, getRemainingCount()));
      await importFile(file);
    }
    setPendingCount(0);
  }

  async function importSelection(readFiles: (services: LazyServices) => Promise<PickedFile[]>) {
    if (isPicking.current) return;
    isPicking.current = true;
    // Stored before the picker opens, because Android may kill the app behind it.
    await updateDraft({ isPickerOpen: true });
    try {
      await importFiles(await readFiles(await loadLazyServices()));
    } catch (cause) {
      setFailures([{ error: toAppError(cause) }]);
    }
    isPicking.current = false;
    await updateDraft({ isPickerOpen: false });
  }

  const importPendingSelection = useEffectEvent(() => {
    if (getDraft().isPickerOpen)
      void importSelection(({ photos }) => photos.library.readPendingFiles());
  });
  useEffect(() => subscribeWhenLoaded(() => importPendingSelection()), []);

  return {
    pendingCount,
    /** The number of files in the last selection that exceeded the limit. */
    skippedCount,
    failures,
    clearReport,
    importFiles,
    openLibrary: () =>
      importSelection(({ photos }) => photos.library.pickFiles(getRemainingCount())),
  };
}
