import { View } from 'react-native';
import { radius } from '@/constants/metrics';
import { createThemedStyles } from '@/hooks/theme/useColors';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  detail?: string;
  icon?: IconName;
  disabled?: boolean;
}

/** Switch whose whole row is the touch target. */
export function Toggle({ value, onChange, ...row }: Props) {
  const styles = useStyles();
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      end={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.mint },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.onInk },
}));
