import { StyleSheet } from 'react-native';
import { space } from '@/constants/metrics';
import { splitIntoChunks } from '@/domain/lists/splitIntoChunks';
import { SALE_LIMITS } from '@/domain/sales/limits';
import { useT } from '@/hooks/language/useLanguage';
import { useRecentlySold } from '@/hooks/sales/useRecentlySold';
import { openScreen } from '@/hooks/shell/navigation';
import { useLayout } from '@/hooks/theme/useLayout';
import { CardRow, SkeletonCards } from '../cards/CardRow';
import { Screen } from '../layout/Screen';
import { AsyncContent } from '../ui/AsyncContent';
import { StateCard } from '../ui/StateCard';
import { Text } from '../ui/Text';
import { VirtualList } from '../ui/VirtualList';

export function RecentlySoldView() {
  const t = useT();
  const columnCount = useLayout().wide ? 4 : 2;
  const { listings, loadMore } = useRecentlySold();
  const days = SALE_LIMITS.recentlySoldDays;
  return (
    <Screen title={t('common.nav.recentlySold')} width="content" scroll={false}>
      <AsyncContent
        value={listings}
        loading={<SkeletonCards columns={columnCount} />}
        empty={
          <StateCard
            icon="pricetags-outline"
            title={t('pricing.recentlySold.emptyTitle')}
            body={t('pricing.recentlySold.emptyBody', { days })}
            action={{ label: t('pricing.index.browse'), onPress: () => openScreen('Search') }}
          />
        }
      >
        {(data) => (
          <VirtualList
            testID="recently-sold"
            data={splitIntoChunks(data, columnCount)}
            renderItem={({ item }) => <CardRow listings={item} columns={columnCount} />}
            ListHeaderComponent={
              <Text variant="small" color="secondary">
                {t('pricing.recentlySold.lead', { days })}
              </Text>
            }
            ListHeaderComponentStyle={styles.header}
            contentContainerStyle={styles.list}
            showsVerticalScrollIndicator={false}
            onEndReached={loadMore}
            onEndReachedThreshold={1}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.md },
  list: { paddingBottom: space.xl },
});
