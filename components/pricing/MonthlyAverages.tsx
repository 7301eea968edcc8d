import { useMemo, useState } from 'react';
import { formatShekels } from '@/domain/money/formatShekels';
import { INDEX_LIMITS } from '@/domain/pricing/limits';
import {
  buildMonthlySeries,
  findLineSegments,
  getMidMonthDate,
} from '@/domain/pricing/monthlySeries';
import type { IndexEntry } from '@/domain/pricing/types';
import { useFormat } from '@/hooks/language/useFormat';
import { useT } from '@/hooks/language/useLanguage';
import { useCurrentMonth } from '@/hooks/pricing/useCurrentMonth';
import { Heading } from '../ui/Heading';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Stack';
import { Tabs } from '../ui/Tabs';
import { Text } from '../ui/Text';
import { AveragesTable } from './AveragesTable';
import { PriceChart } from './PriceChart';

const TAB_KEYS = ['chart', 'table'] as const;
type TabKey = (typeof TAB_KEYS)[number];

/** The last 12 months as a chart and a table. Without any average, only the table is shown. */
export function MonthlyAverages({ entries }: { entries: IndexEntry[] }) {
  const t = useT();
  const format = useFormat();
  const currentMonth = useCurrentMonth();
  const [tab, setTab] = useState<TabKey>('chart');
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const series = useMemo(() => buildMonthlySeries(entries, currentMonth), [entries, currentMonth]);
  if (series.length === 0) return null;

  const title = t('pricing.model.monthly');
  const rows = series.map((point) => ({
    ...point,
    label: format.monthAndYear(getMidMonthDate(point.month)),
  }));
  const lastSegment = findLineSegments(series).at(-1);
  const selectedIndex = touchedIndex ?? lastSegment?.endIndex ?? 0;
  const selectedRow = rows[selectedIndex];
  const formatAverage = (avgPriceIls: number | null) =>
    avgPriceIls === null ? t('pricing.model.tooFew') : formatShekels(avgPriceIls);
  const values = rows
    .map(({ label, avgPriceIls }) => `${label}: ${formatAverage(avgPriceIls)}`)
    .join('; ');

  return (
    <Panel gap="ms">
      <Heading variant="lead" title={title} />
      {lastSegment && (
        <Tabs<TabKey>
          tabs={TAB_KEYS.map((key) => ({ key, label: t(`pricing.model.${key}`) }))}
          current={tab}
          onChange={setTab}
        />
      )}
      {lastSegment && tab === 'chart' ? (
        <>
          {selectedRow && (
            <Row testID="chart-selection" justify="space-between" wrap>
              <Text variant="small" color="secondary">
                {selectedRow.label} · {t('pricing.salesCount', { count: selectedRow.salesCount })}
              </Text>
              <Text variant="price">{formatAverage(selectedRow.avgPriceIls)}</Text>
            </Row>
          )}
          <PriceChart
            series={series}
            label={t('pricing.model.chartLabel', { values })}
            selectedIndex={selectedIndex}
            onSelect={setTouchedIndex}
          />
          <Text variant="caption" color="muted">
            {t('pricing.model.chartHint', { min: INDEX_LIMITS.minSalesCount })}
          </Text>
        </>
      ) : (
        <AveragesTable
          title={title}
          labelHeader={t('pricing.model.month')}
          rows={[...rows].reverse()}
        />
      )}
    </Panel>
  );
}
