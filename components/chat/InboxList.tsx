import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/metrics';
import type { InboxFilter } from '@/domain/chat/inbox';
import { useInbox } from '@/hooks/chat/useInbox';
import { useT } from '@/hooks/language/useLanguage';
import { openScreen } from '@/hooks/shell/navigation';
import { startSelling } from '@/hooks/shell/startSelling';
import { AsyncContent } from '../ui/AsyncContent';
import type { ButtonProps } from '../ui/Button';
import { SkeletonRows } from '../ui/Skeleton';
import { StateCard } from '../ui/StateCard';
import { VirtualList } from '../ui/VirtualList';
import { InboxRow } from './InboxRow';

function EmptyInbox({ filter }: { filter: InboxFilter }) {
  const t = useT();
  const action: ButtonProps =
    filter === 'selling'
      ? { label: t('chat.sell'), variant: 'accent', onPress: startSelling }
      : { label: t('chat.browse'), onPress: () => openScreen('Search') };
  return (
    <StateCard
      icon="chatbubbles-outline"
      title={t(`chat.empty.${filter}.title`)}
      body={t(`chat.empty.${filter}.body`)}
      action={action}
    />
  );
}

interface Props {
  userId: string;
  filter: InboxFilter;
  selectedId?: string;
  onSelect(conversationId: string): void;
}

export function InboxList({ userId, filter, selectedId, onSelect }: Props) {
  const { conversations, loadMore } = useInbox(userId, filter);
  return (
    <View style={styles.list}>
      <VirtualList
        testID="inbox-list"
        data={conversations.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <InboxRow
            conversation={item}
            userId={userId}
            isSelected={item.id === selectedId}
            onPress={() => onSelect(item.id)}
          />
        )}
        ListEmptyComponent={
          <View style={styles.placeholder}>
            <AsyncContent
              value={conversations}
              loading={<SkeletonRows />}
              empty={<EmptyInbox filter={filter} />}
            >
              {() => null}
            </AsyncContent>
          </View>
        }
        onEndReached={loadMore}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Offsets the padding of the rows, so that their photos align with the title.
  list: { flex: 1, marginHorizontal: -space.sm },
  content: { paddingTop: space.sm, paddingBottom: space.lg },
  placeholder: { padding: space.sm },
});
