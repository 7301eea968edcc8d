import { memo } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { findLineSegments, type SeriesPoint } from '@/domain/pricing/monthlySeries';
import { useColors } from '@/hooks/theme/useColors';

/** `LineChart` adds this much padding above its `height`. */
const CHART_TOP_PADDING = 10;

interface Props {
  series: SeriesPoint[];
  minIls: number;
  maxIls: number;
  width: number;
  height: number;
}

/** Draws `series` without axes. Each month is centred in a column of equal width. */
export const PriceLine = memo(function PriceLine({ series, minIls, maxIls, width, height }: Props) {
  const colors = useColors();
  const columnWidth = width / series.length;
  const data = series.map(({ avgPriceIls }, index) => ({
    value: (avgPriceIls ?? minIls) - minIls,
    spacing: index === series.length - 1 ? columnWidth / 2 : columnWidth,
  }));
  const dataSet = findLineSegments(series).map((segment) => ({
    ...segment,
    data,
    thickness: 2.5,
    color: colors.accentText,
    dataPointsColor: colors.accentText,
    dataPointsRadius: 3.5,
    startFillColor: colors.accentText,
    endFillColor: colors.accentText,
    startOpacity: 0.22,
    endOpacity: 0.01,
  }));
  return (
    // Under native RTL `LineChart` mirrors its drawing. Mirroring it again keeps time left to right.
    <View style={[styles.line, { width }, I18nManager.isRTL && styles.mirrored]}>
      <LineChart
        areaChart
        dataSet={dataSet}
        width={width}
        height={height}
        maxValue={maxIls - minIls}
        initialSpacing={columnWidth / 2}
        spacing={columnWidth}
        endSpacing={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        yAxisExtraHeight={CHART_TOP_PADDING}
        xAxisThickness={0}
        hideAxesAndRules
        disableScroll
      />
    </View>
  );
});

const styles = StyleSheet.create({
  line: { position: 'absolute', top: -CHART_TOP_PADDING },
  mirrored: { transform: [{ scaleX: -1 }] },
});
