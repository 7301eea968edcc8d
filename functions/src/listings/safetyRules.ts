import { findAbuse } from '@/domain/safety/findAbuse';
import { findContactDetails } from '@/domain/safety/findContactDetails';
import { LISTING_LIMITS } from '@/domain/listings/limits';
import { PUBLIC_TEXT_FIELDS, type Rejection } from '@/domain/listings/review';
import type { ListingContent } from '@/domain/listings/types';

/** Bounds the size of the review document and of the notice that lists the findings. */
const MAX_CONTACT_REJECTION_COUNT = 5;

const findContactRejections = (content: ListingContent): Rejection[] =>
  PUBLIC_TEXT_FIELDS.flatMap((field) =>
    findContactDetails(content[field] ?? '', content).map(({ kind, text }) => ({
      reason: kind,
      field,
      text,
    })),
  ).slice(0, MAX_CONTACT_REJECTION_COUNT);

/** Applies the safety rules that need no file access. `content` must be normalized. */
export function findRejections(content: ListingContent): Rejection[] {
  const rejections: Rejection[] = [];
  const photoCount = content.photoUrls.length;
  if (photoCount < LISTING_LIMITS.minPhotos) rejections.push({ reason: 'noPhotos' });
  if (photoCount > LISTING_LIMITS.maxPhotos) rejections.push({ reason: 'tooManyPhotos' });
  if (content.priceIls < LISTING_LIMITS.minPriceIls) rejections.push({ reason: 'priceTooLow' });
  if (content.priceIls > LISTING_LIMITS.maxPriceIls) rejections.push({ reason: 'priceTooHigh' });
  return [...rejections, ...findContactRejections(content)];
}

const findAbusiveWords = (content: ListingContent) =>
  findAbuse(PUBLIC_TEXT_FIELDS.map((field) => content[field]).join('\n'));

/** Omits words that also occur in `approvedContent`, because a moderator has accepted those. */
export function findNewAbusiveWords(
  content: ListingContent,
  approvedContent: ListingContent | null,
): string[] {
  const approvedWords = approvedContent ? findAbusiveWords(approvedContent) : [];
  return findAbusiveWords(content).filter((word) => !approvedWords.includes(word));
}
