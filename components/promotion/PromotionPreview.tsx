import { StyleSheet } from 'react-native';
import type { Listing } from '@/domain/listings/types';
import { useT } from '@/hooks/language/useLanguage';
import type { TierOption } from '@/hooks/promotion/useTierOptions';
import { ListingCard } from '../cards/ListingCard';
import { Heading } from '../ui/Heading';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { PromotionStatus } from './PromotionStatus';

interface Props {
  listing: Listing;
  option: TierOption;
  currentPosition: number | null;
}

/** The card and the Home position that `listing` would have with `option`. */
export function PromotionPreview({ listing, option, currentPosition }: Props) {
  const t = useT();
  const { tier, expiresAt, homePosition } = option;
  const title =
    homePosition === null
      ? t('promotion.preview.promoted')
      : t('promotion.preview.position', { position: homePosition });
  return (
    <Row gap="md" testID="promotion-preview">
      <Stack fill style={styles.card}>
        <ListingCard preview listing={{ ...listing, tier, tierExpiresAt: expiresAt }} />
      </Stack>
      <Stack gap="sm" fill>
        <Heading eyebrow={t('promotion.preview.eyebrow')} title={title} />
        {currentPosition !== null && currentPosition !== homePosition && (
          <Text>{t('promotion.preview.currentPosition', { position: currentPosition })}</Text>
        )}
        <PromotionStatus listing={listing} />
        <Text variant="small" color="secondary">
          {t('promotion.preview.note')}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ card: { maxWidth: 190 } });
