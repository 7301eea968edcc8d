import { View } from 'react-native';
import { radius, space } from '@/constants/metrics';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 9;

/** Count overlay for an icon. The parent must include `count` in its accessibility label. */
export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="tiny" color="onAccent" align="center" direction="ltr" allowFontScaling={false}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: -6,
    end: -10,
    minWidth: 17,
    paddingVertical: 2,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
