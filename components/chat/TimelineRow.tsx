import { StyleSheet } from 'react-native';
import { radius, space } from '@/constants/metrics';
import type { TimelineItem } from '@/domain/chat/timeline';
import type { Offer } from '@/domain/offers/types';
import { removeFromOutbox, sendThroughOutbox } from '@/hooks/chat/outbox';
import type { ConversationContext } from '@/hooks/chat/useConversation';
import { useDayLabel } from '@/hooks/chat/useDayLabel';
import { useOnline } from '@/hooks/core/useOnline';
import { OFFER_CARD_WIDTH, OfferCard } from '../offers/OfferCard';
import { Skeleton } from '../ui/Skeleton';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { MessageBubble } from './MessageBubble';
import { ScamWarning } from './ScamWarning';
import { SendFailure } from './SendFailure';

function DayDivider({ time }: { time: Date }) {
  return (
    <Text variant="eyebrow" color="secondary" style={styles.divider}>
      {useDayLabel(time).label}
    </Text>
  );
}

export interface TimelineContext extends ConversationContext {
  isCounterpartDeleted: boolean;
  canContact: boolean;
  onCounter(offer: Offer): void;
}

interface Props {
  item: TimelineItem;
  /** The offer of `item`, once it has loaded. */
  offer?: Offer;
  context: TimelineContext;
}

export function TimelineRow({ item, offer, context }: Props) {
  const { conversation, listing, userId, party, canContact, onCounter } = context;
  const isOnline = useOnline();
  const isOwn = item.senderId === userId;
  const isSenderDeleted = !isOwn && context.isCounterpartDeleted;
  const text = item.text ?? '';
  return (
    <Stack gap="xs" align={isOwn ? 'flex-end' : 'flex-start'} style={styles.row}>
      {item.isFirstOfDay && <DayDivider time={item.sentAt} />}
      {item.offerId === null && (
        <MessageBubble
          text={text}
          sentAtMs={item.sentAt.getTime()}
          isOwn={isOwn}
          delivery={item.delivery}
          isSenderDeleted={isSenderDeleted}
        />
      )}
      {offer && (
        <OfferCard
          offer={offer}
          note={item.text}
          isSenderDeleted={isSenderDeleted}
          party={party}
          listing={listing ?? null}
          canContact={canContact}
          onCounter={onCounter}
        />
      )}
      {item.offerId !== null && !offer && (
        <Skeleton width={OFFER_CARD_WIDTH} height={120} borderRadius={radius.card} />
      )}
      {!isOwn && <ScamWarning text={text} />}
      {item.delivery === 'failed' && (
        <SendFailure
          error={item.error}
          canRetry={isOnline && canContact}
          onRetry={() => sendThroughOutbox(conversation, userId, { id: item.id, text })}
          onDelete={() => removeFromOutbox(item.id)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingVertical: space.xs },
  divider: { alignSelf: 'center', marginVertical: space.ms },
});
