import { useState } from 'react';
import { toAppError } from '@/domain/errors/toAppError';
import type { Listing } from '@/domain/listings/types';
import type { Grant } from '@/domain/promotion/types';
import type { LazyServices } from '../core/services';
import { type Action, useAction } from '../core/useAction';
import type { TierOption } from './useTierOptions';
import { refreshUnfinishedPurchases } from './useUnfinishedPurchases';

export type Checkout = Action<[Listing, TierOption]> & { grant: Grant | null };

/** Never charges when `option` has an unfinished purchase, since its button shows no price. */
async function submitOrder(services: LazyServices, listing: Listing, option: TierOption) {
  const { tier, unfinishedPurchase } = option;
  if (!unfinishedPurchase) return services.promotion.buyPromotion(listing, tier);
  return services.promotion.resumePurchase(unfinishedPurchase, listing.id);
}

export function useCheckout(): Checkout {
  const [grant, setGrant] = useState<Grant | null>(null);
  const action = useAction(async (services, listing: Listing, option: TierOption) => {
    try {
      setGrant(await submitOrder(services, listing, option));
    } finally {
      await refreshUnfinishedPurchases(services).catch(toAppError);
    }
  });
  return { ...action, grant };
}
