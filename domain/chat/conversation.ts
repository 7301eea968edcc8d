import { listingTitle } from '../listings/title';
import type { ListingSummary } from '../listings/types';
import { createPairId } from '../storage/ids';
import type { Conversation, ConversationHeader } from './types';

export const buildConversationHeader = (
  listing: Pick<ListingSummary, 'id' | 'sellerId' | 'brand' | 'model'>,
  buyerId: string,
): ConversationHeader => ({
  id: createPairId(listing.id, buyerId),
  listingId: listing.id,
  buyerId,
  sellerId: listing.sellerId,
  listingTitle: listingTitle(listing),
});

/** Returns null unless the untrusted `id` has the form `listingId_buyerId`. */
export function parseConversationId(id: string): { listingId: string; buyerId: string } | null {
  const [, listingId, buyerId] = /^([A-Za-z0-9]{1,64})_([A-Za-z0-9]{1,64})$/.exec(id) ?? [];
  return listingId && buyerId ? { listingId, buyerId } : null;
}

export const getConversationPath = (id: string): string => `/inbox/${id}`;

export const isUnread = (conversation: Conversation, userId: string): boolean =>
  conversation.unreadFor?.includes(userId) ?? false;
