import { AppError } from '../errors/AppError';
import { cleanLine, cleanParagraphs } from '../language/cleanText';
import { LISTING_LIMITS } from './limits';
import type { PublicTextField } from './review';

export type TextField = PublicTextField | 'stockNumber';

export const cleanFieldText = (field: TextField, text: string): string =>
  field === 'description' ? cleanParagraphs(text) : cleanLine(text);

/** Measures `text` after cleaning, as it will be stored. */
export function validateTextLength(field: TextField, text: string): AppError | null {
  const max = LISTING_LIMITS[`${field}Length`];
  const isTooLong = cleanFieldText(field, text).length > max;
  return isTooLong ? new AppError(`listings.errors.tooLong.${field}`, { max }) : null;
}

export function validateYear(year: number | null, now: Date): AppError | null {
  const range = { min: LISTING_LIMITS.minYear, max: now.getUTCFullYear() + 1 };
  const isValid = year === null || (year >= range.min && year <= range.max);
  return isValid ? null : new AppError('listings.errors.year', range);
}
