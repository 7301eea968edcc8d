import { canApplyEvent } from '@/domain/listings/lifecycle';
import type { Listing } from '@/domain/listings/types';
import { useT } from '@/hooks/language/useLanguage';
import { useOwnerActions } from '@/hooks/listings/useOwnerActions';
import { MarkSoldSheet } from '../sales/MarkSoldSheet';
import { Button, type ButtonProps } from '../ui/Button';

export function MarkSoldButton({
  listing,
  style,
}: { listing: Listing } & Pick<ButtonProps, 'style'>) {
  const t = useT();
  const { runAction, openSheet, closeSheet } = useOwnerActions(listing);
  if (!canApplyEvent(listing.status, 'sell')) return null;
  return (
    <>
      <Button bar label={t('offers.markSold')} onPress={() => runAction('sell')} style={style} />
      {openSheet === 'markSold' && (
        <MarkSoldSheet
          listing={listing}
          onClose={closeSheet}
          onDeleteInstead={() => runAction('delete')}
        />
      )}
    </>
  );
}
