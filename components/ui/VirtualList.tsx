// eslint-disable-next-line no-restricted-imports -- This is the wrapper that the rule points to.
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { ScrollPreserver } from './ScrollPreserver';
import { VirtualListCell } from './VirtualListCell';

/** `FlashList` with the app's defaults. It keeps its scroll offset under another screen. */
export function VirtualList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <ScrollPreserver>
      <FlashList
        maintainVisibleContentPosition={{ disabled: true }}
        CellRendererComponent={VirtualListCell}
        keyboardShouldPersistTaps="handled"
        {...props}
      />
    </ScrollPreserver>
  );
}
