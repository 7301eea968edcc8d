import { StyleSheet } from 'react-native';
import { maxWidth } from '@/constants/metrics';
import { hasErrorCode } from '@/domain/errors/AppError';
import { leftToRight } from '@/domain/language/bidi';
import type { Listing } from '@/domain/listings/types';
import { useOnline } from '@/hooks/core/useOnline';
import { useFormat } from '@/hooks/language/useFormat';
import { useT } from '@/hooks/language/useLanguage';
import type { Checkout } from '@/hooks/promotion/useCheckout';
import type { TierOption } from '@/hooks/promotion/useTierOptions';
import { useLayout } from '@/hooks/theme/useLayout';
import { Button } from '../ui/Button';
import { Notice, OfflineNotice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface Props {
  listing: Listing;
  option: TierOption;
  checkout: Checkout;
}

const MESSAGES_BY_PAYMENT_STATE = {
  unpaid: { button: 'promotion.buy', notice: null },
  paid: { button: 'promotion.usePaid', notice: 'promotion.paidNotice' },
  pending: { button: 'promotion.checkPayment', notice: 'promotion.pendingNotice' },
  pendingElsewhere: { button: 'promotion.buy', notice: 'promotion.pendingElsewhereNotice' },
} as const;

function getPaymentState({ unfinishedPurchase }: TierOption, listingId: string) {
  if (!unfinishedPurchase) return 'unpaid';
  if (unfinishedPurchase.state === 'paid') return 'paid';
  return unfinishedPurchase.listingId === listingId ? 'pending' : 'pendingElsewhere';
}

export function CheckoutBar({ listing, option, checkout }: Props) {
  const t = useT();
  const format = useFormat();
  const isOnline = useOnline();
  const { wide } = useLayout();
  const { error } = checkout;
  const paymentState = getPaymentState(option, listing.id);
  const { button, notice } = MESSAGES_BY_PAYMENT_STATE[paymentState];
  const values = {
    tier: t(`common.tier.${option.tier}`),
    price: leftToRight(option.price),
    date: format.dateAndTime(option.expiresAt),
  };
  return (
    <>
      <OfflineNotice />
      {error && (
        <Notice
          tone={hasErrorCode(error, 'promotion.errors.cancelled') ? 'neutral' : 'error'}
          message={t(error.code, error.values)}
        >
          {notice && <Text variant="small">{t(notice, values)}</Text>}
        </Notice>
      )}
      {!error && notice && (
        <Notice
          tone={paymentState === 'paid' ? 'success' : 'warning'}
          message={t(notice, values)}
        />
      )}
      {option.unfinishedPurchase?.state !== 'pending' && (
        <Text variant="small" color="secondary" align="center">
          {t(`promotion.effect.${option.effect}`, values)}
        </Text>
      )}
      <Button
        large
        variant="accent"
        label={t(button, values)}
        busy={checkout.busy}
        disabled={!isOnline || paymentState === 'pendingElsewhere'}
        style={wide && styles.wideButton}
        onPress={() => checkout.run(listing, option)}
      />
    </>
  );
}

const styles = StyleSheet.create({ wideButton: { alignSelf: 'center', width: maxWidth.dialog } });
