import { useState } from 'react';
import { leftToRight } from '@/domain/language/bidi';
import { formatShekels } from '@/domain/money/formatShekels';
import type { Offer, OfferAction } from '@/domain/offers/types';
import { useAction } from '../core/useAction';
import { useT } from '../language/useLanguage';
import { requestConfirmation } from '../shell/useConfirm';
import { showError } from '../shell/useToast';

type DirectAction = Exclude<OfferAction, 'counter'>;

/** Runs the actions on `offer` that need no form. */
export function useOfferActions(offer: Offer) {
  const t = useT();
  const [lastAction, setLastAction] = useState<DirectAction | null>(null);
  const request = useAction(({ offers }, action: DirectAction) => {
    setLastAction(action);
    return action === 'withdraw'
      ? offers.withdrawOffer(offer)
      : offers.answerOffer(offer.id, { action });
  }, showError);

  async function confirmAction(action: DirectAction): Promise<boolean> {
    if (action === 'accept') {
      return requestConfirmation({
        title: t('offers.acceptTitle', { price: leftToRight(formatShekels(offer.amountIls)) }),
        body: t('offers.acceptBody'),
        confirmLabel: t('offers.actions.accept'),
      });
    }
    if (action === 'cancelDeal') {
      return requestConfirmation({
        title: t('offers.cancelTitle'),
        body: t('offers.cancelBody'),
        confirmLabel: t('offers.actions.cancelDeal'),
        cancelLabel: t('offers.keepDeal'),
        destructive: true,
      });
    }
    return true;
  }

  async function runAction(action: DirectAction) {
    if (await confirmAction(action)) await request.run(action);
  }

  return { runAction, runningAction: request.busy ? lastAction : null };
}
