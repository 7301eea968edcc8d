import { useState } from 'react';
import { isolate } from '@/domain/language/bidi';
import type { ListingCommand } from '@/domain/listings/api';
import type { OwnerAction } from '@/domain/listings/lifecycle';
import { listingTitle } from '@/domain/listings/title';
import type { Listing } from '@/domain/listings/types';
import { useAction } from '../core/useAction';
import { useT } from '../language/useLanguage';
import { openScreen } from '../shell/navigation';
import { requestConfirmation } from '../shell/useConfirm';
import { showError, showSuccess } from '../shell/useToast';

export function useOwnerActions(listing: Listing, onDeleted?: () => void) {
  const t = useT();
  const { id } = listing;
  const [openSheet, setOpenSheet] = useState<'menu' | 'markSold' | null>(null);
  const [lastCommand, setLastCommand] = useState<ListingCommand | null>(null);
  const request = useAction(async ({ listings }, command: ListingCommand) => {
    setLastCommand(command);
    await listings.runCommand(id, command);
    showSuccess(t(`listings.completed.${command}`));
  }, showError);

  async function confirmAndDelete() {
    const isConfirmed = await requestConfirmation({
      title: t('listings.confirmDelete.title'),
      body: t('listings.confirmDelete.body', { title: isolate(listingTitle(listing)) }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed && (await request.run('delete'))) onDeleted?.();
  }

  function runAction(action: OwnerAction) {
    setOpenSheet(null);
    switch (action) {
      case 'edit':
        return openScreen('EditListing', { id });
      case 'promote':
        return openScreen('Promote', { id });
      case 'copy':
        return openScreen('Sell', { copyOf: id });
      case 'sell':
        return setOpenSheet('markSold');
      case 'delete':
        return confirmAndDelete();
      default:
        return request.run(action);
    }
  }

  return {
    runAction,
    busyAction: request.busy ? lastCommand : null,
    openSheet,
    openMenu: () => setOpenSheet('menu'),
    closeSheet: () => setOpenSheet(null),
  };
}
