import type { OwnedListing } from '@/domain/listings/review';
import { useOnline } from '@/hooks/core/useOnline';
import { type BulkRequest, useBulkUpdate } from '@/hooks/dealer/useBulkUpdate';
import { useT } from '@/hooks/language/useLanguage';
import { Button } from '../ui/Button';
import { ErrorNotice, OfflineNotice } from '../ui/Notice';
import { PanelList } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { AdjustmentFields } from './AdjustmentFields';
import { BulkProgress } from './BulkProgress';
import { BulkResultRow } from './BulkResultRow';

interface Props {
  request: BulkRequest;
  currentItems: OwnedListing[];
  /** Called when the sheet closes before any change was sent. */
  onCancel(): void;
  onDone(): void;
}

export function BulkUpdateSheet({ request, currentItems, onCancel, onDone }: Props) {
  const t = useT();
  const isOnline = useOnline();
  const update = useBulkUpdate(request, currentItems);
  const { action } = request;
  const isSent = update.hasStarted && update.plannedCount === 0;

  const footer = isSent ? (
    <Button large label={t('common.done')} onPress={onDone} />
  ) : (
    <>
      <OfflineNotice />
      <ErrorNotice error={update.requestError} />
      <Button
        large
        label={t(`dealer.apply.${action}`, { count: update.plannedCount })}
        busy={update.isSending}
        disabled={!isOnline || update.plannedCount === 0}
        onPress={update.sendChanges}
      />
    </>
  );

  return (
    <Sheet
      title={action === 'reprice' ? t('dealer.reprice') : t(`listings.actions.${action}`)}
      onClose={update.hasStarted ? onDone : onCancel}
      footer={footer}
    >
      {update.hasStarted ? (
        <BulkProgress rows={update.rows} />
      ) : (
        <>
          {action === 'reprice' && (
            <AdjustmentFields
              form={update.form}
              error={update.formError}
              onChange={update.setForm}
            />
          )}
          <Text variant="small" color="secondary">
            {t(`dealer.explanation.${action}`)}
          </Text>
        </>
      )}
      <PanelList>
        {update.rows.map((row) => (
          <BulkResultRow key={row.listing.id} row={row} />
        ))}
      </PanelList>
    </Sheet>
  );
}
