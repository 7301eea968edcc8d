import { radius, space } from '@/constants/metrics';
import { formatShekels } from '@/domain/money/formatShekels';
import { INDEX_LIMITS } from '@/domain/pricing/limits';
import { getMidMonthDate, getMonthSalesCount } from '@/domain/pricing/monthlySeries';
import type { IndexModel } from '@/domain/pricing/types';
import { useFormat } from '@/hooks/language/useFormat';
import { useT } from '@/hooks/language/useLanguage';
import { useCurrentMonth } from '@/hooks/pricing/useCurrentMonth';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { Photo } from '../ui/Photo';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TrendPill } from './TrendPill';

function SalesCount({ label, count }: { label: string; count: number }) {
  return (
    <Stack gap="xs" fill>
      <Text variant="heading" color="onInk">
        {count}
      </Text>
      <Text variant="caption" color="softOnInk">
        {label}
      </Text>
    </Stack>
  );
}

export function ModelHeadline({ model, thumbUrl }: { model: IndexModel; thumbUrl: string | null }) {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const currentMonth = useCurrentMonth();
  const { latestQualifyingMonth: average, trend } = model;
  return (
    <Stack testID="model-headline" style={styles.card}>
      <Row gap="ms">
        <Stack gap="sm" fill>
          {average?.month !== currentMonth && (
            <Text variant={average ? 'strong' : 'subtitle'} color="onInk">
              {t('pricing.notEnoughSales')}
            </Text>
          )}
          {average && (
            <Stack gap="xs">
              <Text variant="eyebrow" color="accentOnInk">
                {t('pricing.monthAverage', {
                  month: format.monthAndYear(getMidMonthDate(average.month)),
                })}
              </Text>
              <Text variant="display" color="onInk" numberOfLines={1} adjustsFontSizeToFit>
                {formatShekels(average.avgPriceIls)}
              </Text>
            </Stack>
          )}
          {trend.changePct30d !== null && (
            <Row>
              <TrendPill changePct={trend.changePct30d} />
              <Text aria-hidden variant="small" color="softOnInk">
                {t('pricing.trend.period')}
              </Text>
            </Row>
          )}
        </Stack>
        {thumbUrl && <Photo url={thumbUrl} alt="" style={styles.photo} />}
      </Row>
      <Row gap="ms" align="flex-start" style={styles.counts}>
        <SalesCount
          label={t('pricing.model.thisMonth')}
          count={getMonthSalesCount(model, currentMonth)}
        />
        <SalesCount label={t('pricing.model.recentWindow')} count={trend.recentSalesCount} />
        <SalesCount label={t('pricing.model.priorWindow')} count={trend.priorSalesCount} />
      </Row>
      {trend.changePct30d === null && (
        <Text variant="caption" color="idleOnInk">
          {t('pricing.trend.missing', { min: INDEX_LIMITS.minSalesCount })}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: space.lg,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.lineOnInk,
    backgroundColor: colors.ink,
  },
  photo: { width: '26%', maxWidth: 112, aspectRatio: 1, borderRadius: radius.capsule },
  counts: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.tileOnInk },
}));
