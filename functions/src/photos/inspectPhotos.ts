import pMap from 'p-map';
import {
  getApprovedContent,
  type PhotoRejectionReason,
  type Rejection,
} from '@/domain/listings/review';
import type { Listing } from '@/domain/listings/types';
import type { ServerMediaStore } from '@/domain/media/MediaStore';
import type { Fingerprint } from './fingerprint';
import { inspectImage } from './inspectImage';
import { locatePhoto, writeThumbnail } from './photoFiles';

/** Bounds the memory that decoded photos occupy. */
const PHOTO_CONCURRENCY = 3;

export interface FingerprintedPhoto {
  photoUrl: string;
  fingerprint: Fingerprint;
}

export interface PhotoInspection {
  rejections: Rejection[];
  /** The valid photos that the listing's approved content does not include. */
  newPhotos: FingerprintedPhoto[];
  thumbUrl: string | null;
}

type PhotoResult =
  { fingerprint: Fingerprint; thumbUrl: string | null } | { reason: PhotoRejectionReason };

async function inspectPhoto(
  media: ServerMediaStore,
  sellerId: string,
  photoUrl: string,
  isCover: boolean,
): Promise<PhotoResult> {
  const location = locatePhoto(media, sellerId, photoUrl);
  const bytes = location && (await media.read(location.path));
  if (!bytes) return { reason: 'photoMissing' };
  const result = await inspectImage(bytes);
  if ('reason' in result) return result;
  return { ...result, thumbUrl: isCover ? await writeThumbnail(media, location, bytes) : null };
}

/**
 * Validates `photoUrls` for a revision of `listing` and stores the cover's thumbnail. Paths are
 * write-once, so an approved photo is read again only when it becomes the cover.
 */
export async function inspectPhotos(
  media: ServerMediaStore,
  listing: Listing,
  photoUrls: string[],
): Promise<PhotoInspection> {
  const approvedUrls = getApprovedContent(listing)?.photoUrls ?? [];
  const photosToRead = photoUrls
    .map((photoUrl, photoIndex) => ({
      photoUrl,
      photoIndex,
      isNew: !approvedUrls.includes(photoUrl),
      isNewCover: photoIndex === 0 && photoUrl !== approvedUrls[0],
    }))
    .filter(({ isNew, isNewCover }) => isNew || isNewCover);
  const photos = await pMap(
    photosToRead,
    async (photo) => ({
      ...photo,
      result: await inspectPhoto(media, listing.sellerId, photo.photoUrl, photo.isNewCover),
    }),
    { concurrency: PHOTO_CONCURRENCY },
  );

  const inspection: PhotoInspection = { rejections: [], newPhotos: [], thumbUrl: listing.thumbUrl };
  for (const { photoUrl, photoIndex, isNew, isNewCover, result } of photos) {
    if ('reason' in result) {
      inspection.rejections.push({ reason: result.reason, photoIndex });
      continue;
    }
    if (isNew) inspection.newPhotos.push({ photoUrl, fingerprint: result.fingerprint });
    if (isNewCover) inspection.thumbUrl = result.thumbUrl;
  }
  return inspection;
}
