import { isolate, leftToRight } from '@/domain/language/bidi';
import { LISTING_LIMITS } from '@/domain/listings/limits';
import { isUnderReview, type OwnedListing, type Rejection } from '@/domain/listings/review';
import { PHOTO_LIMITS } from '@/domain/media/limits';
import { formatNumber, formatShekels } from '@/domain/money/formatShekels';
import { useT } from '@/hooks/language/useLanguage';
import type { MessageKey, Translate } from '@/locales/types';
import { Notice } from '../ui/Notice';

const LIMIT_VALUES = {
  maxPhotos: LISTING_LIMITS.maxPhotos,
  minPrice: formatShekels(LISTING_LIMITS.minPriceIls),
  maxPrice: formatShekels(LISTING_LIMITS.maxPriceIls),
  maxMegabytes: PHOTO_LIMITS.maxBytes / 1_000_000,
  maxSide: formatNumber(PHOTO_LIMITS.maxSide),
};

function formatRejection(t: Translate, rejection: Rejection): string {
  const key = `listings.rejection.${rejection.reason}` as const;
  if ('field' in rejection) {
    return t(key, {
      field: t(`listings.fields.${rejection.field}`),
      text: leftToRight(rejection.text),
    });
  }
  if ('text' in rejection) return t(key, { text: isolate(rejection.text) });
  if ('photoIndex' in rejection)
    return t(key, { ...LIMIT_VALUES, number: rejection.photoIndex + 1 });
  return t(key, LIMIT_VALUES);
}

function getProgressMessageKey({ listing, review }: OwnedListing): MessageKey {
  const isHeld = review.verdict === 'held';
  if (listing.status === 'pending')
    return isHeld ? 'listings.review.held' : 'listings.review.unchecked';
  return isHeld ? 'listings.review.editHeld' : 'listings.review.editUnchecked';
}

/** Explains a removal, a rejection or a review in progress. Otherwise renders nothing. */
export function ReviewNotice({ listing, review }: OwnedListing) {
  const t = useT();
  if (review.removal) {
    return (
      <Notice
        tone="error"
        title={t('listings.review.removedTitle')}
        message={isolate(review.removal.reason)}
      />
    );
  }
  if (review.verdict === 'rejected') {
    const message = review.rejections.map((rejection) => formatRejection(t, rejection)).join('\n');
    return <Notice tone="error" title={t('listings.review.rejectedTitle')} message={message} />;
  }
  if (!isUnderReview(review) || listing.status === 'sold') return null;
  return (
    <Notice
      tone="warning"
      icon="hourglass-outline"
      title={t('listings.review.title')}
      message={t(getProgressMessageKey({ listing, review }))}
    />
  );
}
