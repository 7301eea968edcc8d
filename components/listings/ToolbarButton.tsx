import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, TOUCH_TARGET } from '@/constants/metrics';
import { useColors } from '@/hooks/theme/useColors';
import type { ButtonProps } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

type Props = Pick<ButtonProps, 'label' | 'onPress' | 'busy' | 'variant'> & { icon: IconName };

/** An icon above its label, narrow enough for five actions on a 320-point screen. */
export function ToolbarButton({ label, icon, variant, busy, onPress }: Props) {
  const colors = useColors();
  const color = variant === 'accent' ? 'accentText' : 'text';
  return (
    <Tappable label={label} aria-busy={busy} onPress={onPress} style={styles.button}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} color={color} />
      )}
      <Text variant="tag" color={color} align="center">
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.field,
  },
});
