import { useState } from 'react';
import type { Listing } from '@/domain/listings/types';
import { formatNumber } from '@/domain/money/formatShekels';
import { isFarFromAskingPrice, parseSoldPrice } from '@/domain/sales/salePrice';
import { useAction } from '../core/useAction';
import { useFetch } from '../core/useSubscription';
import { useT } from '../language/useLanguage';
import { showSuccess } from '../shell/useToast';
import { refreshLatestSales } from './useLatestSales';

/** Form state of the Mark sold sheet. Calls `onSold` once the server has recorded the sale. */
export function useMarkSold({ id, sellerId, priceIls, hasDeal }: Listing, onSold: () => void) {
  const t = useT();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const agreedAmount = useFetch(hasDeal ? id : null, ({ sales }) =>
    sales.readAgreedAmount(id, sellerId),
  );

  const priceText = typedText ?? (agreedAmount.data ? formatNumber(agreedAmount.data) : '');
  const { soldPriceIls, error: priceError } = parseSoldPrice(priceText);
  const isUnusualPrice =
    !priceError && soldPriceIls !== null && isFarFromAskingPrice(soldPriceIls, priceIls);

  const saveSale = useAction(async ({ sales }) => {
    const { status } = await sales.markSold(id, soldPriceIls);
    void refreshLatestSales();
    showSuccess(t(status === 'held' ? 'sales.markedHeld' : 'sales.marked'));
    onSold();
  });

  return {
    priceText,
    soldPriceIls,
    priceError: isSubmitted ? priceError : null,
    isAgreedAmount: soldPriceIls !== null && soldPriceIls === agreedAmount.data,
    isLoadingAgreedAmount: hasDeal && agreedAmount.status === 'loading',
    isConfirming: isSubmitted && isUnusualPrice,
    saveSale,
    changePriceText(text: string) {
      setTypedText(text);
      setIsSubmitted(false);
    },
    submitForm() {
      setIsSubmitted(true);
      if (!priceError && !isUnusualPrice) void saveSale.run();
    },
    cancelConfirmation: () => setIsSubmitted(false),
  };
}
