import type { Listing } from '@/domain/listings/types';
import { canUndoSale } from '@/domain/sales/soldListing';
import { useAction } from '../core/useAction';
import { useClockValue } from '../core/useClockValue';
import { useT } from '../language/useLanguage';
import { showError, showSuccess } from '../shell/useToast';
import { refreshLatestSales } from './useLatestSales';

export function useUndoSale(listing: Listing) {
  const t = useT();
  const canUndo = useClockValue((now) => canUndoSale(listing, now));
  const undoSale = useAction(async ({ sales }) => {
    await sales.undoSale(listing.id);
    void refreshLatestSales();
    showSuccess(t('sales.undone'));
  }, showError);
  return { canUndo, undoSale };
}
