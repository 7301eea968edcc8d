import { listingTitle } from '@/domain/listings/title';
import type { Listing } from '@/domain/listings/types';
import { formatShekels } from '@/domain/money/formatShekels';
import { useOnline } from '@/hooks/core/useOnline';
import { useT } from '@/hooks/language/useLanguage';
import { useMarkSold } from '@/hooks/sales/useMarkSold';
import { Button } from '../ui/Button';
import { ErrorNotice, Notice, OfflineNotice } from '../ui/Notice';
import { PriceField } from '../ui/PriceField';
import { Sheet } from '../ui/Sheet';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Props {
  listing: Listing;
  onClose(): void;
  onDeleteInstead(): void;
}

export function MarkSoldSheet({ listing, onClose, onDeleteInstead }: Props) {
  const t = useT();
  const isOnline = useOnline();
  const form = useMarkSold(listing, onClose);
  const { priceError, saveSale } = form;
  const askingPrice = formatShekels(listing.priceIls);
  const soldPrice = formatShekels(form.soldPriceIls ?? listing.priceIls);

  // "Change the price" replaces the submit button, so that a double tap cannot confirm a typo.
  const footer = form.isConfirming ? (
    <>
      <Button
        large
        label={t('sales.confirm', { price: soldPrice })}
        busy={saveSale.busy}
        disabled={!isOnline}
        onPress={saveSale.run}
      />
      <Button
        large
        variant="outlined"
        label={t('sales.changePrice')}
        onPress={form.cancelConfirmation}
      />
    </>
  ) : (
    <Button
      large
      label={t('sales.submit')}
      busy={saveSale.busy || form.isLoadingAgreedAmount}
      disabled={!isOnline}
      onPress={form.submitForm}
    />
  );

  return (
    <Sheet title={t('sales.title')} onClose={onClose} footer={footer}>
      <Stack gap="xs">
        <Text variant="strong" direction="auto">
          {listingTitle(listing)}
        </Text>
        <Text variant="small" color="secondary">
          {t('sales.askingPrice', { price: askingPrice })}
        </Text>
      </Stack>
      <PriceField
        label={t('sales.finalPrice')}
        hint={t(form.isAgreedAmount ? 'sales.agreedAmountHint' : 'sales.finalPriceHint')}
        error={priceError && t(priceError.code, priceError.values)}
        value={form.priceText}
        onChangeText={form.changePriceText}
      />
      <OfflineNotice />
      <ErrorNotice error={saveSale.error} />
      {form.isConfirming ? (
        <Stack role="alert">
          <Notice
            tone="warning"
            title={t('sales.confirmTitle', { price: soldPrice })}
            message={t('sales.confirmBody', { price: askingPrice })}
          />
        </Stack>
      ) : (
        <Stack gap="sm">
          <Notice icon="arrow-undo-outline" message={t('sales.undoNote')} />
          <Button
            variant="text"
            label={t('sales.deleteInstead')}
            disabled={!isOnline || saveSale.busy}
            onPress={onDeleteInstead}
          />
        </Stack>
      )}
    </Sheet>
  );
}
