import { radius } from '@/constants/metrics';
import { formatShekels } from '@/domain/money/formatShekels';
import { getExpiryTime, getOfferStatus, isOfferOpen } from '@/domain/offers/expiry';
import type { Offer, OfferTransition } from '@/domain/offers/types';
import { useClockValue } from '@/hooks/core/useClockValue';
import { useFormat } from '@/hooks/language/useFormat';
import { useT } from '@/hooks/language/useLanguage';
import { createThemedStyles } from '@/hooks/theme/useColors';
import type { MessageKey } from '@/locales/types';
import { Panel } from '../ui/Panel';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { DealChecklist } from './DealChecklist';
import { describeDiscount } from './describeDiscount';
import { OfferActions, type OfferActionsProps } from './OfferActions';
import { OfferStatePill } from './OfferStatePill';

export const OFFER_CARD_WIDTH = 300;

const REASON_KEYS: Partial<Record<OfferTransition, MessageKey>> = {
  acceptOther: 'offers.reasons.acceptOther',
  closeListing: 'offers.reasons.closeListing',
  cutPrice: 'offers.reasons.cutPrice',
};

function getTitleKey({ isCounter }: Offer, isOwn: boolean): MessageKey {
  if (isCounter) return isOwn ? 'offers.ownCounteroffer' : 'offers.counteroffer';
  return isOwn ? 'offers.ownOffer' : 'offers.offer';
}

interface Props extends OfferActionsProps {
  note: string | null;
  isSenderDeleted: boolean;
}

export function OfferCard({ note, isSenderDeleted, ...props }: Props) {
  const { offer, party, listing } = props;
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const status = useClockValue((now) => getOfferStatus(offer, now));
  const timeLeft = useClockValue((now) =>
    format.duration(getExpiryTime(offer).getTime() - now.getTime()),
  );
  const reasonKey = offer.transition && REASON_KEYS[offer.transition];
  const isOpen = useClockValue((now) => isOfferOpen(offer, now));
  const hasDiscount = isOpen && listing !== null && offer.amountIls <= listing.priceIls;

  return (
    <Panel
      testID="offer-card"
      gap="sm"
      style={[styles.card, status === 'accepted' && styles.accepted]}
    >
      <Stack gap="xs">
        <Row wrap justify="space-between">
          <Text variant="label" color="secondary">
            {t(getTitleKey(offer, offer.madeBy === party))}
            {isSenderDeleted && ` · ${t('common.deletedUser')}`}
          </Text>
          <OfferStatePill offer={offer} party={party} />
        </Row>
        <Text
          variant={isOpen ? 'bigPrice' : 'lead'}
          color={isOpen ? 'text' : 'secondary'}
          direction="ltr"
        >
          {formatShekels(offer.amountIls)}
        </Text>
        {hasDiscount && (
          <Text variant="small" color="secondary">
            {describeDiscount(t, offer.amountIls, listing.priceIls)}
          </Text>
        )}
        {reasonKey && (
          <Text variant="small" color="secondary">
            {t(reasonKey)}
          </Text>
        )}
      </Stack>
      {note !== null && (
        <Text selectable direction="auto" align="natural">
          {note}
        </Text>
      )}
      {status === 'accepted' && listing?.status !== 'sold' && <DealChecklist />}
      {isOpen && <OfferActions {...props} />}
      <Row justify="space-between">
        <Text variant="caption" color="secondary">
          {status === 'pending' && t('offers.timeLeft', { duration: timeLeft })}
        </Text>
        <Text variant="caption" color="secondary">
          {format.time(offer.createdAt)}
        </Text>
      </Row>
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { width: OFFER_CARD_WIDTH, maxWidth: '100%', borderRadius: radius.card },
  accepted: { borderColor: colors.mint },
}));
