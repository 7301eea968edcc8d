import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { radius } from '@/constants/metrics';
import { formatShekels } from '@/domain/money/formatShekels';
import { getMidMonthDate } from '@/domain/pricing/monthlySeries';
import type { IndexModel } from '@/domain/pricing/types';
import { useFormat } from '@/hooks/language/useFormat';
import { useT } from '@/hooks/language/useLanguage';
import { useModelThumbnail } from '@/hooks/pricing/useModelThumbnail';
import { openScreen } from '@/hooks/shell/navigation';
import { Panel } from '../ui/Panel';
import { Photo } from '../ui/Photo';
import { Row, Stack } from '../ui/Stack';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { TrendPill } from './TrendPill';

interface Props {
  model: IndexModel;
  currentMonth: string;
}

export const IndexRow = memo(function IndexRow({ model, currentMonth }: Props) {
  const t = useT();
  const format = useFormat();
  const { modelKey, latestQualifyingMonth: average, trend } = model;
  const thumbUrl = useModelThumbnail(model);
  const isAverageCurrent = average?.month === currentMonth;
  return (
    <Tappable
      testID="index-row"
      role="link"
      label={null}
      onPress={() => openScreen('Model', { modelKey })}
    >
      <Panel padding="ms">
        <Row gap="ms">
          <Photo url={thumbUrl} alt="" style={styles.photo} />
          <Stack gap="none" fill>
            <Text variant="eyebrow" color="muted" direction="auto" numberOfLines={1}>
              {model.brand}
            </Text>
            <Text variant="strong" direction="auto" numberOfLines={2} style={styles.name}>
              {model.model}
            </Text>
            <Text variant="small" color="secondary">
              {isAverageCurrent
                ? t('pricing.salesThisMonth', { count: average.salesCount })
                : t('pricing.notEnoughSales')}
            </Text>
          </Stack>
          <Stack gap="xs" align="flex-end">
            {average && <Text variant="price">{formatShekels(average.avgPriceIls)}</Text>}
            {average && !isAverageCurrent && (
              <Text variant="caption" color="muted">
                {format.monthAndYear(getMidMonthDate(average.month))}
              </Text>
            )}
            {trend.changePct30d !== null && <TrendPill changePct={trend.changePct30d} />}
          </Stack>
        </Row>
      </Panel>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  photo: { width: 60, height: 60, borderRadius: radius.tile },
  name: { marginVertical: 2 },
});
