import { after, MINUTE } from '../time/durations';
import { canApplyEvent } from './lifecycle';
import type { OwnedListing } from './review';
import type { Listing } from './types';

export const LISTING_TABS = ['active', 'pending', 'paused', 'sold', 'rejected'] as const;
export type ListingTab = (typeof LISTING_TABS)[number];

const RECENT_SUBMISSION_MS = 5 * MINUTE;

export const parseListingTab = (text: string | undefined): ListingTab =>
  LISTING_TABS.find((tab) => tab === text) ?? 'active';

const getListingTab = ({ status }: Listing): ListingTab =>
  status === 'removed' ? 'rejected' : status;

export const filterByTab = (items: OwnedListing[], tab: ListingTab): OwnedListing[] =>
  items.filter(({ listing }) => getListingTab(listing) === tab);

/**
 * Returns the seller's last submission if it is recent and not pending. The Pending tab keeps
 * showing it, because the check often finishes before that tab has loaded.
 */
export function findRecentSubmission(items: OwnedListing[], now: Date): OwnedListing | null {
  const [latest] = items
    .filter(({ review }) => after(review.submittedAt, RECENT_SUBMISSION_MS) > now)
    .sort((a, b) => b.review.submittedAt.getTime() - a.review.submittedAt.getTime());
  if (!latest || latest.listing.status === 'pending') return null;
  return canApplyEvent(latest.listing.status, 'edit') ? latest : null;
}
