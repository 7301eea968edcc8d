import { basename } from 'node:path/posix';
import sharp from 'sharp';
import { AppError } from '@/domain/errors/AppError';
import { PHOTO_LIMITS } from '@/domain/media/limits';
import type { ServerMediaStore } from '@/domain/media/MediaStore';
import { getPhotoPath, getThumbnailPath } from '@/domain/media/paths';
import { isDocumentId } from '@/domain/storage/ids';
import type { Server } from '../core/server';

export function requireMedia({ media }: Server): ServerMediaStore {
  if (!media) throw new AppError('listings.errors.unavailable');
  return media;
}

/** Maps a device-specific `url` to the store's own. An unknown `url` is returned unchanged. */
export function canonicalizePhotoUrl(media: ServerMediaStore, url: string): string {
  const path = media.parsePath(url);
  return path ? media.getUrl(path) : url;
}

interface PhotoLocation {
  photoId: string;
  path: string;
  thumbnailPath: string;
}

/** Returns null unless `url` maps to a file in the photo directory of `sellerId`. */
export function locatePhoto(
  media: ServerMediaStore,
  sellerId: string,
  url: string,
): PhotoLocation | null {
  const path = media.parsePath(url);
  if (!path) return null;
  const photoId = basename(path, '.jpg');
  if (!isDocumentId(photoId) || path !== getPhotoPath(sellerId, photoId)) return null;
  return { photoId, path, thumbnailPath: getThumbnailPath(sellerId, photoId) };
}

/** Stores a thumbnail of `bytes` and returns its URL. */
export async function writeThumbnail(
  media: ServerMediaStore,
  { thumbnailPath }: PhotoLocation,
  bytes: Uint8Array,
): Promise<string> {
  const sidePx = PHOTO_LIMITS.thumbnailSide;
  const thumbnail = await sharp(bytes)
    .autoOrient()
    .resize(sidePx, sidePx, { fit: 'outside', withoutEnlargement: true })
    .webp()
    .toBuffer();
  await media.write(thumbnailPath, thumbnail);
  return media.getUrl(thumbnailPath);
}
