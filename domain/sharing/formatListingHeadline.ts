import type { Translate } from '@/locales/types';
import { listingTitle } from '../listings/title';
import type { Listing, ListingSummary } from '../listings/types';
import { formatShekels } from '../money/formatShekels';

export type SharedListing = ListingSummary & Partial<Pick<Listing, 'status'>>;

export const formatPriceOrSold = (listing: SharedListing, t: Translate): string =>
  listing.status === 'sold' ? t('common.sold') : formatShekels(listing.priceIls);

/** The first line of a shared message, and the title of its link preview. */
export const formatListingHeadline = (listing: SharedListing, t: Translate): string =>
  `${listingTitle(listing)} · ${formatPriceOrSold(listing, t)}`;
