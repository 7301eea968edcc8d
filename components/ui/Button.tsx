import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { FIELD_HEIGHT, radius, space, TOUCH_TARGET } from '@/constants/metrics';
import { useColors } from '@/hooks/theme/useColors';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Variant = 'ink' | 'accent' | 'outlined' | 'text' | 'danger' | 'white';

const VARIANT_COLORS: Record<Variant, { text: ColorName; fill?: ColorName; border?: ColorName }> = {
  ink: { text: 'onSolid', fill: 'solid' },
  accent: { text: 'onAccent', fill: 'accent' },
  outlined: { text: 'text', border: 'outline' },
  text: { text: 'accentText' },
  danger: { text: 'error', fill: 'errorTint' },
  white: { text: 'onFrost', fill: 'onInk' },
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** Use `ink` for primary navigation and `accent` for selling, offering and signing in. */
  variant?: Variant;
  icon?: IconName;
  large?: boolean;
  /** Uses the smaller corner radius of action bars. */
  bar?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Overrides `label` for screen readers. Must start with the visible label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'ink',
  icon,
  large,
  bar,
  busy,
  accessibilityLabel,
  style,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const { text, fill, border } = VARIANT_COLORS[variant];
  return (
    <Tappable
      {...props}
      label={accessibilityLabel ?? label}
      aria-busy={busy}
      onPress={() => !busy && onPress()}
      style={[
        styles.button,
        large && styles.large,
        bar && styles.bar,
        variant === 'text' && styles.textVariant,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon name={icon} size={18} color={text} />
      )}
      <Text variant={large ? 'strong' : 'label'} color={text} align="center" style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: 20,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  large: { minHeight: FIELD_HEIGHT, paddingHorizontal: space.lg },
  bar: { borderRadius: radius.field, paddingHorizontal: space.ms },
  textVariant: { paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
});
