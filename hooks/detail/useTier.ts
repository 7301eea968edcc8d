import type { Listing, Tier } from '@/domain/listings/types';
import { tierAt } from '@/domain/promotion/tierAt';
import { useClockValue } from '../core/useClockValue';

/** The effective tier of `listing`, re-evaluated every second. */
export const useTier = (listing: Pick<Listing, 'tier' | 'tierExpiresAt'>): Tier =>
  useClockValue((now) => tierAt(listing, now));
