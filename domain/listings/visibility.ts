import type { Listing } from './types';

type Standing = Pick<Listing, 'status' | 'hidden'>;

/** Whether it appears on Home and in search, and takes offers. */
export const isOnSale = (listing: Standing): boolean =>
  listing.status === 'active' && !listing.hidden;

/** Whether anyone but its seller may read it. */
export const isPublic = (listing: Standing): boolean =>
  (listing.status === 'active' || listing.status === 'sold') && !listing.hidden;
