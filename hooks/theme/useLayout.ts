import { useWindowDimensions } from 'react-native';
import { maxWidth, space, WIDE_BREAKPOINT } from '@/constants/metrics';

export function useLayout() {
  const { width, height } = useWindowDimensions();
  const wide = width >= WIDE_BREAKPOINT;
  const gutter = wide ? space.xl : space.md;
  return {
    width,
    height,
    wide,
    gutter,
    contentWidth: Math.min(width, maxWidth.content) - 2 * gutter,
  };
}
