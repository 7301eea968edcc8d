/** Highest first. */
export const PAID_TIERS = ['diamond', 'gold', 'silver'] as const;
export type PaidTier = (typeof PAID_TIERS)[number];

/** `promotions/{id}`. The id is derived from `receiptId`, so a receipt grants once. */
export interface Promotion {
  id: string;
  listingId: string;
  sellerId: string;
  tier: PaidTier;
  purchasedAt: Date;
  expiresAt: Date;
  receiptId: string;
}

/** The result of redeeming a receipt. */
export interface Grant {
  listingId: string;
  tier: PaidTier;
  expiresAtMs: number;
}
