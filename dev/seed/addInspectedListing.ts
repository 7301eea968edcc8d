import type { Listing, ListingContent } from '@/domain/listings/types';
import type { Server } from '@/functions/src/core/server';
import { buildPendingListing } from '@/functions/src/listings/buildPendingListing';
import { writeFingerprints } from '@/functions/src/photos/fingerprintStore';
import { inspectPhotos } from '@/functions/src/photos/inspectPhotos';
import { requireMedia } from '@/functions/src/photos/photoFiles';
import { addListing } from './addListing';
import { generateId } from './generateId';

/** Extends `addListing` with a real thumbnail and stored photo fingerprints. */
export async function addInspectedListing(
  server: Server,
  sellerId: string,
  overrides: ListingContent & Partial<Listing>,
): Promise<Listing> {
  const submission = { id: generateId(), content: overrides, stockNumber: null };
  const pending = buildPendingListing(sellerId, submission, server.now());
  const { thumbUrl, newPhotos } = await inspectPhotos(
    requireMedia(server),
    pending.listing,
    overrides.photoUrls,
  );
  const listing = await addListing(server, sellerId, { thumbUrl, ...overrides });
  await server.db.runTransaction(async (tx) =>
    writeFingerprints(server.db, tx, listing, newPhotos),
  );
  return listing;
}
