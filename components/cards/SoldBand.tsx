import { View } from 'react-native';
import { useT } from '@/hooks/language/useLanguage';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { Text } from '../ui/Text';

/** Dimming overlay with a diagonal "Sold" label. */
export function SoldBand() {
  const t = useT();
  const styles = useStyles();
  return (
    <View style={styles.cover}>
      <View style={[styles.cover, styles.overlay]} />
      <View style={styles.band}>
        <Text variant="eyebrow" color="onInk" align="center">
          {t('common.sold')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  overlay: { backgroundColor: colors.page, opacity: 0.3 },
  band: {
    marginHorizontal: '-20%',
    paddingVertical: 7,
    backgroundColor: colors.heavyScrim,
    transform: [{ rotate: '-14deg' }],
  },
}));
