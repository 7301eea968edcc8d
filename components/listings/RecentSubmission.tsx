import { StyleSheet } from 'react-native';
import { space } from '@/constants/metrics';
import type { OwnedListing } from '@/domain/listings/review';
import { useT } from '@/hooks/language/useLanguage';
import { Notice } from '../ui/Notice';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { MyListingRow } from './MyListingRow';

/** Shows the outcome of the seller's last submission at the top of the Pending tab. */
export function RecentSubmission({ item }: { item: OwnedListing }) {
  const t = useT();
  const isPaused = item.listing.status === 'paused';
  return (
    <Stack gap="sm" aria-live="polite" style={styles.section}>
      <Text variant="eyebrow" color="accentText">
        {t('listings.review.recent')}
      </Text>
      <MyListingRow item={item}>
        {item.review.verdict === 'approved' && (
          <Notice
            tone="success"
            title={t('listings.review.passedTitle')}
            message={t(isPaused ? 'listings.review.passedPaused' : 'listings.review.passedActive')}
          />
        )}
      </MyListingRow>
    </Stack>
  );
}

const styles = StyleSheet.create({ section: { paddingBottom: space.lg } });
