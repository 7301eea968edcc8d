import type { Listing } from '@/domain/listings/types';
import { useT } from '@/hooks/language/useLanguage';
import { useListingReview } from '@/hooks/listings/useListingReview';
import { Notice } from '../ui/Notice';
import { StatusDetails } from './StatusDetails';

export function OwnerStatus({ listing }: { listing: Listing }) {
  const t = useT();
  const review = useListingReview(listing.id);
  return (
    <>
      {listing.status === 'paused' && (
        <Notice
          icon="pause-circle-outline"
          title={t('listings.tabs.paused')}
          message={t('listings.review.paused')}
        />
      )}
      <StatusDetails listing={listing} review={review.data ?? null} />
    </>
  );
}
