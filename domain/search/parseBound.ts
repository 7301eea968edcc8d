import { AppError } from '../errors/AppError';
import { LISTING_LIMITS } from '../listings/limits';
import { parseShekels } from '../money/parseShekels';
import { plainText } from '../safety/plainText';

/** One end of a range filter. `value` is null for empty or invalid text. */
interface ParsedBound {
  value: number | null;
  error?: AppError;
}

export function parsePriceBound(text: string): ParsedBound {
  const parsed = parseShekels(text);
  if (parsed.ok) return { value: parsed.value };
  if (parsed.reason === 'empty') return { value: null };
  return { value: null, error: new AppError(`common.errors.price.${parsed.reason}`) };
}

export function parseYearBound(text: string, now: Date): ParsedBound {
  const digits = plainText(text).plain.trim();
  if (digits === '') return { value: null };
  if (!/^\d{4}$/.test(digits))
    return { value: null, error: new AppError('search.errors.yearFormat') };

  const year = Number(digits);
  const limits = { min: LISTING_LIMITS.minYear, max: now.getFullYear() + 1 };
  return year >= limits.min && year <= limits.max
    ? { value: year }
    : { value: null, error: new AppError('search.errors.yearOutOfRange', limits) };
}
