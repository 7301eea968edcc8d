export const PHOTO_LIMITS = {
  /** The longest side to which the app resizes a photo. */
  storedSide: 2_000,
  /** The most that the server accepts. */
  maxSide: 4_096,
  maxBytes: 5_000_000,
  thumbnailSide: 560,
} as const;
