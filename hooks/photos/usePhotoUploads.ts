import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { AppError } from '@/domain/errors/AppError';
import { toAppError } from '@/domain/errors/toAppError';
import type { DraftPhoto } from '@/domain/sell/listingForm';
import { getDraftPhotoPath } from '@/domain/sell/storageEntries';
import { type LazyServices, loadLazyServices } from '../core/services';
import { subscribeWhenLoaded } from '../core/subscribeWhenLoaded';
import { useOnline } from '../core/useOnline';
import type { DraftEditor } from '../sell/useDraft';

export type UploadState =
  { status: 'uploaded' } | { status: 'failed' } | { status: 'uploading'; fraction: number };

/** Uploads the draft's photos one at a time. Failed uploads restart on retry or on reconnection. */
export function usePhotoUploads(userId: string, { directory, draft, updatePhotos }: DraftEditor) {
  const [errorsById, setErrorsById] = useState<Record<string, AppError | undefined>>({});
  const [progress, setProgress] = useState<{ id: string; fraction: number } | null>(null);
  // Only these are safe to delete. A submission that seemed to fail may still have been stored.
  const unsubmittedUrls = useRef(new Set<string>());
  const { photos } = draft.form;
  const activeId = photos.find(({ id, url }) => !url && !errorsById[id])?.id;

  const uploadPhoto = useEffectEvent(
    async (services: LazyServices, id: string, signal: AbortSignal) => {
      try {
        const url = await services.photos.uploadPhoto(userId, getDraftPhotoPath(directory, id), {
          signal,
          onProgress: (fraction) => setProgress({ id, fraction }),
        });
        unsubmittedUrls.current.add(url);
        updatePhotos((current) =>
          current.map((photo) =>
            photo.id === id ? { ...photo, url, uploadedAt: new Date() } : photo,
          ),
        );
      } catch (cause) {
        if (signal.aborted) return;
        const error = toAppError(cause);
        setProgress(null);
        setErrorsById((previous) => ({ ...previous, [id]: error }));
      }
    },
  );

  useEffect(() => {
    if (!activeId) return;
    return subscribeWhenLoaded((services) => {
      const controller = new AbortController();
      void uploadPhoto(services, activeId, controller.signal);
      return () => controller.abort();
    });
  }, [activeId]);

  useEffect(() => useOnline.subscribe((isOnline) => isOnline && setErrorsById({})), []);

  function getUploadState({ id, url }: DraftPhoto): UploadState {
    if (url) return { status: 'uploaded' };
    if (errorsById[id]) return { status: 'failed' };
    return { status: 'uploading', fraction: progress?.id === id ? progress.fraction : 0 };
  }

  async function deletePhotoFiles({ id, url }: DraftPhoto): Promise<void> {
    const services = await loadLazyServices();
    await services.photos.local.deleteFile(getDraftPhotoPath(directory, id));
    if (url && unsubmittedUrls.current.has(url)) await services.photos.removeUpload(url);
  }

  function removePhoto(photo: DraftPhoto): void {
    updatePhotos((current) => current.filter(({ id }) => id !== photo.id));
    // Failure is ignored, because a server job deletes unreferenced uploads.
    if (photo.isLocal) deletePhotoFiles(photo).catch(() => undefined);
  }

  return {
    isUploading: activeId !== undefined,
    firstError: photos.map(({ id }) => errorsById[id]).find(Boolean) ?? null,
    getUploadState,
    removePhoto,
    retryUpload: (id: string) => setErrorsById((previous) => ({ ...previous, [id]: undefined })),
    retryAllUploads: () => setErrorsById({}),
    /** Call before submitting. `removePhoto` then leaves the current uploads on the server. */
    retainUploads: () => unsubmittedUrls.current.clear(),
  };
}
