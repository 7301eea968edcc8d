/** Everything a user uploads, and everything the server makes from it, is under this folder. */
export const userFolder = (userId: string): string => `users/${userId}/`;

export const photoPath = (userId: string, photoId: string): string =>
  `${userFolder(userId)}photos/${photoId}.jpg`;

/** Written only by the server. */
export const thumbnailPath = (userId: string, photoId: string): string =>
  `${userFolder(userId)}thumbs/${photoId}.webp`;
