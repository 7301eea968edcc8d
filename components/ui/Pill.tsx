import { StyleSheet, View } from 'react-native';
import { type Tone, TONES } from '@/constants/colors';
import { radius, space } from '@/constants/metrics';
import { useColors } from '@/hooks/theme/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Custom light background colour. Overrides `tone`. */
  fill?: string;
}

/** Compact status label. */
export function Pill({ label, tone = 'neutral', icon, fill }: Props) {
  const colors = useColors();
  const [text, background] = TONES[tone];
  const color = fill ? 'onFrost' : text;
  return (
    <View style={[styles.pill, { backgroundColor: fill ?? colors[background] }]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="tag" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
