import type { Listing } from '@/domain/listings/types';
import { useClockValue } from '@/hooks/core/useClockValue';
import { useTier } from '@/hooks/detail/useTier';
import { useFormat } from '@/hooks/language/useFormat';
import { useT } from '@/hooks/language/useLanguage';
import { TierPill } from '../cards/TierPill';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

function TimeLeft({ expiresAt }: { expiresAt: Date }) {
  const t = useT();
  const format = useFormat();
  const duration = useClockValue((now) => format.duration(expiresAt.getTime() - now.getTime()));
  return (
    <Text variant="small" color="secondary">
      {t('promotion.timeLeft', { duration })}
    </Text>
  );
}

/** The effective tier of `listing` and its remaining time. Empty for a sold listing. */
export function PromotionStatus({ listing }: { listing: Listing }) {
  const tier = useTier(listing);
  if (tier === 'none' || !listing.tierExpiresAt || listing.status === 'sold') return null;
  return (
    <Row wrap testID="promotion-status">
      <TierPill tier={tier} />
      <TimeLeft expiresAt={listing.tierExpiresAt} />
    </Row>
  );
}
