import { useIsFocused } from '@react-navigation/native';
import { type ComponentRef, useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';
import { useLayout } from '../theme/useLayout';

const POLL_INTERVAL_MS = 500;
/** The height of the dock and of the next section's heading, within which no card is visible. */
const BOTTOM_MARGIN = 150;

/**
 * Delays content that becomes ready after mounting until `anchorRef` is below the viewport or the
 * screen loses focus, so that inserting it causes no visible layout shift.
 */
export function useOffscreenReveal(isReady: boolean) {
  const anchorRef = useRef<ComponentRef<typeof View>>(null);
  const [isRevealed, setIsRevealed] = useState(isReady);
  const isFocused = useIsFocused();
  const { height } = useLayout();
  const isPending = isReady && !isRevealed;

  if (isPending && !isFocused) setIsRevealed(true);

  useEffect(() => {
    if (!isPending) return;
    const revealIfOffscreen = () =>
      anchorRef.current?.measureInWindow((_x, y) => {
        if (y >= height - BOTTOM_MARGIN) setIsRevealed(true);
      });
    revealIfOffscreen();
    const timer = setInterval(revealIfOffscreen, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPending, height]);

  return { anchorRef, isVisible: isReady && isRevealed };
}
