import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * Routes layout events to the latest `onLayout` and drops them after unmount. FlashList (as of
 * 2.3.3) throws "index out of bounds" if a delayed event reaches a handler for a removed item.
 */
export function VirtualListCell({
  onLayout,
  index: _index,
  ...props
}: ViewProps & { index: number }) {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
