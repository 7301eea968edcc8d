import { useState } from 'react';
import type { Listing } from '@/domain/listings/types';
import type { TierPrice } from '@/domain/promotion/BillingService';
import type { PaidTier } from '@/domain/promotion/types';
import { useT } from '@/hooks/language/useLanguage';
import type { Checkout } from '@/hooks/promotion/useCheckout';
import { useTierOptions } from '@/hooks/promotion/useTierOptions';
import { useLayout } from '@/hooks/theme/useLayout';
import { Screen } from '../layout/Screen';
import { Heading } from '../ui/Heading';
import { Row, Stack } from '../ui/Stack';
import { CheckoutBar } from './CheckoutBar';
import { PromotionPreview } from './PromotionPreview';
import { PromotionTerms } from './PromotionTerms';
import { TierCard } from './TierCard';

interface Props {
  listing: Listing;
  prices: TierPrice[];
  checkout: Checkout;
}

export function PromoteForm({ listing, prices, checkout }: Props) {
  const t = useT();
  const { wide } = useLayout();
  const { options, currentTier, currentPosition } = useTierOptions(listing, prices);
  const [selectedTier, setSelectedTier] = useState<PaidTier | null>(null);

  const availableOptions = options.filter((option) => option.isAvailable);
  const selectedOption =
    availableOptions.find((option) => option.tier === selectedTier) ??
    availableOptions.find((option) => option.unfinishedPurchase) ??
    availableOptions.find((option) => option.tier === currentTier) ??
    availableOptions[0];

  function selectTier(tier: PaidTier) {
    if (checkout.busy) return;
    checkout.clearError();
    setSelectedTier(tier);
  }

  return (
    <Screen
      title={t('promotion.title')}
      width="content"
      footer={
        selectedOption && (
          <CheckoutBar listing={listing} option={selectedOption} checkout={checkout} />
        )
      }
    >
      <Row gap="xl">
        <Stack fill>
          {selectedOption && (
            <PromotionPreview
              listing={listing}
              option={selectedOption}
              currentPosition={currentPosition}
            />
          )}
        </Stack>
        {wide && (
          <Stack fill>
            <PromotionTerms />
          </Stack>
        )}
      </Row>
      <Stack>
        <Heading variant="lead" title={t('promotion.packages')} />
        <Stack
          role="radiogroup"
          aria-label={t('promotion.packages')}
          style={{ flexDirection: wide ? 'row' : 'column' }}
        >
          {options.map((option) => (
            <TierCard
              key={option.tier}
              option={option}
              currentTier={currentTier}
              isSelected={option === selectedOption}
              onSelect={() => selectTier(option.tier)}
            />
          ))}
        </Stack>
      </Stack>
      {!wide && <PromotionTerms />}
    </Screen>
  );
}
