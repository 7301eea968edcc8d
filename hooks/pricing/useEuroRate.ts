import { isRateCurrent } from '@/domain/pricing/euroRate';
import type { EuroRate } from '@/domain/pricing/types';
import { useClockValue } from '../core/useClockValue';
import { useFetch } from '../core/useSubscription';

/** Null until a rate from the last 14 days has loaded. */
export function useEuroRate(): EuroRate | null {
  const rate = useFetch('euro rate', ({ pricing }) => pricing.readEuroRate()).data ?? null;
  const isCurrent = useClockValue((now) => rate !== null && isRateCurrent(rate, now));
  return isCurrent ? rate : null;
}
