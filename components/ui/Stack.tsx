import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '@/constants/metrics';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Sets `flex: 1`. */
  fill?: boolean;
}

export function Stack({ gap = 'md', align, justify, fill, style, ...props }: Props) {
  const layout = {
    gap: gap === 'none' ? undefined : space[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...props} style={[layout, fill && { flex: 1 }, style]} />;
}

export function Row({ wrap, style, ...props }: Props & { wrap?: boolean }) {
  const layout = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' } as const;
  return <Stack gap="sm" align="center" {...props} style={[layout, style]} />;
}
