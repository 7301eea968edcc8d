import { AppError, hasErrorCode } from '@/domain/errors/AppError';
import { toAppError } from '@/domain/errors/toAppError';
import type { Listing } from '@/domain/listings/types';
import type { Purchase } from '@/domain/promotion/BillingService';
import { assertPromotable } from '@/domain/promotion/planPromotion';
import type { Grant, PaidTier } from '@/domain/promotion/types';
import type { Backend } from '../firebase/connectBackend';

interface RecoveryResult {
  grants: Grant[];
  /** Paid purchases that can no longer be applied to the listing they were bought for. */
  inapplicablePurchases: Purchase[];
}

const isListingIneligible = (error: AppError) =>
  hasErrorCode(error, 'promotion.errors.notActive') ||
  hasErrorCode(error, 'promotion.errors.lowerTier');

export function createPromotionService({ adapters, callFunction }: Backend) {
  function getBilling() {
    if (!adapters.billing) throw new AppError('promotion.errors.unavailable');
    return adapters.billing;
  }

  /** Finishes only after the grant, so the store keeps reporting an interrupted purchase. */
  async function redeemPurchase({ receiptId, tier }: Purchase, listingId: string) {
    const grant = await callFunction('redeemReceipt', { receiptId, listingId, tier });
    // A failure here leaves the grant valid, and `recoverPurchases` retries it.
    await getBilling().finishPurchase(receiptId).catch(toAppError);
    return grant;
  }

  /** Applies the paid `purchase` to `listingId`, which can differ from `purchase.listingId`. */
  async function applyPurchase(purchase: Purchase, listingId: string): Promise<Grant> {
    const grant = await redeemPurchase(purchase, listingId);
    if (grant.listingId !== listingId) throw new AppError('promotion.errors.alreadyUsed');
    return grant;
  }

  return {
    getTiers: async () => getBilling().getTiers(),
    getUnfinishedPurchases: async () => getBilling().getUnfinishedPurchases(),

    /**
     * Charges only if the user has no unfinished purchase of `tier`. Resolves to null while the
     * payment is pending.
     */
    async buyPromotion(listing: Listing, tier: PaidTier): Promise<Grant | null> {
      assertPromotable(listing, tier, new Date());
      const unfinishedPurchases = await getBilling().getUnfinishedPurchases();
      const purchase =
        unfinishedPurchases.find((candidate) => candidate.tier === tier) ??
        (await getBilling().purchase(listing.id, tier));
      return purchase.state === 'paid' ? applyPurchase(purchase, listing.id) : null;
    },

    /** Applies `purchase` to `listingId` without a charge. Resolves to null while it is pending. */
    async resumePurchase(purchase: Purchase, listingId: string): Promise<Grant | null> {
      const unfinishedPurchases = await getBilling().getUnfinishedPurchases();
      const isPending = unfinishedPurchases.some(
        ({ receiptId, state }) => receiptId === purchase.receiptId && state === 'pending',
      );
      return isPending ? null : applyPurchase(purchase, listingId);
    },

    /** Redeems each paid, unfinished purchase. One that fails stays unfinished for the next call. */
    async recoverPurchases(): Promise<RecoveryResult> {
      const result: RecoveryResult = { grants: [], inapplicablePurchases: [] };
      const unfinishedPurchases = await getBilling().getUnfinishedPurchases();
      for (const purchase of unfinishedPurchases.filter(({ state }) => state === 'paid')) {
        try {
          result.grants.push(await redeemPurchase(purchase, purchase.listingId));
        } catch (error) {
          if (isListingIneligible(toAppError(error))) result.inapplicablePurchases.push(purchase);
        }
      }
      return result;
    },
  };
}
