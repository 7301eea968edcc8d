import type { Block } from '@/domain/blocks/types';
import { type Loadable, useSubscription } from '../core/useSubscription';

/** The blocks that `userId` created, most recent first. */
export const useBlocks = (userId: string): Loadable<Block[]> =>
  useSubscription(`blocks ${userId}`, ({ blocks }, observer) =>
    blocks.watchBlocks(userId, observer),
  );
