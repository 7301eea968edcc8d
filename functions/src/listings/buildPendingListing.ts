import type { ListingSubmission } from '@/domain/listings/api';
import type { OwnedListing } from '@/domain/listings/review';
import { modelKey } from '@/domain/watches/modelKey';

/** Builds the two documents of a new listing, with an unchecked first revision. */
export const buildPendingListing = (
  sellerId: string,
  { id, content, stockNumber }: ListingSubmission,
  now: Date,
): OwnedListing => ({
  listing: {
    ...content,
    id,
    sellerId,
    modelKey: modelKey(content.brand, content.model),
    thumbUrl: null,
    status: 'pending',
    hidden: false,
    tier: 'none',
    tierExpiresAt: null,
    previousPriceIls: null,
    hasDeal: false,
    soldPriceIls: null,
    soldAt: null,
    publishedAt: null,
    createdAt: now,
    updatedAt: now,
    version: 1,
  },
  review: {
    listingId: id,
    sellerId,
    createdAt: now,
    revision: 1,
    content,
    submittedAt: now,
    verdict: 'unchecked',
    rejections: [],
    returnStatus: 'active',
    pendingAlert: null,
    stockNumber,
    removal: null,
  },
});
