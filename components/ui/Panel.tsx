import { Children, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/constants/metrics';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { Stack } from './Stack';

export function Panel({
  padding = 'md',
  style,
  ...props
}: ComponentProps<typeof Stack> & { padding?: keyof typeof space }) {
  const styles = useStyles();
  return <Stack {...props} style={[styles.panel, { padding: space[padding] }, style]} />;
}

/** Panel with a divider between consecutive children. */
export function PanelList({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.panel, styles.list]}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divided}>{row}</View>
      ))}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divided} />;
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    backgroundColor: colors.panel,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.line,
  },
  list: { paddingHorizontal: space.md },
  divided: { borderTopWidth: 1, borderColor: colors.line },
}));
