import type { Block } from '@/domain/blocks/types';
import { findContactError } from '@/domain/chat/contact';
import { getCounterpartId, type Parties } from '@/domain/chat/parties';
import { useBlockedIds } from '../blocks/useBlockedIds';
import { useCachedSubscription } from './useCachedSubscription';
import { useLiveProfile } from './useProfile';

/** The other party's profile and, if `userId` cannot contact them, the reason. */
export function useCounterpart(parties: Parties, userId: string) {
  const counterpartId = getCounterpartId(parties, userId);
  const counterpart = useLiveProfile(counterpartId);
  const isBlockedByUser = useBlockedIds().has(counterpartId);
  const counterpartBlock = useCachedSubscription<Block | null>(
    `block by ${counterpartId}`,
    ({ blocks }, observer) => blocks.watchBlock(counterpartId, userId, observer),
  );
  const isBlockedByCounterpart = Boolean(counterpartBlock.data);
  const contactError = findContactError({ counterpart, isBlockedByUser, isBlockedByCounterpart });
  return { counterpart, contactError };
}
