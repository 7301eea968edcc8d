import type { Listing } from '../listings/types';
import { after, DAY } from '../time/durations';
import { SALE_LIMITS } from './limits';

export const getUndoDeadline = (soldAt: Date): Date => after(soldAt, SALE_LIMITS.undoWindowMs);

export const canUndoSale = (listing: Pick<Listing, 'status' | 'soldAt'>, now: Date): boolean =>
  listing.status === 'sold' && listing.soldAt !== null && now < getUndoDeadline(listing.soldAt);

export const getRecentlySoldStart = (now: Date): Date =>
  after(now, -SALE_LIMITS.recentlySoldDays * DAY);

/** Omits held and voided sales, and those of the sellers in `blockedIds`. */
export const filterVisibleSales = (listings: Listing[], blockedIds: ReadonlySet<string>) =>
  listings.filter(
    ({ sellerId, saleStatus }) =>
      !blockedIds.has(sellerId) && saleStatus !== 'held' && saleStatus !== 'voided',
  );
