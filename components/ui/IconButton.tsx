import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { radius, TOUCH_TARGET } from '@/constants/metrics';
import { useT } from '@/hooks/language/useLanguage';
import { useColors } from '@/hooks/theme/useColors';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  icon: IconName;
  color?: ColorName;
  /** Draws a circle behind the icon. Over a photo, use `scrim`. */
  fill?: ColorName;
  unread?: number;
}

export function IconButton({ label, icon, color, fill, unread = 0, style, ...props }: Props) {
  const t = useT();
  const colors = useColors();
  return (
    <Tappable
      {...props}
      label={unread > 0 ? t('common.nav.unread', { label, count: unread }) : label}
      style={[styles.target, style]}
    >
      <View style={[styles.circle, fill && { backgroundColor: colors[fill] }]}>
        <View>
          <Icon name={icon} size={22} color={color} />
          <CountBadge count={unread} />
        </View>
      </View>
    </Tappable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  target: { ...centred, width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: radius.pill },
  circle: { ...centred, width: 40, height: 40, borderRadius: radius.pill },
});
