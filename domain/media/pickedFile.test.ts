import { PHOTO_LIMITS } from './limits';
import { getDecodeErrorCode, validateFileSize } from './pickedFile';

const uri = 'file:///picked';

test.each([1, PHOTO_LIMITS.maxSourceBytes, undefined])('a file size of %s is valid', (fileSize) => {
  expect(validateFileSize({ uri, fileSize })).toBeNull();
});

test.each([
  [0, 'empty'],
  [PHOTO_LIMITS.maxSourceBytes + 1, 'tooLarge'],
])('a file size of %s is rejected as %s', (fileSize, reason) => {
  expect(validateFileSize({ uri, fileSize })?.code).toBe(`sell.errors.file.${reason}`);
});

test.each([
  ['IMG_0412.HEIC', '', 'heic'],
  [null, 'image/heif', 'heic'],
  ['dial.jpg', 'image/jpeg', 'unreadable'],
  ['warranty.pdf', 'application/pdf', 'notImage'],
  ['clasp.mov', 'video/quicktime', 'notImage'],
  ['notes', '', 'notImage'],
])('a decode failure of %s (%s) is reported as %s', (fileName, mimeType, reason) => {
  expect(getDecodeErrorCode({ uri, fileName, mimeType })).toBe(`sell.errors.file.${reason}`);
});
