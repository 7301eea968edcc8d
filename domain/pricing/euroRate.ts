import { after } from '../time/durations';
import { EURO_RATE_LIMITS } from './limits';
import type { EuroRate } from './types';

export const isRateCurrent = ({ updatedAt }: EuroRate, now: Date): boolean =>
  now <= after(updatedAt, EURO_RATE_LIMITS.maxAgeMs);

export const convertToEuros = (priceIls: number, { ilsPerEuro }: EuroRate): number =>
  Math.round(priceIls / ilsPerEuro);
