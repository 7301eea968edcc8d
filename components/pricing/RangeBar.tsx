import { View } from 'react-native';
import { radius, space } from '@/constants/metrics';
import { formatShekels } from '@/domain/money/formatShekels';
import type { Estimate } from '@/domain/pricing/estimate';
import { useT } from '@/hooks/language/useLanguage';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { DirectionView } from '../ui/DirectionView';
import { Text } from '../ui/Text';

/** The range fills the middle half of the track. */
const RANGE_START_PCT = 25;
const RANGE_WIDTH_PCT = 50;
/** Keeps the marker's label inside the panel. */
const MARKER_INSET_PCT = 12;
const MARKER_WIDTH = 140;
const KNOB_SIZE = 18;
const TRACK_HEIGHT = 8;

function getMarkerPositionPct(priceIls: number, { low, high }: Estimate): number {
  const positionPct = RANGE_START_PCT + (RANGE_WIDTH_PCT * (priceIls - low)) / (high - low);
  return Math.min(100 - MARKER_INSET_PCT, Math.max(MARKER_INSET_PCT, positionPct));
}

/** Draws the estimated range with `priceIls` marked. Prices rise left to right in both languages. */
export function RangeBar({ estimate, priceIls }: { estimate: Estimate; priceIls: number | null }) {
  const t = useT();
  const styles = useStyles();
  const low = formatShekels(estimate.low);
  const high = formatShekels(estimate.high);
  const label =
    priceIls === null
      ? t('pricing.fair.barLabel', { low, high })
      : t('pricing.fair.markedBarLabel', { low, high, price: formatShekels(priceIls) });
  return (
    <DirectionView leftToRight accessible role="img" aria-label={label}>
      <View style={[styles.track, priceIls !== null && styles.markedTrack]}>
        <View style={[styles.range, estimate.thin && styles.approximateRange]} />
        {priceIls !== null && (
          <View style={[styles.marker, { start: `${getMarkerPositionPct(priceIls, estimate)}%` }]}>
            <View style={styles.markerLabel}>
              <Text variant="tag" color="onSolid" maxFontSizeMultiplier={1.3}>
                {formatShekels(priceIls)}
              </Text>
            </View>
            <View style={styles.markerDot} />
          </View>
        )}
      </View>
      <View style={styles.bounds}>
        <Text variant="price" align="center" style={styles.bound}>
          {low}
        </Text>
        <Text variant="price" align="center" style={styles.bound}>
          {high}
        </Text>
      </View>
    </DirectionView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: TRACK_HEIGHT,
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.skeleton,
  },
  markedTrack: { marginTop: space.xl },
  range: {
    position: 'absolute',
    start: `${RANGE_START_PCT}%`,
    width: `${RANGE_WIDTH_PCT}%`,
    height: TRACK_HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colors.mint,
  },
  approximateRange: { backgroundColor: colors.muted },
  marker: {
    position: 'absolute',
    bottom: (TRACK_HEIGHT - KNOB_SIZE) / 2,
    width: MARKER_WIDTH,
    marginStart: -MARKER_WIDTH / 2,
    alignItems: 'center',
    gap: 2,
  },
  markerLabel: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.solid,
  },
  markerDot: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.panel,
    backgroundColor: colors.solid,
  },
  bounds: { flexDirection: 'row', marginTop: space.ms },
  bound: { flex: 1 },
}));
