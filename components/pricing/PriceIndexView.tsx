import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/metrics';
import { INDEX_LIMITS } from '@/domain/pricing/limits';
import { useT } from '@/hooks/language/useLanguage';
import { useCurrentMonth } from '@/hooks/pricing/useCurrentMonth';
import { usePriceIndex } from '@/hooks/pricing/usePriceIndex';
import { openScreen } from '@/hooks/shell/navigation';
import { Screen } from '../layout/Screen';
import { AsyncContent } from '../ui/AsyncContent';
import { Button } from '../ui/Button';
import { FilterField } from '../ui/FilterField';
import { Notice } from '../ui/Notice';
import { SkeletonRows } from '../ui/Skeleton';
import { Stack } from '../ui/Stack';
import { StateCard } from '../ui/StateCard';
import { Text } from '../ui/Text';
import { VirtualList } from '../ui/VirtualList';
import { IndexRow } from './IndexRow';

function EmptyIndex({ isSearching }: { isSearching: boolean }) {
  const t = useT();
  return isSearching ? (
    <StateCard
      icon="search-outline"
      title={t('pricing.index.noMatchTitle')}
      body={t('pricing.index.noMatchBody')}
    />
  ) : (
    <StateCard
      icon="analytics-outline"
      title={t('pricing.notEnoughSales')}
      body={t('pricing.index.emptyBody', { min: INDEX_LIMITS.minSalesCount })}
      action={{ label: t('pricing.index.browse'), onPress: () => openScreen('Search') }}
    />
  );
}

export function PriceIndexView() {
  const t = useT();
  const currentMonth = useCurrentMonth();
  const [searchText, setSearchText] = useState('');
  const { models, isSearching, isTruncated, loadMore } = usePriceIndex(searchText);
  return (
    <Screen
      title={t('common.nav.priceIndex')}
      scroll={false}
      actions={
        <Button
          variant="text"
          label={t('common.nav.recentlySold')}
          onPress={() => openScreen('RecentlySold')}
        />
      }
    >
      <FilterField
        label={t('pricing.index.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <AsyncContent
        value={models}
        loading={<SkeletonRows count={6} photo={60} />}
        empty={<EmptyIndex isSearching={isSearching} />}
      >
        {(data) => (
          <VirtualList
            data={data}
            keyExtractor={({ modelKey }) => modelKey}
            renderItem={({ item }) => (
              <Stack style={styles.row}>
                <IndexRow model={item} currentMonth={currentMonth} />
              </Stack>
            )}
            ListHeaderComponent={
              isTruncated ? (
                <Notice message={t('pricing.index.truncated', { count: data.length })} />
              ) : (
                <Text variant="small" color="secondary">
                  {t('pricing.index.lead')}
                </Text>
              )
            }
            ListHeaderComponentStyle={styles.header}
            contentContainerStyle={styles.list}
            showsVerticalScrollIndicator={false}
            keyboardDismissMode="on-drag"
            onEndReached={loadMore}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.md },
  row: { paddingBottom: space.sm },
  list: { paddingBottom: space.xxl },
});
