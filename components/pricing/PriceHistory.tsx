import type { Listing, PriceHistoryEntry } from '@/domain/listings/types';
import { formatShekels } from '@/domain/money/formatShekels';
import { useFormat } from '@/hooks/language/useFormat';
import { useT } from '@/hooks/language/useLanguage';
import { usePriceHistory } from '@/hooks/pricing/usePriceHistory';
import { Panel } from '../ui/Panel';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

function HistoryRow({
  entry,
  previousEntry,
}: {
  entry: PriceHistoryEntry;
  previousEntry?: PriceHistoryEntry;
}) {
  const format = useFormat();
  const changeIls = previousEntry ? entry.priceIls - previousEntry.priceIls : 0;
  return (
    <Row gap="ms">
      <Stack fill>
        <Text variant="small" color="secondary">
          {format.date(entry.changedAt)}
        </Text>
      </Stack>
      {changeIls !== 0 && (
        <Text variant="label" direction="ltr" color={changeIls < 0 ? 'mintText' : 'secondary'}>
          {changeIls < 0 ? '−' : '+'}
          {formatShekels(Math.abs(changeIls))}
        </Text>
      )}
      <Text variant="price">{formatShekels(entry.priceIls)}</Text>
    </Row>
  );
}

export function PriceHistory({ listing }: { listing: Listing }) {
  const t = useT();
  const entries = usePriceHistory(listing);
  if (entries.length < 2) return null;
  return (
    <Panel testID="price-history" gap="ms">
      <Text variant="lead">{t('pricing.history.title')}</Text>
      {entries.map((entry, index) => (
        <HistoryRow key={index} entry={entry} previousEntry={entries[index + 1]} />
      ))}
    </Panel>
  );
}
