import type { PaidTier } from './types';

export const TIER_DURATION_DAYS: Record<PaidTier, number> = { diamond: 14, gold: 7, silver: 3 };

export const MAX_RECEIPT_ID_LENGTH = 1_000;
