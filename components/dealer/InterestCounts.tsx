import type { ListingInterest } from '@/domain/dealer/api';
import { useT } from '@/hooks/language/useLanguage';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const Count = ({ icon, label }: { icon: IconName; label: string }) => (
  <Row gap="xs">
    <Icon name={icon} size={13} color="secondary" />
    <Text variant="caption" color="secondary">
      {label}
    </Text>
  </Row>
);

export function InterestCounts({ saveCount, offerCount }: ListingInterest) {
  const t = useT();
  return (
    <Row wrap gap="ms">
      <Count icon="heart-outline" label={t('dealer.saves', { count: saveCount })} />
      <Count icon="pricetag-outline" label={t('dealer.offers', { count: offerCount })} />
    </Row>
  );
}
