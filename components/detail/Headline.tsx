import { StyleSheet } from 'react-native';
import { listingTitle } from '@/domain/listings/title';
import type { Listing, ListingSummary } from '@/domain/listings/types';
import { formatShekels } from '@/domain/money/formatShekels';
import { useTier } from '@/hooks/detail/useTier';
import { useFormat } from '@/hooks/language/useFormat';
import { useT } from '@/hooks/language/useLanguage';
import { TierPill } from '../cards/TierPill';
import { EuroPrice } from '../pricing/EuroPrice';
import { Pill } from '../ui/Pill';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

export function Headline({
  summary,
  listing,
}: {
  summary: ListingSummary;
  listing: Listing | null;
}) {
  const t = useT();
  const format = useFormat();
  const tier = useTier(summary);
  const soldAt = listing?.status === 'sold' ? listing.soldAt : null;
  const price = (soldAt && listing?.soldPriceIls) ?? summary.priceIls;
  const previousPrice = soldAt ? 0 : (listing?.previousPriceIls ?? 0);
  return (
    <Stack gap="sm">
      <Row wrap style={styles.badges}>
        <Text variant="eyebrow" color="accentText">
          {soldAt
            ? t('detail.soldOn', { date: format.date(soldAt) })
            : t('detail.listedOn', { date: format.date(summary.createdAt) })}
        </Text>
        {soldAt ? <Pill label={t('common.sold')} /> : <TierPill tier={tier} />}
        {!soldAt && listing?.hasDeal && (
          <Pill tone="success" icon="checkmark-circle" label={t('detail.dealAgreed')} />
        )}
      </Row>
      <Text role="heading" variant="subtitle" direction="auto">
        {listingTitle(summary)}
      </Text>
      <Row wrap gap="ms">
        <Text variant="bigPrice" testID="listing-price">
          {formatShekels(price)}
        </Text>
        {previousPrice > price && (
          <Text color="muted" style={styles.strikethrough}>
            {formatShekels(previousPrice)}
          </Text>
        )}
        {soldAt && (
          <Text variant="small" color="secondary">
            {t(listing?.soldPriceIls ? 'detail.finalPrice' : 'detail.lastAsked')}
          </Text>
        )}
        <EuroPrice priceIls={price} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  badges: { minHeight: 22 },
  strikethrough: { textDecorationLine: 'line-through' },
});
