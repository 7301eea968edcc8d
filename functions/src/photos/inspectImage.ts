import parseExif from 'exif-reader';
import sharp, { type Metadata } from 'sharp';
import type { PhotoRejectionReason } from '@/domain/listings/review';
import { PHOTO_LIMITS } from '@/domain/media/limits';
import { type Fingerprint, fingerprintPhoto } from './fingerprint';

const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];

type ImageInspection = { fingerprint: Fingerprint } | { reason: PhotoRejectionReason };

function hasGpsTag({ exif, xmp }: Metadata): boolean {
  const hasExifGps = exif !== undefined && parseExif(exif).GPSInfo !== undefined;
  const hasXmpGps = xmp !== undefined && xmp.includes('GPSLatitude');
  return hasExifGps || hasXmpGps;
}

/** Validates the untrusted `bytes` and fingerprints them. */
export async function inspectImage(bytes: Uint8Array): Promise<ImageInspection> {
  if (bytes.length > PHOTO_LIMITS.maxBytes) return { reason: 'photoTooLarge' };
  try {
    // `metadata` reads only the header, so the pixel count is checked before any decoding.
    const metadata = await sharp(bytes, { limitInputPixels: false }).metadata();
    if (!SUPPORTED_FORMATS.includes(metadata.format)) return { reason: 'photoUnreadable' };
    if (Math.max(metadata.width, metadata.height) > PHOTO_LIMITS.maxSide)
      return { reason: 'photoTooLarge' };
    if (hasGpsTag(metadata)) return { reason: 'photoHasGps' };
    return { fingerprint: await fingerprintPhoto(bytes) };
  } catch {
    // sharp and exif-reader throw untyped errors on malformed input.
    return { reason: 'photoUnreadable' };
  }
}
