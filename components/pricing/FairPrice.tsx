import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/constants/metrics';
import type { Estimate } from '@/domain/pricing/estimate';
import type { MarketComparable } from '@/domain/pricing/marketComparables';
import { verdictFor } from '@/domain/pricing/verdictFor';
import type { WatchAttributes } from '@/domain/sales/types';
import { useT } from '@/hooks/language/useLanguage';
import { useFairPrice } from '@/hooks/pricing/useFairPrice';
import type { Translate } from '@/locales/types';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { Pill } from '../ui/Pill';
import { Skeleton } from '../ui/Skeleton';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ComparableRow } from './ComparableRow';
import { ExpandableList } from './ExpandableList';
import { RangeBar } from './RangeBar';

const VERDICT_APPEARANCE = {
  below: { tone: 'neutral', icon: 'arrow-down' },
  within: { tone: 'success', icon: 'checkmark' },
  above: { tone: 'warning', icon: 'arrow-up' },
} as const;

function describeEvidence({ saleCount, askingCount }: Estimate, t: Translate): string {
  const sales = t('pricing.salesCount', { count: saleCount });
  const asking = t('pricing.fair.askingCount', { count: askingCount });
  if (askingCount === 0) return sales;
  return saleCount === 0 ? asking : t('pricing.fair.bothCounts', { sales, asking });
}

function Evidence({ estimate }: { estimate: Estimate<MarketComparable> }) {
  const t = useT();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Stack gap="none" style={styles.evidence}>
      {estimate.thin && <Text variant="label">{t('pricing.fair.thin')}</Text>}
      <Text variant="small" color="secondary">
        {t('pricing.fair.basis', { evidence: describeEvidence(estimate, t) })}
      </Text>
      <ListRow
        label={t(isExpanded ? 'pricing.fair.hideComparables' : 'pricing.fair.showComparables')}
        aria-expanded={isExpanded}
        end={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <ExpandableList items={estimate.comparables} initialCount={5}>
          {(comparables) =>
            comparables.map((comparable, index) => (
              <ComparableRow key={index} comparable={comparable} />
            ))
          }
        </ExpandableList>
      )}
    </Stack>
  );
}

interface Props {
  /** Pass the listing's `id` to exclude it from its own comparables. */
  watch: WatchAttributes & { id?: string };
  priceIls: number | null;
}

/** The fair-price range of `watch`. It opens no sheet or screen, so forms can contain it. */
export function FairPrice({ watch, priceIls }: Props) {
  const t = useT();
  const result = useFairPrice(watch);
  const estimate = result.data ?? null;
  const verdict = priceIls === null ? null : verdictFor(priceIls, estimate);
  if (result.status === 'loading') return <Skeleton height={226} borderRadius={radius.panel} />;
  return (
    <Panel testID="fair-price" gap="ms">
      <Row justify="space-between" wrap>
        <Text variant="lead">
          {t(estimate?.thin ? 'pricing.fair.roughTitle' : 'pricing.fair.title')}
        </Text>
        {verdict && (
          <Pill label={t(`pricing.fair.verdict.${verdict}`)} {...VERDICT_APPEARANCE[verdict]} />
        )}
      </Row>
      {estimate ? (
        <>
          <RangeBar estimate={estimate} priceIls={priceIls} />
          <Evidence estimate={estimate} />
        </>
      ) : (
        <Text variant="small" color="secondary">
          {result.status === 'failed' ? t('pricing.fair.unavailable') : t('pricing.fair.none')}
        </Text>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ evidence: { marginBottom: -space.ms } });
