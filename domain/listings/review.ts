import { pickContent } from './pickContent';
import type { Listing, ListingContent, ListingStatus } from './types';

export const PUBLIC_TEXT_FIELDS = ['brand', 'model', 'reference', 'description'] as const;
export type PublicTextField = (typeof PUBLIC_TEXT_FIELDS)[number];

export type PhotoRejectionReason =
  'photoMissing' | 'photoUnreadable' | 'photoTooLarge' | 'photoHasGps';

export type Rejection =
  | { reason: 'noPhotos' | 'tooManyPhotos' | 'priceTooLow' | 'priceTooHigh' }
  /** `text` is the offending substring of `field`. */
  | { reason: 'phone' | 'email' | 'link'; field: PublicTextField; text: string }
  | { reason: PhotoRejectionReason; photoIndex: number }
  /** `text` is the moderator's explanation. */
  | { reason: 'moderator'; text: string };

/**
 * `held` awaits a moderator. `cancelled` means that the listing was sold or removed before the
 * revision was decided.
 */
export type Verdict = 'unchecked' | 'held' | 'approved' | 'rejected' | 'cancelled';

/** `listings/{listingId}/sellerOnly/review`: the latest revision and the seller's private data. */
export interface ListingReview {
  listingId: string;
  sellerId: string;
  /** Equals the listing's `createdAt`, so both collections can be paged in the same order. */
  createdAt: Date;
  revision: number;
  content: ListingContent;
  submittedAt: Date;
  verdict: Verdict;
  /** Empty unless `verdict` is `rejected`. */
  rejections: Rejection[];
  /** The status that a pending or rejected listing gets on approval. */
  returnStatus: 'active' | 'paused';
  /** The outcome whose alert has not been sent to the seller yet. */
  pendingAlert: 'approved' | 'rejected' | 'held' | null;
  stockNumber: string | null;
  /** Set while the listing's status is `removed`. */
  removal: { reason: string; previousStatus: ListingStatus } | null;
}

export interface OwnedListing {
  listing: Listing;
  review: ListingReview;
}

export interface EditableListing extends OwnedListing {
  /** Content of the latest revision, approved or not. */
  content: ListingContent;
  stockNumber: string | null;
}

export const isUnderReview = ({ verdict }: ListingReview): boolean =>
  verdict === 'unchecked' || verdict === 'held';

export const getLatestContent = ({ listing, review }: OwnedListing): ListingContent =>
  review.verdict === 'approved' ? pickContent(listing) : review.content;

/** Returns null if no revision of `listing` has been approved. */
export const getApprovedContent = (listing: Listing): ListingContent | null =>
  listing.publishedAt ? pickContent(listing) : null;
