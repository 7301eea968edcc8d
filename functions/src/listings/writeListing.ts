import { isDeepStrictEqual } from 'node:util';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { catalogueSummary } from '@/domain/catalogue/row';
import type { Listing } from '@/domain/listings/types';
import { getCatalogueRowsCollection } from '../catalogue/collections';
import type { Server } from '../core/server';
import { getListingsCollection } from './collections';

/**
 * Creates, updates or deletes a listing and its catalogue row in `tx`. All listing writes go
 * through here. `before` must have been read in `tx`; null denotes a missing listing.
 */
export function writeListing(
  server: Server,
  tx: Transaction,
  before: Listing | null,
  after: Listing | null,
): void {
  const id = (after ?? before)?.id;
  if (!id) return;
  const version = (before?.version ?? 0) + 1;
  const ref = getListingsCollection(server.db).doc(id);
  if (after) tx.set(ref, { ...after, version, updatedAt: server.now() });
  else tx.delete(ref);

  const summary = catalogueSummary(after);
  if (isDeepStrictEqual(summary, catalogueSummary(before))) return;
  const changedAt = FieldValue.serverTimestamp();
  tx.set(getCatalogueRowsCollection(server.db).doc(id), { id, version, changedAt, summary });
}
