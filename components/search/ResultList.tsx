import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useMemo, useRef } from 'react';
import { Keyboard } from 'react-native';
import type { ListingSummary } from '@/domain/listings/types';
import { splitIntoChunks } from '@/domain/lists/splitIntoChunks';
import { CardRow } from '../cards/CardRow';
import { VirtualList } from '../ui/VirtualList';

/** Off-screen rows also re-render on each keystroke, so this is below the default of 250. */
const DRAW_DISTANCE = 120;

interface Props {
  listings: ListingSummary[];
  columnCount: number;
  /** The list scrolls to the top when this changes. */
  searchKey: string;
  emptyState: ReactElement;
  onEndReached(): void;
}

export function ResultList({ listings, columnCount, searchKey, emptyState, onEndReached }: Props) {
  const listRef = useRef<FlashListRef<ListingSummary[]>>(null);
  const rows = useMemo(() => splitIntoChunks(listings, columnCount), [listings, columnCount]);
  const renderRow = useCallback(
    ({ item }: { item: ListingSummary[] }) => <CardRow listings={item} columns={columnCount} />,
    [columnCount],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  return (
    <VirtualList
      ref={listRef}
      testID="search-results"
      data={rows}
      renderItem={renderRow}
      drawDistance={DRAW_DISTANCE}
      ListEmptyComponent={emptyState}
      onScrollBeginDrag={Keyboard.dismiss}
      onEndReached={onEndReached}
      onEndReachedThreshold={1.5}
    />
  );
}
