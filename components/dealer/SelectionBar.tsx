import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { StockAction } from '@/domain/dealer/api';
import type { OwnedListing } from '@/domain/listings/review';
import { filterByTab, type ListingTab } from '@/domain/listings/tabs';
import type { BulkRequest } from '@/hooks/dealer/useBulkUpdate';
import type { Selection } from '@/hooks/dealer/useSelection';
import { useT } from '@/hooks/language/useLanguage';
import { Button } from '../ui/Button';
import { Choice } from '../ui/Choice';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { BulkUpdateSheet } from './BulkUpdateSheet';

interface Props {
  tab: ListingTab;
  items: OwnedListing[];
  /** The items of `tab` that match the search. "Select all" applies to these. */
  visibleItems: OwnedListing[];
  selection: Selection;
}

export function SelectionBar({ tab, items, visibleItems, selection }: Props) {
  const t = useT();
  const [request, setRequest] = useState<BulkRequest | null>(null);
  const selectedItems = filterByTab(items, tab).filter(({ listing }) =>
    selection.ids.includes(listing.id),
  );
  const visibleIds = visibleItems.map(({ listing }) => listing.id);
  const isAllSelected =
    visibleIds.length > 0 && visibleIds.every((id) => selection.ids.includes(id));
  const statusAction = tab === 'paused' ? 'resume' : 'pause';

  function toggleVisibleItems() {
    const hiddenIds = selection.ids.filter((id) => !visibleIds.includes(id));
    selection.selectIds(isAllSelected ? hiddenIds : [...hiddenIds, ...visibleIds]);
  }

  const getButtonProps = (action: StockAction) => ({
    bar: true,
    disabled: selectedItems.length === 0,
    style: styles.button,
    onPress: () => setRequest({ action, items: selectedItems }),
  });

  return (
    <>
      <Row>
        <Stack fill>
          <Choice
            role="checkbox"
            label={t('dealer.selectAll')}
            checked={isAllSelected}
            onPress={toggleVisibleItems}
          />
        </Stack>
        <Text variant="label" color="secondary" aria-live="polite">
          {t('dealer.selected', { count: selectedItems.length })}
        </Text>
      </Row>
      <Row>
        <Button
          variant="outlined"
          label={t(`listings.actions.${statusAction}`)}
          {...getButtonProps(statusAction)}
        />
        <Button label={t('dealer.reprice')} {...getButtonProps('reprice')} />
      </Row>
      {request && (
        <BulkUpdateSheet
          request={request}
          currentItems={items}
          onCancel={() => setRequest(null)}
          onDone={selection.endSelection}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
