import { isolate, leftToRight } from '@/domain/language/bidi';
import type { OwnedListing } from '@/domain/listings/review';
import type { Translate } from '@/locales/types';

/** Joins the reference, year and stock number, which distinguish listings of the same model. */
export const formatIdentifiers = (t: Translate, { listing, review }: OwnedListing): string =>
  [
    listing.reference && leftToRight(listing.reference),
    listing.year,
    review.stockNumber && t('dealer.stockNumber', { stockNumber: isolate(review.stockNumber) }),
  ]
    .filter(Boolean)
    .join(' · ');
