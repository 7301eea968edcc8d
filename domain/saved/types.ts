import type { SearchCriteria } from '../search/criteria';

/** `savedWatches/{userId_listingId}`: created and deleted by its owner. */
export interface SavedWatch {
  id: string;
  userId: string;
  listingId: string;
  /** Brand and model, displayed when the listing is no longer readable. */
  title: string;
  priceAtSaveIls: number;
  savedAt: Date;
  /** The lowest price that has been processed as a drop. Written by the server. */
  lowestPriceIls?: number;
}

/** The fields of a `SavedWatch` that the client chooses. */
export type SavedWatchInput = Pick<SavedWatch, 'listingId' | 'title' | 'priceAtSaveIls'>;

/** A save or a removal that the server has not confirmed. */
export interface WatchChange {
  watch: SavedWatchInput;
  isSaved: boolean;
}

/** `savedSearches/{userId_randomId}`: created, renamed and deleted by its owner. */
export interface SavedSearch extends SearchCriteria {
  id: string;
  userId: string;
  name: string;
  notify: boolean;
  createdAt: Date;
  lastNotifiedAt: Date | null;
}

/** The fields of a `SavedSearch` that the client chooses. */
export type SavedSearchInput = Omit<SavedSearch, 'createdAt' | 'lastNotifiedAt'>;

export type SavedSearchSettings = Pick<SavedSearch, 'name' | 'notify'>;
