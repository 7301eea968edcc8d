import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/constants/metrics';
import { createThemedStyles } from '@/hooks/theme/useColors';

/** The border around a conversation in the wide layout. */
export function PaneFrame({ children }: { children: ReactNode }) {
  return <View style={useStyles().frame}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    marginVertical: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
}));
