import type { SavedWatchInput, WatchChange } from './types';

/** Returns `watches` as they will be once `changes` are written, newest first. */
export function applyWatchChanges(
  watches: SavedWatchInput[],
  changes: WatchChange[],
): SavedWatchInput[] {
  let result = watches;
  for (const { watch, isSaved } of changes) {
    const isOtherListing = ({ listingId }: SavedWatchInput) => listingId !== watch.listingId;
    if (!isSaved) result = result.filter(isOtherListing);
    else if (result.every(isOtherListing)) result = [watch, ...result];
  }
  return result;
}
