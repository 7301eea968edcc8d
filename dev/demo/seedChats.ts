import { getCounterpartId, getOtherParty, getPartyId } from '@/domain/chat/parties';
import type { Listing } from '@/domain/listings/types';
import { isOnSale } from '@/domain/listings/visibility';
import { buildTransitionUpdate } from '@/domain/offers/lifecycle';
import { after, HOUR, MINUTE } from '@/domain/time/durations';
import { readDocuments } from '@/functions/src/core/documents';
import type { Server } from '@/functions/src/core/server';
import { getListingsCollection } from '@/functions/src/listings/collections';
import { addConversation } from '../seed/addConversation';
import { addMessage } from '../seed/addMessage';
import { addOffer } from '../seed/addOffer';
import { buildChatScripts, type ChatScript } from './chatScripts';
import type { DemoContext } from './types';

const STEP_INTERVAL_MS = 7 * MINUTE;

const roundToHundreds = (amountIls: number) => Math.round(amountIls / 100) * 100;

async function seedConversation(server: Server, listing: Listing, script: ChatScript) {
  const { buyer, steps, isUnread, lastMessageAgeHours } = script;
  const parties = { buyerId: buyer.id, sellerId: listing.sellerId };
  const lastSenderId = getPartyId(parties, steps.at(-1)?.from ?? 'buyer');
  const unreadFor = isUnread ? [getCounterpartId(parties, lastSenderId)] : [];
  const conversation = await addConversation(server, listing, buyer.id, { unreadFor });

  for (const [index, step] of steps.entries()) {
    const ageMs = lastMessageAgeHours * HOUR + (steps.length - 1 - index) * STEP_INTERVAL_MS;
    const sentAt = after(server.now(), -ageMs);
    if ('text' in step) {
      await addMessage(server, conversation, getPartyId(parties, step.from), step.text, { sentAt });
    } else {
      await addOffer(server, conversation, roundToHundreds(listing.priceIls * step.priceRatio), {
        madeBy: step.from,
        isCounter: step.from === 'seller',
        note: step.note,
        createdAt: sentAt,
        ...(step.answer && buildTransitionUpdate(step.answer, getOtherParty(step.from))),
        isProcessed: true,
      });
    }
  }
}

export async function seedChats(demo: DemoContext): Promise<void> {
  // Rereads the listings, because earlier seed functions change prices and statuses.
  const storedListings = await readDocuments(
    getListingsCollection(demo.server.db).orderBy('createdAt'),
  );
  const unusedListings = new Set(storedListings.filter(isOnSale));
  for (const script of buildChatScripts(demo)) {
    const listing = [...unusedListings].find(({ sellerId }) => sellerId === script.seller.id);
    if (!listing) throw new Error(`No unused active listing has sellerId ${script.seller.id}.`);
    unusedListings.delete(listing);
    await seedConversation(demo.server, listing, script);
  }
}
