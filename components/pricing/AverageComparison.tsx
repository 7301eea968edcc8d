import { radius, space } from '@/constants/metrics';
import { formatShekels } from '@/domain/money/formatShekels';
import { computeChangePct } from '@/domain/pricing/averages';
import { formatPercent, getChangeDirection } from '@/domain/pricing/formatFigures';
import { getMidMonthDate } from '@/domain/pricing/monthlySeries';
import type { MonthlyAverage } from '@/domain/pricing/types';
import { useFormat } from '@/hooks/language/useFormat';
import { useT } from '@/hooks/language/useLanguage';
import { useIndexModel } from '@/hooks/pricing/useModelIndex';
import { openScreen } from '@/hooks/shell/navigation';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Skeleton } from '../ui/Skeleton';
import { Row, Stack } from '../ui/Stack';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

/** Compares `priceIls` with the latest average of `modelKey`, and links to the model page. */
export function AverageComparison({
  modelKey,
  priceIls,
}: {
  modelKey: string;
  priceIls: number | null;
}) {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const model = useIndexModel(modelKey);
  if (model.status === 'loading') return <Skeleton height={76} borderRadius={radius.panel} />;
  if (model.status === 'failed') return null;
  const average = model.data?.latestQualifyingMonth;

  function describeDifference() {
    if (!average || priceIls === null) return t('pricing.comparison.title');
    const differencePct = computeChangePct(average.avgPriceIls, priceIls);
    return t(`pricing.comparison.${getChangeDirection(differencePct)}`, {
      percent: formatPercent(differencePct),
    });
  }

  function describeAverage({ month, avgPriceIls }: MonthlyAverage) {
    const label = t('pricing.monthAverage', { month: format.monthAndYear(getMidMonthDate(month)) });
    return `${label}: ${formatShekels(avgPriceIls)}`;
  }

  return (
    <Tappable role="link" label={null} onPress={() => openScreen('Model', { modelKey })}>
      <Panel>
        <Row gap="ms">
          <Stack style={styles.icon}>
            <Icon name="analytics-outline" color="accentText" />
          </Stack>
          <Stack gap="xs" fill>
            <Text variant="strong">{describeDifference()}</Text>
            <Text variant="small" color="secondary">
              {average ? describeAverage(average) : t('pricing.notEnoughSales')}
            </Text>
          </Stack>
          <Icon name="chevron-forward" size={18} color="muted" />
        </Row>
      </Panel>
    </Tappable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  icon: { padding: space.sm, borderRadius: radius.field, backgroundColor: colors.accentTint },
}));
