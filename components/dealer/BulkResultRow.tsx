import { StyleSheet } from 'react-native';
import { space } from '@/constants/metrics';
import type { BulkRow } from '@/domain/dealer/bulkUpdate';
import { listingTitle } from '@/domain/listings/title';
import { formatPriceChange, formatShekels } from '@/domain/money/formatShekels';
import { useT } from '@/hooks/language/useLanguage';
import { ListingIdentifiers } from '../listings/ListingIdentifiers';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

export function BulkResultRow({ row }: { row: BulkRow }) {
  const t = useT();
  const { listing, change, status, error } = row;
  return (
    <Stack testID="bulk-update-row" gap="xs" style={styles.row}>
      <Text variant="cardTitle" direction="auto" numberOfLines={1}>
        {listingTitle(listing)}
      </Text>
      <ListingIdentifiers listing={listing} review={row.review} />
      <Row wrap justify="space-between" style={styles.outcome}>
        <Text variant="price">
          {change?.action === 'reprice'
            ? formatPriceChange(listing.priceIls, change.priceIls)
            : formatShekels(listing.priceIls)}
        </Text>
        {status === 'checking' && (
          <Pill tone="warning" icon="hourglass-outline" label={t('listings.review.title')} />
        )}
        {status === 'done' && change && (
          <Pill
            tone="success"
            icon="checkmark-circle"
            label={t(`dealer.result.${change.action}`)}
          />
        )}
      </Row>
      {error && <Notice tone="error" message={t(error.code, error.values)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.ms },
  outcome: { minHeight: 22 },
});
