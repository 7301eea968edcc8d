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
