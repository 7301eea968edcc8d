import { AppError } from '../errors/AppError';
import { PHOTO_LIMITS } from './limits';

/** A file from the library or the camera. Platforms may omit any of the metadata. */
export interface PickedFile {
  uri: string;
  fileName?: string | null;
  fileSize?: number;
  mimeType?: string;
}

const BYTES_PER_MEGABYTE = 1_000_000;

const isHeic = ({ fileName, mimeType }: PickedFile): boolean =>
  /\.hei[cf]$/i.test(fileName ?? '') || /^image\/hei[cf]/.test(mimeType ?? '');

/** Checks the size of `file` before it is decoded. */
export function validateFileSize({ fileSize }: PickedFile): AppError | null {
  if (fileSize === 0) return new AppError('sell.errors.file.empty');
  if (fileSize && fileSize > PHOTO_LIMITS.maxSourceBytes) {
    const maxMegabytes = PHOTO_LIMITS.maxSourceBytes / BYTES_PER_MEGABYTE;
    return new AppError('sell.errors.file.tooLarge', { maxMegabytes });
  }
  return null;
}

/** Returns the most likely reason that decoding `file` failed. */
export function getDecodeErrorCode(file: PickedFile) {
  if (isHeic(file)) return 'sell.errors.file.heic';
  if (file.mimeType?.startsWith('image/')) return 'sell.errors.file.unreadable';
  return 'sell.errors.file.notImage';
}
