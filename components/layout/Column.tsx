import type { ComponentProps } from 'react';
import { maxWidth } from '@/constants/metrics';
import { useLayout } from '@/hooks/theme/useLayout';
import { Stack } from '../ui/Stack';

export type ColumnWidth = 'content' | 'reading' | 'form';

/** Returns the style of a centred column with horizontal gutters. */
function useColumn(width: ColumnWidth) {
  const { gutter } = useLayout();
  const outer = width === 'content' ? maxWidth.content : maxWidth[width] + 2 * gutter;
  return {
    width: '100%',
    maxWidth: outer,
    alignSelf: 'center',
    paddingHorizontal: gutter,
  } as const;
}

export function Column({
  width = 'content',
  style,
  ...props
}: ComponentProps<typeof Stack> & { width?: ColumnWidth }) {
  return <Stack {...props} style={[useColumn(width), style]} />;
}
