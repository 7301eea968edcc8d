import type { ServerMediaStore } from '@/domain/media/MediaStore';
import { getPhotoPath } from '@/domain/media/paths';
import { generateId } from './generateId';

/** Stores `bytes` under the photo directory of `userId` and returns the URL. */
export async function addPhoto(media: ServerMediaStore, userId: string, bytes: Uint8Array) {
  const path = getPhotoPath(userId, generateId());
  await media.write(path, bytes);
  return media.getUrl(path);
}
