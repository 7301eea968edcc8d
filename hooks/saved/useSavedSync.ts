import { getSavedSearchesEntry, getSavedWatchesEntry } from '@/domain/saved/storageEntries';
import { useWhileSignedIn } from '../account/useWhileSignedIn';
import type { LazyServices } from '../core/services';
import { subscribeWithCache } from '../core/subscribeWithCache';
import { startWatchQueue } from './startWatchQueue';
import { useSavedStore } from './useSavedStore';

const syncWatches = ({ saved }: LazyServices, userId: string) =>
  subscribeWithCache(
    getSavedWatchesEntry(userId),
    (observer) => saved.watchSavedWatches(userId, observer),
    (watches) => useSavedStore.setState({ watches }),
  );

const syncSearches = ({ saved }: LazyServices, userId: string) =>
  subscribeWithCache(
    getSavedSearchesEntry(userId),
    (observer) => saved.watchSavedSearches(userId, observer),
    (searches) => useSavedStore.setState({ searches }),
  );

export function useSavedSync(): void {
  useWhileSignedIn(syncWatches);
  useWhileSignedIn(syncSearches);
  useWhileSignedIn(startWatchQueue);
}
