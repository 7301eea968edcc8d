import type { MediaStore, UploadOptions } from '@/domain/media/MediaStore';
import type { LocalAdapterContext } from '../LocalAdapterContext';
import { createFileServerClient } from './createFileServerClient';
import { getStoredUrlPrefix, parseMediaPath } from './mediaUrls';

/** Resolves to the HTTP status. Uses `XMLHttpRequest` because `fetch` has no upload progress. */
function putBlob(
  url: string,
  headers: Record<string, string>,
  blob: Blob,
  { onProgress, signal }: UploadOptions,
): Promise<number> {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onload = () => resolve(request.status);
    request.onerror = () => reject(new Error(`PUT ${url} failed with a network error.`));
    request.onabort = () => reject(new Error(`PUT ${url} was aborted.`));
    signal?.addEventListener('abort', () => request.abort());
    request.send(blob);
  });
}

/** Browsers have no document directory, so this adapter stores files on the file server only. */
export function createLocalMedia(context: LocalAdapterContext): MediaStore {
  const server = createFileServerClient(context);
  return {
    async put({ uri }, path, options = {}) {
      const blob = await (await fetch(uri)).blob();
      const status = await putBlob(server.getRequestUrl(path), server.getHeaders(), blob, options);
      if (status !== 201) throw new Error(`PUT ${path} returned status ${status}.`);
      return getStoredUrlPrefix(context.serverUrl) + path;
    },

    async remove(url) {
      const path = parseMediaPath(context.serverUrl, url);
      if (path) await server.deleteFile(path);
    },

    resolveUrl: server.resolveUrl,
  };
}
