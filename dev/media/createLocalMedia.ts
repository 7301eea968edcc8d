import { File, Paths } from 'expo-file-system';
import type { MediaStore } from '@/domain/media/MediaStore';
import type { LocalAdapterContext } from '../LocalAdapterContext';
import { createFileServerClient } from './createFileServerClient';
import { DEVICE_MEDIA_DIRECTORY, parseMediaPath } from './mediaUrls';

/**
 * Stores files in the document directory and returns file URLs. The file server receives a copy,
 * which the safety check and other devices read.
 */
export function createLocalMedia(context: LocalAdapterContext): MediaStore {
  const server = createFileServerClient(context);
  const documentDirectory = Paths.document;
  const getDeviceFile = (path: string) => new File(documentDirectory, DEVICE_MEDIA_DIRECTORY, path);

  return {
    async put({ uri }, path, { onProgress, signal } = {}) {
      const source = new File(uri);
      const { status } = await source.upload(server.getRequestUrl(path), {
        httpMethod: 'PUT',
        headers: server.getHeaders(),
        sessionType: 'foreground',
        onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
        signal,
      });
      if (status !== 201) throw new Error(`PUT ${path} returned status ${status}.`);

      const destination = getDeviceFile(path);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      await source.copy(destination);
      return destination.uri;
    },

    async remove(url) {
      const path = parseMediaPath(context.serverUrl, url);
      if (!path) return;
      await server.deleteFile(path);
      const file = getDeviceFile(path);
      if (file.exists) file.delete();
    },

    resolveUrl(url) {
      const path = parseMediaPath(context.serverUrl, url);
      const file = path ? getDeviceFile(path) : null;
      return file?.exists ? file.uri : server.resolveUrl(url);
    },
  };
}
