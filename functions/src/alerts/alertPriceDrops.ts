import type { Listing } from '@/domain/listings/types';
import type { SavedWatch } from '@/domain/saved/types';
import { readDocument } from '../core/documents';
import { processDocumentsConcurrently } from '../core/processDocuments';
import type { Server } from '../core/server';
import { getSavedWatchesCollection } from '../saved/collections';
import { hasBlockedSeller } from './hasBlockedSeller';
import { type AlertInput, prepareAlert, pushAlert } from './sendAlert';

const isNewLow = (watch: SavedWatch, { priceIls }: Listing) =>
  priceIls < (watch.lowestPriceIls ?? watch.priceAtSaveIls);

/** The id includes `savedAt`, because saving a watch again restarts its series of lows. */
const buildAlert = (watch: SavedWatch, { id, priceIls }: Listing): AlertInput => ({
  id: `priceDrop_${id}_${watch.savedAt.getTime()}_${priceIls}`,
  userId: watch.userId,
  content: { kind: 'priceDrop', listingId: id, fromIls: watch.priceAtSaveIls, toIls: priceIls },
});

async function alertSaver(server: Server, savedWatchId: string, listing: Listing) {
  const ref = getSavedWatchesCollection(server.db).doc(savedWatchId);
  const createdAlert = await server.db.runTransaction(async (tx) => {
    const watch = await readDocument(ref, tx);
    if (!watch || !isNewLow(watch, listing)) return null;
    const alert = buildAlert(watch, listing);
    const isBlocked = await hasBlockedSeller(server, watch.userId, listing);
    const writeAlert = isBlocked ? null : await prepareAlert(server, tx, alert);

    tx.update(ref, { lowestPriceIls: listing.priceIls });
    writeAlert?.();
    return writeAlert ? alert : null;
  });
  if (createdAlert) await pushAlert(server, createdAlert);
}

/** Alerts each saver for whom the price of `listing` is a new low. Idempotent. */
export function alertPriceDrops(server: Server, listing: Listing): Promise<void> {
  const watches = getSavedWatchesCollection(server.db)
    .where('listingId', '==', listing.id)
    .where('priceAtSaveIls', '>', listing.priceIls);
  return processDocumentsConcurrently(watches, async (watch) => {
    if (watch.userId !== listing.sellerId && isNewLow(watch, listing))
      await alertSaver(server, watch.id, listing);
  });
}
