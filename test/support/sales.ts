import type { Caller } from '@/dev/seed/callAsUser';
import type { Listing } from '@/domain/listings/types';
import { prepareSaleDecision } from '@/functions/src/sales/moderateSale';
import type { TestBackend } from './TestBackend';

/** Creates a listing with `overrides` and marks it sold. Returns the listing before the sale. */
export async function sellListing(
  backend: TestBackend,
  seller: Caller,
  soldPriceIls: number | null,
  overrides: Partial<Listing> = {},
): Promise<Listing> {
  const listing = await backend.createListing(seller, { photoUrls: [], ...overrides });
  await backend.callFunction(seller, 'markSold', { listingId: listing.id, soldPriceIls });
  return listing;
}

export const decideSale = (backend: TestBackend, saleId: string, status: 'counted' | 'voided') =>
  backend.db.runTransaction(async (tx) => {
    const writeDecision = await prepareSaleDecision(backend.server, tx, saleId, status);
    writeDecision?.();
  });
