import { AppError } from '@/domain/errors/AppError';
import type { UploadOptions } from '@/domain/media/MediaStore';
import { getPhotoPath } from '@/domain/media/paths';
import type { PickedFile } from '@/domain/media/pickedFile';
import { generateId } from '@/utils/generateId';
import type { Backend } from '../firebase/connectBackend';
import { encodePhoto } from './encodePhoto';
import { localPhotos } from './localPhotos';
import { photoLibrary } from './photoLibrary';
import { uploadWithTimeout } from './uploadWithTimeout';

export function createPhotosService({ adapters: { media } }: Backend) {
  return {
    library: photoLibrary,
    local: localPhotos,

    /** Re-encodes `file` and stores it on the device at `localPath`. */
    async importPhoto(file: PickedFile, localPath: string): Promise<void> {
      const temporaryUri = await encodePhoto(file);
      try {
        await localPhotos.saveFile(temporaryUri, localPath);
      } catch (cause) {
        throw new AppError('common.errors.storageFull', {}, { cause });
      }
    },

    /** Uploads the file at `localPath` and returns its URL. */
    async uploadPhoto(userId: string, localPath: string, options: Required<UploadOptions>) {
      if (!media) throw new AppError('sell.errors.upload.unavailable');
      const uri = await localPhotos.readUri(localPath);
      if (!uri) throw new AppError('sell.errors.upload.fileMissing');
      // Paths are write-once and a failed attempt may have been stored, so each gets a new path.
      return uploadWithTimeout(media, { uri, path: getPhotoPath(userId, generateId()) }, options);
    },

    removeUpload: async (url: string) => media?.remove(url),
  };
}
