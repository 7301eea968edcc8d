import { AppError } from '@/domain/errors/AppError';
import { UPLOAD_IDLE_TIMEOUT_MS } from '@/domain/media/limits';
import type { MediaStore, UploadOptions } from '@/domain/media/MediaStore';

/** Calls `media.put`, and aborts it after `UPLOAD_IDLE_TIMEOUT_MS` without progress. */
export async function uploadWithTimeout(
  media: MediaStore,
  { uri, path }: { uri: string; path: string },
  { onProgress, signal }: Required<UploadOptions>,
): Promise<string> {
  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  signal.addEventListener('abort', abortUpload);
  if (signal.aborted) abortUpload();
  let timer = setTimeout(abortUpload, UPLOAD_IDLE_TIMEOUT_MS);

  function handleProgress(fraction: number) {
    clearTimeout(timer);
    timer = setTimeout(abortUpload, UPLOAD_IDLE_TIMEOUT_MS);
    onProgress(fraction);
  }

  try {
    return await media.put({ uri }, path, {
      onProgress: handleProgress,
      signal: controller.signal,
    });
  } catch (cause) {
    const hasTimedOut = controller.signal.aborted && !signal.aborted;
    throw new AppError(`sell.errors.upload.${hasTimedOut ? 'timeout' : 'failed'}`, {}, { cause });
  } finally {
    clearTimeout(timer);
  }
}
