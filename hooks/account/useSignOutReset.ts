import { useEffect, useRef } from 'react';
import { resetScreens } from '../shell/navigation';
import { useCurrentUserId } from './useSession';

/** Discards the open screens when a session ends, so that their state cannot reach the next one. */
export function useSignOutReset(): void {
  const userId = useCurrentUserId();
  const previousUserId = useRef(userId);
  useEffect(() => {
    if (previousUserId.current !== null && previousUserId.current !== userId) resetScreens();
    previousUserId.current = userId;
  }, [userId]);
}
