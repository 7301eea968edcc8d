import type { Tier } from '../listings/types';

export type PaidTier = Exclude<Tier, 'none'>;

export interface BillingService {
  getTiers(): Promise<{ tier: PaidTier; price: string }[]>;
  purchase(listingId: string, tier: PaidTier): Promise<{ receiptId: string }>;
}

export interface ReceiptVerifier {
  /** Who paid and for what, or null for a receipt that the store doesn't know. */
  verify(receiptId: string): Promise<{ buyerId: string; tier: PaidTier } | null>;
}
