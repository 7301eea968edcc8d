import type { RateLimit } from '../limits/quota';
import { DAY } from '../time/durations';

export const LISTING_LIMITS = {
  minPhotos: 1,
  maxPhotos: 10,
  minPriceIls: 1_000,
  maxPriceIls: 5_000_000,
  minYear: 1850,
  brandLength: 40,
  modelLength: 60,
  referenceLength: 40,
  descriptionLength: 2_000,
  stockNumberLength: 30,
} as const;

export const NEW_LISTING_RATE_LIMIT: RateLimit = {
  name: 'newListings',
  max: 200,
  windowMs: DAY,
  error: 'listings.errors.tooManyListings',
};

export const EDIT_RATE_LIMIT: RateLimit = {
  name: 'listingEdits',
  max: 1_000,
  windowMs: DAY,
  error: 'listings.errors.tooManyEdits',
};

/** Each pause and resume is sent to every online device. Limiting resumes bounds both. */
export const RESUME_RATE_LIMIT: RateLimit = {
  name: 'listingResumes',
  max: 2_000,
  windowMs: DAY,
  error: 'listings.errors.tooManyResumes',
};
