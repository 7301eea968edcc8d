import type { Listing, ListingContent } from '@/domain/listings/types';
import { modelKey } from '@/domain/watches/modelKey';
import type { Server } from '@/functions/src/core/server';
import { writeListing } from '@/functions/src/listings/writeListing';
import { generateId } from './generateId';

/** Writes an approved listing directly, bypassing the safety check. */
export async function addListing(
  server: Server,
  sellerId: string,
  overrides: ListingContent & Partial<Listing>,
): Promise<Listing> {
  const now = server.now();
  const listing: Listing = {
    id: generateId(),
    sellerId,
    modelKey: modelKey(overrides.brand, overrides.model),
    thumbUrl: overrides.photoUrls[0] ?? null,
    status: 'active',
    hidden: false,
    tier: 'none',
    tierExpiresAt: null,
    previousPriceIls: null,
    dealOfferId: null,
    soldPriceIls: null,
    soldAt: null,
    publishedAt: overrides.createdAt ?? now,
    createdAt: now,
    updatedAt: now,
    version: 1,
    ...overrides,
  };
  await server.db.runTransaction(async (tx) => writeListing(server, tx, null, listing));
  return listing;
}
