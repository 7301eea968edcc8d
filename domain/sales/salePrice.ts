import { AppError } from '../errors/AppError';
import { LISTING_LIMITS } from '../listings/limits';
import { formatShekels } from '../money/formatShekels';
import { parseShekels } from '../money/parseShekels';
import { SALE_LIMITS } from './limits';

export interface PriceBounds {
  minPriceIls: number;
  maxPriceIls: number;
}

/** Returns an error if `soldPriceIls` is outside the bounds of a listing price. */
export function validateSoldPrice(soldPriceIls: number): AppError | null {
  const { minPriceIls, maxPriceIls } = LISTING_LIMITS;
  if (soldPriceIls >= minPriceIls && soldPriceIls <= maxPriceIls) return null;
  return new AppError('sales.errors.priceOutOfRange', {
    min: formatShekels(minPriceIls),
    max: formatShekels(maxPriceIls),
  });
}

/** Parses the optional final price. Blank `text` is valid and gives a null price. */
export function parseSoldPrice(text: string): {
  soldPriceIls: number | null;
  error: AppError | null;
} {
  const parsed = parseShekels(text);
  if (parsed.ok) return { soldPriceIls: parsed.value, error: validateSoldPrice(parsed.value) };
  if (parsed.reason === 'empty') return { soldPriceIls: null, error: null };
  return { soldPriceIls: null, error: new AppError(`common.errors.price.${parsed.reason}`) };
}

export function isFarFromAskingPrice(soldPriceIls: number, askingPriceIls: number): boolean {
  const ratio = soldPriceIls / askingPriceIls;
  return ratio < SALE_LIMITS.minAskingPriceRatio || ratio > SALE_LIMITS.maxAskingPriceRatio;
}

/** `bounds` are the lowest and highest prices among the model's counted sales. */
export const isOutlierPrice = (priceIls: number, bounds: PriceBounds): boolean =>
  priceIls > bounds.maxPriceIls * SALE_LIMITS.outlierFactor ||
  priceIls * SALE_LIMITS.outlierFactor < bounds.minPriceIls;
