import { isDeepStrictEqual } from 'node:util';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { catalogueSummary } from '@/domain/catalogue/row';
import type { Listing } from '@/domain/listings/types';
import { catalogueRows } from '../catalogue/collections';
import type { Server } from '../core/server';
import { listings } from './collections';

/**
 * The only way a listing is created, changed or deleted, so that its catalogue row always moves in
 * the same transaction. `before` must have been read in `tx`; null is a listing that doesn't exist.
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
  const ref = listings(server.db).doc(id);
  if (after) tx.set(ref, { ...after, version, updatedAt: server.now() });
  else tx.delete(ref);

  const summary = catalogueSummary(after);
  if (isDeepStrictEqual(summary, catalogueSummary(before))) return;
  const changedAt = FieldValue.serverTimestamp();
  tx.set(catalogueRows(server.db).doc(id), { id, version, changedAt, summary });
}
