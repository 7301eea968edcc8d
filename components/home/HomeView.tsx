import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/metrics';
import type { FeedItem } from '@/domain/home/feed';
import { useFirstCards } from '@/hooks/home/useFirstCards';
import { useHomeFeed } from '@/hooks/home/useHomeFeed';
import { usePreloadLazyChunk } from '@/hooks/home/usePreloadLazyChunk';
import { useT } from '@/hooks/language/useLanguage';
import { openScreen } from '@/hooks/shell/navigation';
import { startSelling } from '@/hooks/shell/startSelling';
import { useLayout } from '@/hooks/theme/useLayout';
import { CardRow, SkeletonCards } from '../cards/CardRow';
import { Column } from '../layout/Column';
import { LazyComponentsContext } from '../layout/LazyComponentsContext';
import { Button } from '../ui/Button';
import { Heading } from '../ui/Heading';
import { AsyncContent } from '../ui/AsyncContent';
import { StateCard } from '../ui/StateCard';
import { VirtualList } from '../ui/VirtualList';
import { Capsule } from './Capsule';
import { Hero } from './Hero';

function FeedEntry({ item, columns }: { item: FeedItem; columns: number }) {
  const t = useT();
  const lazyComponents = use(LazyComponentsContext);
  if (item.kind === 'row') return <CardRow listings={item.listings} columns={columns} />;
  if (item.kind === 'recentlySold')
    return <View style={styles.rail}>{lazyComponents && <lazyComponents.RecentlySoldRail />}</View>;
  return (
    <View style={styles.heading}>
      <Heading
        variant="section"
        eyebrow={t(`home.${item.kind}.eyebrow`)}
        title={t(`home.${item.kind}.title`)}
        end={
          item.kind === 'newest' && (
            <Button
              variant="text"
              label={t('common.seeAll')}
              onPress={() => openScreen('Search', { sort: 'newest' })}
            />
          )
        }
      />
    </View>
  );
}

function EmptyFeed() {
  const t = useT();
  const lazyComponents = use(LazyComponentsContext);
  return (
    <>
      <StateCard
        icon="watch-outline"
        title={t('home.emptyTitle')}
        body={t('home.emptyBody')}
        action={{ label: t('home.listAWatch'), variant: 'accent', onPress: startSelling }}
      />
      {lazyComponents && <lazyComponents.RecentlySoldRail isLastSection />}
    </>
  );
}

export function HomeView() {
  const { wide } = useLayout();
  const columns = wide ? 4 : 2;
  const { feed, loadMore } = useHomeFeed(columns);
  const firstCards = useFirstCards();
  usePreloadLazyChunk(firstCards.isPending);
  return (
    <>
      {!wide && <Capsule />}
      <VirtualList
        testID="home-feed"
        data={feed.data}
        getItemType={(item) => item.kind}
        renderItem={({ item }) => (
          <Column>
            <FeedEntry item={item} columns={columns} />
          </Column>
        )}
        ListHeaderComponent={<Hero hasDial={!firstCards.isPending} />}
        ListHeaderComponentStyle={styles.hero}
        ListEmptyComponent={
          <Column style={styles.heading}>
            <AsyncContent
              value={feed}
              loading={<SkeletonCards columns={columns} />}
              empty={<EmptyFeed />}
            >
              {() => null}
            </AsyncContent>
          </Column>
        }
        onLoad={firstCards.markRendered}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Search suggestions overflow the hero and must overlap the cards.
  hero: { zIndex: 1 },
  heading: { paddingTop: space.lg, paddingBottom: space.md },
  rail: { minHeight: 1 },
});
