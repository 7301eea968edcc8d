import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useT } from '@/hooks/language/useLanguage';
import { Button } from '../ui/Button';

const PAGE_SIZE = 12;

interface Props<Item> {
  items: Item[];
  initialCount: number;
  children(visibleItems: Item[]): ReactNode;
}

/** Renders the first `initialCount` of `items`, and a button that adds a page of them. */
export function ExpandableList<Item>({ items, initialCount, children }: Props<Item>) {
  const t = useT();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return (
    <View>
      {children(items.slice(0, visibleCount))}
      {items.length > visibleCount && (
        <Button
          variant="text"
          label={t('common.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}
