import { getApprovedContent, type OwnedListing } from '@/domain/listings/review';
import type { Server } from '../core/server';
import { findDuplicatePhotos } from '../photos/fingerprintStore';
import { inspectPhotos } from '../photos/inspectPhotos';
import { requireMedia } from '../photos/photoFiles';
import { findNewAbusiveWords, findRejections } from './safetyRules';
import type { CheckResult } from './writeVerdict';

/** Applies only the rules that reject. A moderator's approval cannot override these. */
export async function checkRejectionRules(
  server: Server,
  { listing, review }: OwnedListing,
): Promise<CheckResult> {
  const rejections = findRejections(review.content);
  if (rejections.length > 0) return { verdict: 'rejected', rejections };
  const photos = await inspectPhotos(requireMedia(server), listing, review.content.photoUrls);
  if (photos.rejections.length > 0) return { verdict: 'rejected', rejections: photos.rejections };
  return { verdict: 'approved', photos };
}

/** Runs the full safety check on the latest revision of `stored`. Writes no documents. */
export async function checkRevision(server: Server, stored: OwnedListing): Promise<CheckResult> {
  const result = await checkRejectionRules(server, stored);
  if (result.verdict !== 'approved') return result;

  const { revision, content, sellerId } = stored.review;
  const duplicatePhotos = await findDuplicatePhotos(server.db, sellerId, result.photos.newPhotos);
  const abusiveWords = findNewAbusiveWords(content, getApprovedContent(stored.listing));
  if (duplicatePhotos.length === 0 && abusiveWords.length === 0) return result;
  return {
    verdict: 'held',
    finding: { kind: 'heldRevision', revision, content, duplicatePhotos, abusiveWords },
  };
}
