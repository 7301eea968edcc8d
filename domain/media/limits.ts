import { SECOND } from '../time/durations';

export const PHOTO_LIMITS = {
  /** The longest side to which the app resizes a photo. */
  storedSide: 2_000,
  /** Upper bounds that the server enforces. */
  maxSide: 4_096,
  maxBytes: 5_000_000,
  /** Maximum size of a picked file, before resizing. */
  maxSourceBytes: 50_000_000,
  thumbnailSide: 560,
} as const;

/** An upload fails when it reports no progress for this long. */
export const UPLOAD_IDLE_TIMEOUT_MS = 20 * SECOND;
