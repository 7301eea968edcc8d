import { getSessionKeyPrefix, type StorageEntry } from '../storage/StorageEntry';

/** Cached ids of the users whom `userId` has blocked, most recent first. */
export const getBlockedIdsEntry = (userId: string): StorageEntry<string[]> => ({
  key: `${getSessionKeyPrefix(userId)}blockedIds`,
  version: 1,
  parse: (stored) =>
    Array.isArray(stored) && stored.every((id) => typeof id === 'string') ? stored : null,
});
