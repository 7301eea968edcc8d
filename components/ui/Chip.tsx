import { View } from 'react-native';
import { radius, space, TOUCH_TARGET } from '@/constants/metrics';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  onPress(): void;
  /** `radio` for single selection, `checkbox` for multiple selection. */
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  icon?: IconName;
  endIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  selected = false,
  icon,
  endIcon,
  accessibilityLabel,
}: Props) {
  const styles = useStyles();
  const color = selected ? 'onSolid' : 'text';
  return (
    <Tappable
      label={accessibilityLabel ?? label}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
        {endIcon && <Icon name={endIcon} size={16} color={color} />}
      </View>
    </Tappable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  selected: { backgroundColor: colors.solid, borderColor: colors.solid },
  label: { flexShrink: 1 },
}));
