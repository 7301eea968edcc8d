import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** Accessibility label. With null, screen readers use the text content. */
  label: string | null;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** `Pressable` with pressed and disabled styles. */
export function Tappable({ label, onPress, style, role = 'button', ...props }: TappableProps) {
  // On web, `Pressable` ignores Enter for the link role, and Space for every role but button.
  const unhandledKey = role === 'link' ? 'Enter' : ' ';
  const keys = role !== 'button' &&
    !props.disabled && {
      onKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void }) {
        if (event.nativeEvent.key !== unhandledKey) return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <Pressable
      role={role}
      aria-label={label ?? undefined}
      onPress={() => onPress()}
      {...keys}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.45 } });
