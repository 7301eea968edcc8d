import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/metrics';
import { searchStock } from '@/domain/dealer/searchStock';
import type { OwnedListing } from '@/domain/listings/review';
import {
  filterByTab,
  findRecentSubmission,
  LISTING_TABS,
  type ListingTab,
} from '@/domain/listings/tabs';
import { MINUTE } from '@/domain/time/durations';
import { useNow } from '@/hooks/core/useNow';
import { useListingInterest } from '@/hooks/dealer/useListingInterest';
import { useSelection } from '@/hooks/dealer/useSelection';
import { useT } from '@/hooks/language/useLanguage';
import type { MyListings } from '@/hooks/listings/useMyListings';
import { openScreen } from '@/hooks/shell/navigation';
import { NoStockMatches } from '../dealer/NoStockMatches';
import { SelectableRow } from '../dealer/SelectableRow';
import { SelectionBar } from '../dealer/SelectionBar';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { FilterField } from '../ui/FilterField';
import { Stack } from '../ui/Stack';
import { Tabs } from '../ui/Tabs';
import { VirtualList } from '../ui/VirtualList';
import { EmptyTab } from './EmptyTab';
import { MyListingRow } from './MyListingRow';
import { RecentSubmission } from './RecentSubmission';

export function MyListingsPage({ items, loadOlder, tab }: MyListings & { tab: ListingTab }) {
  const t = useT();
  const now = useNow(MINUTE);
  const selection = useSelection(tab);
  const interestById = useListingInterest(items);
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchStock(items, query), [items, query]);

  const visibleItems = filterByTab(matches, tab);
  const recentSubmission =
    tab === 'pending' && query === '' ? findRecentSubmission(items, now) : null;
  const canSelect = (tab === 'active' || tab === 'paused') && visibleItems.length > 0;
  const tabs = LISTING_TABS.map((key) => ({
    key,
    label: t(`listings.tabs.${key}`),
    count: filterByTab(matches, key).length,
  }));

  const selectButton = selection.isActive ? (
    <Button variant="text" label={t('common.cancel')} onPress={selection.endSelection} />
  ) : (
    canSelect && (
      <Button variant="text" label={t('dealer.select')} onPress={() => selection.selectIds([])} />
    )
  );
  const emptyState =
    query === '' ? <EmptyTab tab={tab} /> : <NoStockMatches onClear={() => setQuery('')} />;

  const renderItem = ({ item }: { item: OwnedListing }) => (
    <View style={styles.item}>
      {selection.isActive ? (
        <SelectableRow item={item} selection={selection} />
      ) : (
        <MyListingRow item={item} interest={interestById?.[item.listing.id]} />
      )}
    </View>
  );

  return (
    <Screen
      title={t('listings.title')}
      scroll={false}
      actions={selectButton}
      footer={
        selection.isActive && (
          <SelectionBar tab={tab} items={items} visibleItems={visibleItems} selection={selection} />
        )
      }
    >
      <Stack gap="none" fill>
        {items.length > 0 && (
          <FilterField
            label={t('dealer.search')}
            placeholder={t('dealer.searchPlaceholder')}
            value={query}
            onChangeText={setQuery}
            style={styles.search}
          />
        )}
        <Tabs
          tabs={tabs}
          current={tab}
          onChange={(key) => openScreen('MyListings', { tab: key })}
        />
        <VirtualList
          key={tab}
          data={visibleItems}
          keyExtractor={({ listing }) => listing.id}
          renderItem={renderItem}
          ListHeaderComponent={recentSubmission && <RecentSubmission item={recentSubmission} />}
          ListEmptyComponent={recentSubmission ? null : emptyState}
          ListFooterComponent={
            loadOlder && (
              <Button variant="outlined" label={t('listings.loadOlder')} onPress={loadOlder} />
            )
          }
          contentContainerStyle={styles.list}
          keyboardDismissMode="on-drag"
        />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginBottom: space.sm },
  list: { paddingTop: space.md, paddingBottom: space.xl },
  item: { paddingBottom: space.ms },
});
