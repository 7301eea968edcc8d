import { useEffect } from 'react';
import { toAppError } from '@/domain/errors/toAppError';
import type { Purchase } from '@/domain/promotion/BillingService';
import { useCurrentUserId } from '../account/useSession';
import type { LazyServices } from '../core/services';
import { subscribeWhenLoaded } from '../core/subscribeWhenLoaded';
import { useInForeground } from '../core/useInForeground';
import { useOnline } from '../core/useOnline';
import { translate } from '../language/useLanguage';
import { openScreen } from '../shell/navigation';
import { showSuccess, showToast } from '../shell/useToast';
import { isBillingAvailable } from './isBillingAvailable';
import { refreshUnfinishedPurchases } from './useUnfinishedPurchases';

const announcedReceiptIds = new Set<string>();

/** Prompts the seller to choose another listing, once per `receiptId` and launch. */
function announceInapplicablePurchase({ receiptId, tier }: Purchase) {
  if (announcedReceiptIds.has(receiptId)) return;
  announcedReceiptIds.add(receiptId);
  showToast({
    kind: 'notice',
    title: translate('promotion.unusedTitle', { tier: translate(`common.tier.${tier}`) }),
    message: translate('promotion.unusedBody'),
    onPress: () => openScreen('MyListings'),
  });
}

async function recoverPurchases(services: LazyServices) {
  const { grants, inapplicablePurchases } = await services.promotion.recoverPurchases();
  if (grants.length > 0) showSuccess(translate('promotion.grantedTitle'));
  inapplicablePurchases.forEach(announceInapplicablePurchase);
  await refreshUnfinishedPurchases(services);
}

/** Recovers unfinished purchases at launch, sign-in, reconnection and return to the foreground. */
export function usePurchaseRecovery(): void {
  const userId = useCurrentUserId();
  const isOnline = useOnline();
  const isInForeground = useInForeground();
  useEffect(() => {
    if (!userId || !isOnline || !isInForeground || !isBillingAvailable()) return;
    return subscribeWhenLoaded((services) => void recoverPurchases(services).catch(toAppError));
  }, [userId, isOnline, isInForeground]);
}
