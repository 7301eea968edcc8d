import { Platform, View, type ViewProps } from 'react-native';
import { useRightToLeft } from '@/hooks/language/useLanguage';

/** Sets the layout direction from the language, or to LTR when `leftToRight` is set. */
export function DirectionView({
  leftToRight,
  style,
  ...props
}: ViewProps & { leftToRight?: boolean }) {
  const direction = useRightToLeft() && !leftToRight ? 'rtl' : 'ltr';
  return Platform.OS === 'web' ? (
    <View {...props} {...{ dir: direction }} style={style} />
  ) : (
    <View {...props} style={[{ direction }, style]} />
  );
}
