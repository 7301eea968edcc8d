import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { useRightToLeft } from '@/hooks/language/useLanguage';
import { useColors } from '@/hooks/theme/useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

const DIRECTIONAL_ICON_PATTERN = /^((arrow|chevron)-(back|forward|undo)|send|log-(in|out))/;

/** Decorative icon: the parent provides the accessibility label. Arrows are mirrored in RTL. */
export function Icon({ name, size = 20, color = 'text' }: Props) {
  const colors = useColors();
  const isMirrored = useRightToLeft() && DIRECTIONAL_ICON_PATTERN.test(name);
  // The fixed size prevents layout shift while the icon font loads.
  return (
    <View
      aria-hidden
      style={[styles.box, { width: size, height: size }, isMirrored && styles.mirrored]}
    >
      <Ionicons name={name} size={size} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
