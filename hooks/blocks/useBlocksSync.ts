import { useEffect } from 'react';
import { getBlockedIdsEntry } from '@/domain/blocks/blockedIdsEntry';
import { toAppError } from '@/domain/errors/toAppError';
import { useSession } from '../account/useSession';
import { useWhileSignedIn } from '../account/useWhileSignedIn';
import { getServices, type LazyServices } from '../core/services';
import { setBlockedIds } from './useBlockedIds';

const watchBlockedIds = ({ blocks }: LazyServices, userId: string) =>
  blocks.watchBlocks(userId, {
    next(userBlocks) {
      const blockedIds = userBlocks.map(({ blockedId }) => blockedId);
      setBlockedIds(blockedIds);
      void getServices().storage.writeCache(getBlockedIdsEntry(userId), blockedIds);
    },
    error: toAppError,
  });

/** Synchronizes `useBlockedIds` and its cache with the current user's blocks. */
export function useBlocksSync(): void {
  const isSignedOut = useSession(({ status }) => status === 'signedOut');
  useWhileSignedIn(watchBlockedIds);
  useEffect(() => {
    if (isSignedOut) setBlockedIds([]);
  }, [isSignedOut]);
}
