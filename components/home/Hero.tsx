import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { maxWidth, radius, space } from '@/constants/metrics';
import { useT } from '@/hooks/language/useLanguage';
import { createThemedStyles, useColors } from '@/hooks/theme/useColors';
import { useLayout } from '@/hooks/theme/useLayout';
import { Column } from '../layout/Column';
import { LiveDial } from '../layout/LiveDial';
import { QuickSearch } from '../search/QuickSearch';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CAPSULE_BOTTOM } from './Capsule';
import { Shortcuts } from './Shortcuts';

/** The dial is decorative, so Home sets `hasDial` only after its first cards. */
export function Hero({ hasDial }: { hasDial: boolean }) {
  const t = useT();
  const styles = useStyles();
  const colors = useColors();
  const { wide, width, contentWidth } = useLayout();
  const { top } = useSafeAreaInsets();
  const dial = wide
    ? { size: Math.min(640, contentWidth - 400), top: -70, end: (width - contentWidth) / 2 - 60 }
    : { size: 340, top: top - 10, end: -110 };
  return (
    <View style={{ paddingTop: wide ? space.xxl : top + CAPSULE_BOTTOM + space.xl }}>
      <View style={styles.picture}>
        {hasDial && (
          <LiveDial
            size={dial.size}
            style={[
              { position: 'absolute', top: dial.top, end: dial.end },
              !wide && styles.dimmedDial,
            ]}
          />
        )}
        <LinearGradient
          colors={[colors.clearInk, wide ? colors.clearInk : colors.scrim, colors.ink]}
          locations={[0.1, 0.5, wide ? 1 : 0.82]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Column>
        <Stack gap={wide ? 'lg' : 'md'} style={[styles.content, wide && styles.wideContent]}>
          <Stack gap="sm" style={!wide && styles.narrowText}>
            <Text variant="eyebrow" color="accentOnInk">
              {t('home.eyebrow')}
            </Text>
            <Text role="heading" variant={wide ? 'display' : 'title'} color="onInk">
              {t('home.headline')}
            </Text>
          </Stack>
          <View style={styles.search}>
            <QuickSearch variant="hero" />
          </View>
          <Shortcuts />
        </Stack>
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picture: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderBottomStartRadius: radius.hero,
    borderBottomEndRadius: radius.hero,
    backgroundColor: colors.ink,
  },
  // On a phone the hands pass behind the headline.
  dimmedDial: { opacity: 0.7 },
  content: { maxWidth: maxWidth.form, paddingBottom: space.md },
  wideContent: { paddingBottom: space.xl },
  narrowText: { maxWidth: 230, marginBottom: space.sm },
  search: { zIndex: 1 },
}));
