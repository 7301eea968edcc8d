import { leftToRight } from '@/domain/language/bidi';
import { listingTitle } from '@/domain/listings/title';
import type { ListingSummary } from '@/domain/listings/types';
import { formatShekels } from '@/domain/money/formatShekels';
import { OFFER_LIMITS } from '@/domain/offers/limits';
import { useOnline } from '@/hooks/core/useOnline';
import { useT } from '@/hooks/language/useLanguage';
import type { OfferForm } from '@/hooks/offers/useOfferForm';
import type { ErrorCode } from '@/locales/types';
import { FairPrice } from '../pricing/FairPrice';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { ErrorNotice, OfflineNotice } from '../ui/Notice';
import { PriceField } from '../ui/PriceField';
import { Sheet } from '../ui/Sheet';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { describeDiscount } from './describeDiscount';

const OPEN_OFFER_ERRORS: ErrorCode[] = [
  'offers.errors.alreadyPending',
  'offers.errors.alreadyAgreed',
];

interface Props {
  listing: ListingSummary;
  form: OfferForm;
  /** Offered when an earlier offer is still open. Omit it inside the conversation. */
  onOpenConversation?(conversationId: string): void;
}

export function OfferSheet({ listing, form, onOpenConversation }: Props) {
  const t = useT();
  const isOnline = useOnline();
  const { target, amountIls, amountError, noteError, requestError } = form;
  if (!target) return null;

  const hasOpenOffer = requestError !== null && OPEN_OFFER_ERRORS.includes(requestError.code);
  const footer = (
    <>
      {isOnline ? <ErrorNotice error={requestError} /> : <OfflineNotice />}
      {hasOpenOffer && onOpenConversation && (
        <Button
          variant="outlined"
          label={t('offers.openChat')}
          onPress={() => {
            form.closeSheet();
            onOpenConversation(target.conversation.id);
          }}
        />
      )}
      <Button
        large
        variant="accent"
        label={t('offers.send')}
        busy={form.isSending}
        disabled={!isOnline}
        onPress={form.submitOffer}
      />
    </>
  );

  return (
    <Sheet
      title={t(target.counteredOffer ? 'offers.counteroffer' : 'offers.make')}
      onClose={form.closeSheet}
      footer={footer}
    >
      <Stack gap="xs">
        <Text variant="strong" direction="auto">
          {listingTitle(listing)}
        </Text>
        <Text variant="small" color="secondary">
          {t('offers.askingPrice', { price: leftToRight(formatShekels(listing.priceIls)) })}
        </Text>
      </Stack>
      <PriceField
        label={t('offers.amount')}
        value={form.amountText}
        onChangeText={form.setAmountText}
        hint={amountIls === null ? undefined : describeDiscount(t, amountIls, listing.priceIls)}
        error={amountError && t(amountError.code, amountError.values)}
      />
      <Field
        label={t('offers.note')}
        value={form.noteText}
        onChangeText={form.setNoteText}
        hint={t('offers.terms', { hours: OFFER_LIMITS.lifetimeHours })}
        error={noteError && t(noteError.code, noteError.values)}
      />
      <FairPrice watch={listing} priceIls={amountIls} />
    </Sheet>
  );
}
