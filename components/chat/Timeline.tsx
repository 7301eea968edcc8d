import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { radius, space } from '@/constants/metrics';
import type { useTimeline } from '@/hooks/chat/useTimeline';
import { useScrollToSentMessage } from '@/hooks/chat/useScrollToSentMessage';
import { useT } from '@/hooks/language/useLanguage';
import { ErrorState } from '../ui/AsyncContent';
import { Skeleton } from '../ui/Skeleton';
import { Stack } from '../ui/Stack';
import { FirstQuestions } from './FirstQuestions';
import { type TimelineContext, TimelineRow } from './TimelineRow';

/** Keeps older messages still when one arrives, unless the newest is within 120 px. */
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

export function TimelineSkeleton() {
  const t = useT();
  return (
    <Stack
      role="progressbar"
      aria-label={t('common.loading')}
      gap="sm"
      justify="flex-end"
      fill
      style={styles.padded}
    >
      <Skeleton width="60%" height={40} borderRadius={radius.panel} />
      <Stack align="flex-end">
        <Skeleton width="45%" height={40} borderRadius={radius.panel} />
      </Stack>
      <Skeleton width="70%" height={62} borderRadius={radius.panel} />
    </Stack>
  );
}

interface Props {
  timeline: ReturnType<typeof useTimeline>;
  context: TimelineContext;
}

export function Timeline({ timeline: { items, offers, loadOlder }, context }: Props) {
  const listRef = useScrollToSentMessage(items.data?.[0], context.userId);
  if (items.status === 'loading') return <TimelineSkeleton />;
  if (items.status === 'failed') {
    return (
      <ScrollView contentContainerStyle={styles.padded}>
        <ErrorState {...items} />
      </ScrollView>
    );
  }
  if (items.data.length === 0 && context.party === 'buyer' && context.canContact)
    return <FirstQuestions conversationId={context.conversation.id} />;

  const offersById = new Map(offers?.map((offer) => [offer.id, offer]));
  return (
    <FlatList
      ref={listRef}
      testID="message-list"
      tabIndex={0}
      inverted
      data={items.data}
      renderItem={({ item }) => (
        <TimelineRow item={item} offer={offersById.get(item.id)} context={context} />
      )}
      // On Android, clipping a row breaks text selection and dismisses the sheet that it opened.
      removeClippedSubviews={false}
      initialNumToRender={16}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={loadOlder}
      onEndReachedThreshold={0.3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  padded: { padding: space.md },
  content: { paddingVertical: space.sm },
});
