import type { Listing, Tier } from '../listings/types';

/** The tier in force at `now`, whether or not a sweep has cleared an expired one. */
export const tierAt = (listing: Pick<Listing, 'tier' | 'tierExpiresAt'>, now: Date): Tier =>
  listing.tierExpiresAt && listing.tierExpiresAt > now ? listing.tier : 'none';
