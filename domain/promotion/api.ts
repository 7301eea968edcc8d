import type { Grant, PaidTier } from './types';

export interface PromotionCalls {
  redeemReceipt(input: { receiptId: string; listingId: string; tier: PaidTier }): Grant;
}
