import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { AppError } from '@/domain/errors/AppError';
import { PHOTO_LIMITS } from '@/domain/media/limits';
import { getDecodeErrorCode, type PickedFile, validateFileSize } from '@/domain/media/pickedFile';

const JPEG_QUALITY = 0.85;
const MAX_SIZE = { maxWidth: PHOTO_LIMITS.storedSide, maxHeight: PHOTO_LIMITS.storedSide };

async function decodePhoto(file: PickedFile) {
  const context = ImageManipulator.manipulate(file.uri, MAX_SIZE);
  try {
    const image = await context.renderAsync();
    if (Platform.OS !== 'web') return image;
    // Browsers encode transparent pixels as black. `extent` exists only on web.
    context.extent({ width: image.width, height: image.height, backgroundColor: 'white' });
    image.release();
    return await context.renderAsync();
  } catch (cause) {
    throw new AppError(getDecodeErrorCode(file), {}, { cause });
  } finally {
    context.release();
  }
}

/**
 * Re-encodes `file` as a resized JPEG and returns its temporary URI. Re-encoding applies the EXIF
 * orientation and drops all metadata, including GPS tags.
 */
export async function encodePhoto(file: PickedFile): Promise<string> {
  const sizeError = validateFileSize(file);
  if (sizeError) throw sizeError;
  const image = await decodePhoto(file);
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image.release();
  }
}
