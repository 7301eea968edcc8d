import type { Listing } from '@/domain/listings/types';
import { getUndoDeadline } from '@/domain/sales/soldListing';
import { useOnline } from '@/hooks/core/useOnline';
import { useFormat } from '@/hooks/language/useFormat';
import { useT } from '@/hooks/language/useLanguage';
import { useUndoSale } from '@/hooks/sales/useUndoSale';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Shows the owner of a sold listing why it is excluded from the index, and the undo action. */
export function SaleStatus({ listing }: { listing: Listing }) {
  const t = useT();
  const format = useFormat();
  const isOnline = useOnline();
  const { canUndo, undoSale } = useUndoSale(listing);
  const { saleStatus, soldAt } = listing;
  const isExcluded = saleStatus === 'held' || saleStatus === 'voided';
  if (!soldAt || (!isExcluded && !canUndo)) return null;
  return (
    <Stack gap="sm">
      {isExcluded && (
        <Notice
          tone="warning"
          title={t(`sales.${saleStatus}.title`)}
          message={t(`sales.${saleStatus}.body`)}
        />
      )}
      {canUndo && (
        <Row gap="ms">
          <Stack fill>
            <Text variant="small" color="secondary">
              {t('sales.undoUntil', { time: format.dateAndTime(getUndoDeadline(soldAt)) })}
            </Text>
          </Stack>
          <Button
            variant="outlined"
            icon="arrow-undo-outline"
            label={t('sales.undo')}
            busy={undoSale.busy}
            disabled={!isOnline}
            onPress={undoSale.run}
          />
        </Row>
      )}
    </Stack>
  );
}
