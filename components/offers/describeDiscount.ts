import { getDiscountPercent } from '@/domain/offers/offerTerms';
import type { Translate } from '@/locales/types';

/** `amountIls` must not exceed `askingPriceIls`. */
export function describeDiscount(t: Translate, amountIls: number, askingPriceIls: number): string {
  if (amountIls === askingPriceIls) return t('offers.fullPrice');
  const percent = getDiscountPercent(amountIls, askingPriceIls);
  return percent === 0 ? t('offers.justBelowAsking') : t('offers.belowAsking', { percent });
}
