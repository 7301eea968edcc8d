import { getOwnerActions } from '@/domain/listings/lifecycle';
import type { ListingReview } from '@/domain/listings/review';
import type { Listing } from '@/domain/listings/types';
import { useT } from '@/hooks/language/useLanguage';
import { PromotionStatus } from '../promotion/PromotionStatus';
import { SaleStatus } from '../sales/SaleStatus';
import { Text } from '../ui/Text';
import { ReviewNotice } from './ReviewNotice';

interface Props {
  listing: Listing;
  /** Null while loading. */
  review: ListingReview | null;
}

/** The promotion, sale and review state of a listing, for its owner. */
export function StatusDetails({ listing, review }: Props) {
  const t = useT();
  return (
    <>
      <PromotionStatus listing={listing} />
      {listing.status === 'sold' && <SaleStatus listing={listing} />}
      {review && <ReviewNotice listing={listing} review={review} />}
      {review && getOwnerActions(listing).includes('restoreApproved') && (
        <Text variant="small" color="secondary">
          {t('listings.review.restoreHint')}
        </Text>
      )}
    </>
  );
}
