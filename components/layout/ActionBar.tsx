import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { Column, type ColumnWidth } from './Column';

/** Fixed footer for a screen's primary actions. */
export function ActionBar({ width, children }: { width?: ColumnWidth; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <Column width={width} gap="sm" style={styles.content}>
        {children}
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.panel },
  content: { paddingVertical: 14 },
}));
