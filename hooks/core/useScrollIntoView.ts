import { type ComponentRef, useEffect, useRef, useState } from 'react';
import type { LayoutRectangle, ScrollView, ScrollViewProps } from 'react-native';
import { space } from '@/constants/metrics';

/** Keeps part of the adjacent item visible, which shows that the row scrolls. */
const SCROLL_MARGIN = space.xl;

/** Returns props for a horizontal `ScrollView` that scrolls the minimum distance to show `item`. */
export function useScrollIntoView(item: LayoutRectangle | undefined) {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  const offsetRef = useRef(0);
  const [viewportWidth, setViewportWidth] = useState(0);

  useEffect(() => {
    if (!item || viewportWidth === 0) return;
    const minOffset = item.x + item.width + SCROLL_MARGIN - viewportWidth;
    const maxOffset = Math.max(0, item.x - SCROLL_MARGIN);
    const x = Math.min(Math.max(offsetRef.current, minOffset), maxOffset);
    ref.current?.scrollTo({ x, animated: false });
  }, [item, viewportWidth]);

  const handlers: ScrollViewProps = {
    scrollEventThrottle: 50,
    onLayout: ({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width),
    onScroll({ nativeEvent }) {
      offsetRef.current = nativeEvent.contentOffset.x;
    },
  };
  return { ref, ...handlers };
}
