import { useMemo } from 'react';
import { createEstimator } from '@/domain/pricing/createEstimator';
import type { Estimate } from '@/domain/pricing/estimate';
import {
  convertListingToComparable,
  convertSaleToComparable,
  findComparableListings,
  type MarketComparable,
} from '@/domain/pricing/marketComparables';
import { roundRange } from '@/domain/pricing/roundRange';
import type { WatchAttributes } from '@/domain/sales/types';
import { HOUR } from '@/domain/time/durations';
import { modelKey } from '@/domain/watches/modelKey';
import { useBlockedIds } from '../blocks/useBlockedIds';
import { useCatalogue } from '../catalogue/useCatalogue';
import { useNow } from '../core/useNow';
import type { Loadable } from '../core/useSubscription';
import { useModelSales } from './useModelIndex';

/** The data is null if nothing is comparable. The listing `watch.id` is never a comparable. */
export function useFairPrice(
  watch: WatchAttributes & { id?: string },
): Loadable<Estimate<MarketComparable> | null> {
  const { id, brand, model, reference, year, condition, box, papers } = watch;
  const catalogue = useCatalogue();
  const sales = useModelSales(modelKey(brand, model));
  const blockedIds = useBlockedIds();
  const now = useNow(HOUR);

  // Depends on the fields of `watch`, because forms pass a new object on every keystroke.
  const estimate = useMemo(() => {
    if (!catalogue.data || !sales.data) return null;
    const listings = findComparableListings(catalogue.data, { brand, model, reference }).filter(
      ({ sellerId }) => !blockedIds.has(sellerId),
    );
    const estimatePrice = createEstimator(
      [...sales.data.map(convertSaleToComparable), ...listings.map(convertListingToComparable)],
      now,
    );
    return estimatePrice({ id, brand, model, reference, year, condition, box, papers });
  }, [
    catalogue.data,
    sales.data,
    blockedIds,
    now,
    id,
    brand,
    model,
    reference,
    year,
    condition,
    box,
    papers,
  ]);

  if (sales.status !== 'ready') return sales;
  if (catalogue.status !== 'ready') return catalogue;
  return { status: 'ready', data: estimate && roundRange(estimate) };
}
