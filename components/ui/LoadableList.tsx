import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/metrics';
import type { Loadable } from '@/hooks/core/useSubscription';
import { AsyncContent } from './AsyncContent';
import { SkeletonRows } from './Skeleton';
import { VirtualList } from './VirtualList';

interface Props<Item> {
  items: Loadable<Item[]>;
  getKey(item: Item): string;
  renderItem(item: Item): ReactNode;
  empty: ReactNode;
  /** Rendered after the last item, unless the list is empty. */
  footer?: ReactElement;
  onEndReached?(): void;
}

/** Virtualized list with loading, failed and empty states. */
export function LoadableList<Item>({
  items,
  getKey,
  renderItem,
  empty,
  footer,
  onEndReached,
}: Props<Item>) {
  return (
    <VirtualList
      data={items.data}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListEmptyComponent={
        <AsyncContent value={items} loading={<SkeletonRows />} empty={empty}>
          {() => null}
        </AsyncContent>
      }
      ListFooterComponent={items.data?.length ? footer : null}
      contentContainerStyle={styles.content}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: space.ms },
  content: { paddingBottom: space.xl },
});
