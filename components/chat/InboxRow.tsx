import { View } from 'react-native';
import { radius, space } from '@/constants/metrics';
import { isUnread } from '@/domain/chat/conversation';
import { getCounterpartId, getParty } from '@/domain/chat/parties';
import type { Conversation } from '@/domain/chat/types';
import { formatShekels } from '@/domain/money/formatShekels';
import { useBlockedIds } from '@/hooks/blocks/useBlockedIds';
import { useDayLabel } from '@/hooks/chat/useDayLabel';
import { useListingPreview } from '@/hooks/chat/useListingPreview';
import { useMessagePreview } from '@/hooks/chat/useMessagePreview';
import { useCachedProfile } from '@/hooks/chat/useProfile';
import { useFormat } from '@/hooks/language/useFormat';
import { useT } from '@/hooks/language/useLanguage';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { OfferStatePill } from '../offers/OfferStatePill';
import { Photo } from '../ui/Photo';
import { Pill } from '../ui/Pill';
import { Row, Stack } from '../ui/Stack';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { AvailabilityPill } from './AvailabilityPill';
import { ProfileName } from './ProfileName';

function ActivityTime({ time, isHighlighted }: { time: Date; isHighlighted: boolean }) {
  const format = useFormat();
  const { label, isToday } = useDayLabel(time);
  return (
    <Text
      variant={isHighlighted ? 'tag' : 'caption'}
      color={isHighlighted ? 'accentText' : 'secondary'}
    >
      {isToday ? format.time(time) : label}
    </Text>
  );
}

interface Props {
  conversation: Conversation;
  userId: string;
  isSelected: boolean;
  onPress(): void;
}

export function InboxRow({ conversation, userId, isSelected, onPress }: Props) {
  const t = useT();
  const styles = useStyles();
  const { latestOffer, lastMessageAt } = conversation;
  const party = getParty(conversation, userId);
  const counterpartId = getCounterpartId(conversation, userId);
  const counterpart = useCachedProfile(counterpartId);
  const listing = useListingPreview(conversation.listingId);
  const preview = useMessagePreview(conversation, userId);
  const isBlocked = useBlockedIds().has(counterpartId);
  const hasUnread = isUnread(conversation, userId) && !isBlocked && !isSelected;

  return (
    <Tappable
      testID="inbox-row"
      role="link"
      label={null}
      aria-current={isSelected || undefined}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Photo url={listing?.thumbUrl ?? null} alt="" style={styles.photo} />
      <Stack fill style={styles.details}>
        <Row>
          <Stack fill>
            <ProfileName profile={counterpart} />
          </Stack>
          {lastMessageAt && <ActivityTime time={lastMessageAt} isHighlighted={hasUnread} />}
        </Row>
        <Text variant="small" direction="auto" numberOfLines={1}>
          {conversation.listingTitle ?? t('chat.deletedListing')}
        </Text>
        <Row>
          <Text
            variant={hasUnread ? 'label' : 'small'}
            color={hasUnread ? 'text' : 'secondary'}
            direction="auto"
            numberOfLines={1}
            style={styles.fill}
          >
            {preview.text}
          </Text>
          {hasUnread && <View role="img" aria-label={t('chat.unread')} style={styles.unreadDot} />}
        </Row>
        <Row wrap style={styles.pills}>
          {latestOffer && party && (
            <>
              <Text variant="label">{formatShekels(latestOffer.amountIls)}</Text>
              <OfferStatePill offer={latestOffer} party={party} />
            </>
          )}
          {listing && <AvailabilityPill availability={listing.availability} />}
          {isBlocked && <Pill icon="ban-outline" label={t('chat.blocked')} />}
          {preview.hasFailedMessage && (
            <Pill tone="error" icon="alert-circle" label={t('chat.delivery.failed')} />
          )}
        </Row>
      </Stack>
    </Tappable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    padding: space.sm,
    borderRadius: radius.sheet,
  },
  selected: { backgroundColor: colors.panel },
  photo: { width: 84, height: 84, borderRadius: radius.capsule },
  details: { gap: 2, paddingEnd: space.xs },
  fill: { flex: 1 },
  pills: { rowGap: space.xs },
  unreadDot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
