import { listingTitle } from '@/domain/listings/title';
import type { ListingSummary } from '@/domain/listings/types';
import { requireSignIn } from '../account/requireSignIn';
import { useCurrentUserId } from '../account/useSession';
import { enqueueWatchChange, useSavedStore } from './useSavedStore';

export function useSaveHeart(listing: ListingSummary) {
  const { id, sellerId, priceIls } = listing;
  const isOwner = useCurrentUserId() === sellerId;
  const isSaved = useSavedStore(({ watches, watchChanges }) => {
    const change = watchChanges.find(({ watch }) => watch.listingId === id);
    if (change) return change.isSaved;
    return watches.data?.some(({ listingId }) => listingId === id) ?? false;
  });

  function toggleSaved() {
    const watch = { listingId: id, title: listingTitle(listing), priceAtSaveIls: priceIls };
    requireSignIn((user) => {
      if (user.id !== sellerId) enqueueWatchChange({ watch, isSaved: !isSaved });
    });
  }

  return { isOwner, isSaved, toggleSaved };
}
