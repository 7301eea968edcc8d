import { create } from 'zustand';
import type { SavedSearch, SavedWatchInput, WatchChange } from '@/domain/saved/types';
import type { Loadable } from '../core/useSubscription';

interface SavedState {
  watches: Loadable<SavedWatchInput[]>;
  searches: Loadable<SavedSearch[]>;
  /** Unconfirmed changes, oldest first, at most one per listing. */
  watchChanges: WatchChange[];
}

export const useSavedStore = create<SavedState>(() => ({
  watches: { status: 'loading' },
  searches: { status: 'loading' },
  watchChanges: [],
}));

/** Replaces any queued change of the same listing. `startWatchQueue` sends it. */
export function enqueueWatchChange(change: WatchChange): void {
  useSavedStore.setState(({ watchChanges }) => ({
    watchChanges: [
      ...watchChanges.filter(({ watch }) => watch.listingId !== change.watch.listingId),
      change,
    ],
  }));
}
