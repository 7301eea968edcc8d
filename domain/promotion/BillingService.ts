import type { PaidTier } from './types';

export interface TierPrice {
  tier: PaidTier;
  /** Formatted by the store, in the buyer's currency. */
  price: string;
}

export interface Purchase {
  /** The store's unique id of the payment. */
  receiptId: string;
  listingId: string;
  tier: PaidTier;
  /** `pending`: the store has not collected the payment yet. */
  state: 'paid' | 'pending';
}

/** Client interface to the app store's billing, scoped to the signed-in user. */
export interface BillingService {
  getTiers(): Promise<TierPrice[]>;
  /**
   * Rejects with the `AppError` code `promotion.errors.cancelled` or
   * `promotion.errors.paymentFailed` only if nothing was charged.
   */
  purchase(listingId: string, tier: PaidTier): Promise<Purchase>;
  /** Includes purchases from earlier launches of the app. */
  getUnfinishedPurchases(): Promise<Purchase[]>;
  /** Tells the store that the purchase was delivered. Idempotent. */
  finishPurchase(receiptId: string): Promise<void>;
}

/** Server interface to the app store's billing. */
export interface ReceiptVerifier {
  /** Resolves to null unless `receiptId` is exactly the id of a completed payment. */
  verify(receiptId: string): Promise<{ buyerId: string; tier: PaidTier } | null>;
}
