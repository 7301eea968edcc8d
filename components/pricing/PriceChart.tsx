import { useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { radius, space } from '@/constants/metrics';
import { typography } from '@/constants/typography';
import { formatNumber } from '@/domain/money/formatShekels';
import { computePriceAxis } from '@/domain/pricing/computePriceAxis';
import { getMidMonthDate, type SeriesPoint } from '@/domain/pricing/monthlySeries';
import { useFormat } from '@/hooks/language/useFormat';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { DirectionView } from '../ui/DirectionView';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { PriceLine } from './PriceLine';

const PLOT_HEIGHT = 180;
const MONTH_LABEL_WIDTH = 40;
const MARKER_SIZE = 14;

interface Props {
  /** Must have at least one month with an average. */
  series: SeriesPoint[];
  /** The text alternative. */
  label: string;
  selectedIndex: number;
  onSelect(index: number): void;
}

/** Line chart of monthly averages. Time runs left to right in both languages. */
export function PriceChart({ series, label, selectedIndex, onSelect }: Props) {
  const format = useFormat();
  const styles = useStyles();
  const [width, setWidth] = useState(0);

  const { minIls, stepIls, sectionCount } = computePriceAxis(
    series.flatMap(({ avgPriceIls }) => avgPriceIls ?? []),
  );
  const maxIls = minIls + stepIls * sectionCount;
  const ticks = Array.from({ length: sectionCount + 1 }, (_, index) => maxIls - index * stepIls);
  const columnWidth = width / series.length;
  const labelInterval = Math.ceil(MONTH_LABEL_WIDTH / columnWidth);
  const selectedPriceIls = series[selectedIndex]?.avgPriceIls ?? null;
  const getX = (index: number) => (index + 0.5) * columnWidth;
  const getY = (priceIls: number) => ((maxIls - priceIls) / (maxIls - minIls)) * PLOT_HEIGHT;
  const hasLabel = (index: number) => (series.length - 1 - index) % labelInterval === 0;

  function selectTouchedMonth({ nativeEvent }: GestureResponderEvent) {
    const index = Math.floor(nativeEvent.locationX / columnWidth);
    if (series[index]) onSelect(index);
  }

  return (
    <DirectionView leftToRight accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.priceLabels}>
        {ticks.map((tick) => (
          <Text
            key={tick}
            variant="caption"
            color="muted"
            direction="ltr"
            maxFontSizeMultiplier={1.2}
          >
            {formatNumber(tick)}
          </Text>
        ))}
      </View>
      <Stack gap="sm" fill>
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectTouchedMonth}
          onResponderMove={selectTouchedMonth}
        >
          {ticks.map((tick) => (
            <View key={tick} style={styles.gridLine} />
          ))}
          {width > 0 && (
            <>
              <View style={[styles.cursor, { start: getX(selectedIndex) }]} />
              <PriceLine
                series={series}
                minIls={minIls}
                maxIls={maxIls}
                width={width}
                height={PLOT_HEIGHT}
              />
              {selectedPriceIls !== null && (
                <View
                  style={[
                    styles.marker,
                    { start: getX(selectedIndex), top: getY(selectedPriceIls) },
                  ]}
                />
              )}
            </>
          )}
        </View>
        <View style={styles.monthLabels}>
          {series.map(
            ({ month }, index) =>
              hasLabel(index) && (
                <View key={month} style={[styles.monthLabel, { start: getX(index) }]}>
                  <Text variant="caption" color="muted" align="center" maxFontSizeMultiplier={1.2}>
                    {format.shortMonth(getMidMonthDate(month))}
                  </Text>
                </View>
              ),
          )}
        </View>
      </Stack>
    </DirectionView>
  );
}

const LABEL_HEIGHT = typography.caption.lineHeight;

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', gap: space.sm, paddingTop: space.sm, userSelect: 'none' },
  priceLabels: {
    height: PLOT_HEIGHT + LABEL_HEIGHT,
    marginTop: -LABEL_HEIGHT / 2,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: { height: PLOT_HEIGHT, justifyContent: 'space-between', pointerEvents: 'box-only' },
  gridLine: { height: 1, backgroundColor: colors.line },
  cursor: { position: 'absolute', width: 1, height: PLOT_HEIGHT, backgroundColor: colors.outline },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.accentText,
    backgroundColor: colors.panel,
  },
  monthLabels: { height: LABEL_HEIGHT },
  monthLabel: {
    position: 'absolute',
    width: MONTH_LABEL_WIDTH,
    marginStart: -MONTH_LABEL_WIDTH / 2,
  },
}));
