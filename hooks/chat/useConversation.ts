import { listingById } from '@/domain/catalogue/lookups';
import { buildConversationHeader, parseConversationId } from '@/domain/chat/conversation';
import { getParty, type Party } from '@/domain/chat/parties';
import type { Conversation } from '@/domain/chat/types';
import type { Listing } from '@/domain/listings/types';
import { isOnSale } from '@/domain/listings/visibility';
import { useCatalogueStore } from '../catalogue/useCatalogue';
import type { Loadable } from '../core/useSubscription';
import { useCachedSubscription } from './useCachedSubscription';

export interface ConversationContext {
  conversation: Conversation;
  /** Null if it is deleted or not readable, undefined while unknown. */
  listing: Listing | null | undefined;
  userId: string;
  party: Party;
}

const buildNewConversation = (listing: Listing | null, buyerId: string) =>
  listing && isOnSale(listing) && listing.sellerId !== buyerId
    ? buildConversationHeader(listing, buyerId)
    : null;

/** The rules end a buyer's subscription on a pause, so it restarts when the listing is relisted. */
function useConversationListing(listingId: string): Loadable<Listing | null> {
  const isInCatalogue = useCatalogueStore(
    ({ catalogue }) => !catalogue || listingById(catalogue, listingId) !== null,
  );
  return useCachedSubscription(
    `listing ${listingId}`,
    ({ detail }, observer) => detail.watchListing(listingId, observer),
    isInCatalogue,
  );
}

/**
 * Subscribes to conversation `id`. Before the first message, its header is derived from the
 * listing. The data is null if `userId` can neither read nor start it.
 */
export function useConversation(id: string, userId: string): Loadable<ConversationContext | null> {
  const ids = parseConversationId(id);
  const listing = useConversationListing(ids?.listingId ?? '');
  const stored = useCachedSubscription<Conversation | null>(
    `conversation ${id}`,
    ({ chat }, observer) => (ids ? chat.watchConversation(id, observer) : observer.next(null)),
  );

  if (stored.status !== 'ready') return stored;
  if (!stored.data && listing.status !== 'ready') return listing;

  const conversation = stored.data ?? buildNewConversation(listing.data ?? null, userId);
  const party = conversation?.id === id && getParty(conversation, userId);
  if (!party) return { status: 'ready', data: null };
  return { status: 'ready', data: { conversation, listing: listing.data, userId, party } };
}
