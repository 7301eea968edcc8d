import type { TierPrice } from '@/domain/promotion/BillingService';
import { PAID_TIERS } from '@/domain/promotion/types';
import { type Loadable, useFetch } from '../core/useSubscription';
import { refreshUnfinishedPurchases } from './useUnfinishedPurchases';

/**
 * The store's prices, highest tier first. Also refreshes the unfinished purchases, so that no price
 * is shown for a tier that is already paid.
 */
export const useTierPrices = (): Loadable<TierPrice[]> =>
  useFetch('tier prices', async (services) => {
    const [prices] = await Promise.all([
      services.promotion.getTiers(),
      refreshUnfinishedPurchases(services),
    ]);
    return PAID_TIERS.flatMap((tier) => prices.filter((price) => price.tier === tier));
  });
