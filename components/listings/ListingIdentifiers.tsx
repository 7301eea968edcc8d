import { StyleSheet } from 'react-native';
import { space } from '@/constants/metrics';
import { isolate, leftToRight } from '@/domain/language/bidi';
import type { OwnedListing } from '@/domain/listings/review';
import { useT } from '@/hooks/language/useLanguage';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The reference, year and stock number, which distinguish listings of the same model. */
export function ListingIdentifiers({ listing, review }: OwnedListing) {
  const t = useT();
  const details = [listing.reference && leftToRight(listing.reference), listing.year].filter(
    Boolean,
  );
  return (
    <Row wrap gap="none" style={styles.row}>
      {details.length > 0 && (
        <Text variant="small" color="secondary" style={styles.text}>
          {details.join(' · ')}
        </Text>
      )}
      {review.stockNumber !== null && (
        <Text variant="label" color="secondary" style={styles.text}>
          {t('dealer.stockNumber', { stockNumber: isolate(review.stockNumber) })}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { columnGap: space.sm }, text: { flexShrink: 1 } });
