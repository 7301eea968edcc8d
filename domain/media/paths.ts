/** Root directory of a user's uploads and their thumbnails. */
export const getUserDirectory = (userId: string): string => `users/${userId}/`;

export const getPhotoPath = (userId: string, photoId: string): string =>
  `${getUserDirectory(userId)}photos/${photoId}.jpg`;

/** Written only by the server. */
export const getThumbnailPath = (userId: string, photoId: string): string =>
  `${getUserDirectory(userId)}thumbs/${photoId}.webp`;
