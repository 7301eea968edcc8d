import { useEffect } from 'react';
import { Dimensions, useWindowDimensions } from 'react-native';
import { create } from 'zustand';
import { maxWidth, space, WIDE_BREAKPOINT } from '@/constants/metrics';

const useBreakpointLock = create(() => ({ lockCount: 0, lockedWidth: 0 }));

export function useLayout() {
  const { width, height } = useWindowDimensions();
  const wide = useBreakpointLock(
    ({ lockCount, lockedWidth }) => (lockCount > 0 ? lockedWidth : width) >= WIDE_BREAKPOINT,
  );
  const gutter = wide ? space.xl : space.md;
  return {
    width,
    height,
    wide,
    gutter,
    contentWidth: Math.min(width, maxWidth.content) - 2 * gutter,
  };
}

/**
 * Keeps `wide` constant while the caller is mounted. Switching layouts remounts parts of a screen,
 * which would close an open sheet and discard its input when a tablet rotates.
 */
export function useLockedBreakpoint(): void {
  useEffect(() => {
    useBreakpointLock.setState(({ lockCount, lockedWidth }) => ({
      lockCount: lockCount + 1,
      lockedWidth: lockCount > 0 ? lockedWidth : Dimensions.get('window').width,
    }));
    return () => useBreakpointLock.setState(({ lockCount }) => ({ lockCount: lockCount - 1 }));
  }, []);
}
