import type { Listing, PriceHistoryEntry } from '@/domain/listings/types';
import { useFetch } from '../core/useSubscription';

/** The listing's prices, newest first. Empty, without a read, if the price has never changed. */
export function usePriceHistory({ id, priceIls, previousPriceIls }: Listing): PriceHistoryEntry[] {
  const key = previousPriceIls === null ? null : id;
  return useFetch(key, ({ pricing }) => pricing.readPriceHistory(id), priceIls).data ?? [];
}
