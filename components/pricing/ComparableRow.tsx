import { space } from '@/constants/metrics';
import { formatShekels } from '@/domain/money/formatShekels';
import type { MarketComparable } from '@/domain/pricing/marketComparables';
import { useFormat } from '@/hooks/language/useFormat';
import { useT } from '@/hooks/language/useLanguage';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

function getAccessoriesKey({ box, papers }: MarketComparable) {
  if (box) return papers ? 'both' : 'box';
  return papers ? 'papers' : 'none';
}

function getPriceKindKey({ kind, isSold }: MarketComparable) {
  if (kind === 'sale') return 'final';
  return isSold ? 'lastAsking' : 'asking';
}

/** A sale or an active listing, with its price labelled as final or asking. */
export function ComparableRow({ comparable }: { comparable: MarketComparable }) {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const { reference, year, condition, price, at, isSold } = comparable;
  const attributes = [
    year,
    t(`common.condition.${condition}`),
    t(`pricing.accessories.${getAccessoriesKey(comparable)}`),
  ];
  return (
    <Row testID="comparable-row" align="flex-start" style={styles.row}>
      <Stack gap="xs" fill>
        <Text variant="label" direction="auto">
          {reference ?? t('pricing.noReference')}
        </Text>
        <Text variant="caption" color="secondary">
          {attributes.filter(Boolean).join(' · ')}
        </Text>
        <Text variant="caption" color="muted">
          {isSold ? t('pricing.soldOn', { date: format.date(at) }) : t('pricing.onSale')}
        </Text>
      </Stack>
      <Stack gap="xs" align="flex-end">
        <Text variant="price">{formatShekels(price)}</Text>
        <Text variant="caption" color="muted">
          {t(`pricing.priceKind.${getPriceKindKey(comparable)}`)}
        </Text>
      </Stack>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: space.ms, borderTopWidth: 1, borderColor: colors.line },
}));
