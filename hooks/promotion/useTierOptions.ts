import { useMemo } from 'react';
import type { Listing, Tier } from '@/domain/listings/types';
import type { Purchase, TierPrice } from '@/domain/promotion/BillingService';
import { isDowngrade, planPromotion, type PromotionPlan } from '@/domain/promotion/planPromotion';
import { predictHomePosition } from '@/domain/promotion/predictHomePosition';
import { tierAt } from '@/domain/promotion/tierAt';
import { SECOND } from '@/domain/time/durations';
import { useCatalogue } from '../catalogue/useCatalogue';
import { useNow } from '../core/useNow';
import { useUnfinishedPurchases } from './useUnfinishedPurchases';

export interface TierOption extends TierPrice, PromotionPlan {
  isAvailable: boolean;
  homePosition: number | null;
  unfinishedPurchase?: Purchase;
}

/** Describes what buying each tier in `prices` would do for `listing`. */
export function useTierOptions(listing: Listing, prices: TierPrice[]) {
  const catalogue = useCatalogue().data;
  const unfinishedPurchases = useUnfinishedPurchases();
  const now = useNow(15 * SECOND);

  return useMemo(() => {
    const getHomePosition = (tier: Tier) =>
      catalogue ? predictHomePosition(catalogue, listing, tier, now) : null;
    const options: TierOption[] = prices.map(({ tier, price }) => ({
      tier,
      price,
      ...planPromotion(listing, tier, now),
      isAvailable: !isDowngrade(listing, tier, now),
      homePosition: getHomePosition(tier),
      unfinishedPurchase: unfinishedPurchases.find((purchase) => purchase.tier === tier),
    }));
    const currentTier = tierAt(listing, now);
    return { options, currentTier, currentPosition: getHomePosition(currentTier) };
  }, [catalogue, listing, now, prices, unfinishedPurchases]);
}
