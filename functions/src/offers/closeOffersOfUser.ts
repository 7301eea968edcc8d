import type { Party } from '@/domain/chat/parties';
import { buildTransitionUpdate } from '@/domain/offers/lifecycle';
import { readDocument } from '../core/documents';
import { processDocuments } from '../core/processDocuments';
import type { Server } from '../core/server';
import { readListing } from '../listings/readListing';
import { hasSale } from '../sales/hasSale';
import { cancelDeal } from './cancelDeal';
import { getOffersCollection } from './collections';

function closeOffer(server: Server, offerId: string, party: Party): Promise<void> {
  const ref = getOffersCollection(server.db).doc(offerId);
  return server.db.runTransaction(async (tx) => {
    const offer = await readDocument(ref, tx);
    if (offer?.status === 'pending') {
      tx.update(ref, buildTransitionUpdate(offer.madeBy === party ? 'withdraw' : 'decline', party));
    } else if (offer?.status === 'accepted' && !(await hasSale(server.db, tx, offer.listingId))) {
      const listing = await readListing(server.db, offer.listingId, tx);
      cancelDeal(server, tx, { offer, listing, party });
    }
  });
}

/**
 * Withdraws the pending offers that `userId` made, declines those they received, and cancels their
 * deals on unsold listings. Idempotent.
 */
export async function closeOffersOfUser(server: Server, userId: string): Promise<void> {
  for (const party of ['buyer', 'seller'] as const) {
    const query = getOffersCollection(server.db)
      .where(`${party}Id`, '==', userId)
      .where('status', 'in', ['pending', 'accepted']);
    await processDocuments(query, ({ id }) => closeOffer(server, id, party));
  }
}
