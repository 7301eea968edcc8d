import { AppError } from '../errors/AppError';
import { type Listing, TIERS } from '../listings/types';
import { isOnSale } from '../listings/visibility';
import { after, DAY } from '../time/durations';
import { TIER_DURATION_DAYS } from './limits';
import { tierAt } from './tierAt';
import type { PaidTier } from './types';

export interface PromotionPlan {
  effect: 'start' | 'extend' | 'upgrade';
  expiresAt: Date;
}

export const isDowngrade = (listing: Listing, tier: PaidTier, now: Date): boolean =>
  TIERS.indexOf(tier) < TIERS.indexOf(tierAt(listing, now));

/** Throws unless `tier` can be applied to `listing` at `now`. */
export function assertPromotable(listing: Listing, tier: PaidTier, now: Date): void {
  if (!isOnSale(listing)) throw new AppError('promotion.errors.notActive');
  if (isDowngrade(listing, tier, now)) throw new AppError('promotion.errors.lowerTier');
}

/** Computes the result of applying `tier` at `now`. `tier` must not be a downgrade. */
export function planPromotion(listing: Listing, tier: PaidTier, now: Date): PromotionPlan {
  const currentTier = tierAt(listing, now);
  const durationMs = TIER_DURATION_DAYS[tier] * DAY;
  if (currentTier === tier && listing.tierExpiresAt) {
    return { effect: 'extend', expiresAt: after(listing.tierExpiresAt, durationMs) };
  }
  const effect = currentTier === 'none' ? 'start' : 'upgrade';
  return { effect, expiresAt: after(now, durationMs) };
}
