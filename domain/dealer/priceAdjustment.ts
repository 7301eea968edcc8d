import { AppError } from '../errors/AppError';
import { LISTING_LIMITS } from '../listings/limits';
import { formatShekels } from '../money/formatShekels';
import { parseShekels } from '../money/parseShekels';

export const PRICE_DIRECTIONS = ['lower', 'raise'] as const;
export const PRICE_UNITS = ['percent', 'shekels'] as const;

export interface PriceAdjustmentForm {
  direction: (typeof PRICE_DIRECTIONS)[number];
  unit: (typeof PRICE_UNITS)[number];
  text: string;
}

export interface PriceAdjustment {
  unit: PriceAdjustmentForm['unit'];
  /** Negative for a reduction. */
  delta: number;
}

export const PERCENT_ROUNDING_ILS = 10;
const MAX_PERCENT = 90;
/** Accepts a decimal point or comma, and a percent sign on either side. */
const PERCENT_PATTERN = /^%?\s*(\d+(?:[.,]\d{0,2})?|[.,]\d{1,2})\s*%?$/;

function parsePercent(text: string): number | AppError {
  const digits = PERCENT_PATTERN.exec(text.trim())?.[1];
  const percent = Number(digits?.replace(',', '.'));
  const isValid = percent > 0 && percent <= MAX_PERCENT;
  return isValid ? percent : new AppError('dealer.errors.percent', { max: MAX_PERCENT });
}

function parseAmount(text: string): number | AppError {
  const parsed = parseShekels(text);
  if (!parsed.ok) return new AppError(`common.errors.price.${parsed.reason}`);
  return parsed.value > 0 ? parsed.value : new AppError('common.errors.price.negative');
}

export function parsePriceAdjustment({
  direction,
  unit,
  text,
}: PriceAdjustmentForm): PriceAdjustment | AppError {
  const size = unit === 'percent' ? parsePercent(text) : parseAmount(text);
  if (size instanceof AppError) return size;
  return { unit, delta: direction === 'lower' ? -size : size };
}

/** A percentage change is rounded to `PERCENT_ROUNDING_ILS`. */
export function adjustPrice(priceIls: number, { unit, delta }: PriceAdjustment): number {
  if (unit === 'shekels') return priceIls + delta;
  const changeIls = (priceIls * delta) / 100;
  return priceIls + Math.round(changeIls / PERCENT_ROUNDING_ILS) * PERCENT_ROUNDING_ILS;
}

/** A price that would fail the safety check is an error here, so that the listing stays on sale. */
export function validateNewPrice(priceIls: number): AppError | null {
  const { minPriceIls, maxPriceIls } = LISTING_LIMITS;
  if (priceIls >= minPriceIls && priceIls <= maxPriceIls) return null;
  return new AppError('dealer.errors.priceRange', {
    min: formatShekels(minPriceIls),
    max: formatShekels(maxPriceIls),
  });
}
