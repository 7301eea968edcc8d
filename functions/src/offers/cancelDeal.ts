import type { Transaction } from 'firebase-admin/firestore';
import type { Party } from '@/domain/chat/parties';
import type { Listing } from '@/domain/listings/types';
import { buildTransitionUpdate } from '@/domain/offers/lifecycle';
import type { Offer } from '@/domain/offers/types';
import type { Server } from '../core/server';
import { writeListing } from '../listings/writeListing';
import { getOffersCollection } from './collections';

/** Cancels the accepted `offer` on behalf of `party`. `listing` must have been read in `tx`. */
export function cancelDeal(
  server: Server,
  tx: Transaction,
  { offer, listing, party }: { offer: Offer; listing: Listing | null; party: Party },
): void {
  const ref = getOffersCollection(server.db).doc(offer.id);
  tx.update(ref, buildTransitionUpdate('cancelDeal', party));
  if (listing?.hasDeal) writeListing(server, tx, listing, { ...listing, hasDeal: false });
}
