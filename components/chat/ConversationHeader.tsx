import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, TOUCH_TARGET } from '@/constants/metrics';
import { getCounterpartId } from '@/domain/chat/parties';
import type { ConversationContext } from '@/hooks/chat/useConversation';
import type { Profile } from '@/hooks/chat/useProfile';
import { useFormat } from '@/hooks/language/useFormat';
import { useT } from '@/hooks/language/useLanguage';
import { goBack, openScreen } from '@/hooks/shell/navigation';
import { createThemedStyles } from '@/hooks/theme/useColors';
import { BlockButton } from '../blocks/BlockButton';
import { ReportButton } from '../moderation/ReportButton';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { Row, Stack } from '../ui/Stack';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { ProfileName } from './ProfileName';

function CounterpartSummary({ profile }: { profile: Profile }) {
  const t = useT();
  const format = useFormat();
  return (
    <Row gap="ms" fill>
      <Avatar name={profile?.displayName ?? null} size={36} />
      <Stack gap="none" fill>
        <ProfileName profile={profile} />
        {profile && (
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {t('detail.memberSince', { date: format.monthAndYear(profile.createdAt) })}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

interface Props {
  context: ConversationContext;
  counterpart: Profile;
  hasBackButton: boolean;
}

export function ConversationHeader({
  context: { conversation, userId },
  counterpart,
  hasBackButton,
}: Props) {
  const t = useT();
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + space.sm;
  const [isExpanded, setIsExpanded] = useState(false);
  const counterpartId = getCounterpartId(conversation, userId);
  const summary = <CounterpartSummary profile={counterpart} />;
  return (
    <Stack gap="none" style={[styles.header, { paddingTop }]}>
      <Row gap="xs" style={!hasBackButton && styles.inset}>
        {hasBackButton && (
          <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
        )}
        {counterpart && !counterpart.suspended ? (
          <Tappable
            role="link"
            label={null}
            onPress={() => openScreen('Seller', { id: counterpartId })}
            style={styles.link}
          >
            {summary}
          </Tappable>
        ) : (
          summary
        )}
        {counterpart && (
          <IconButton
            icon={isExpanded ? 'chevron-up' : 'ellipsis-horizontal'}
            label={t('chat.moreActions')}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Row>
      {/* Hidden rather than unmounted, which would discard a report that is being written. */}
      {counterpart && (
        <Row wrap justify="center" style={!isExpanded && styles.hidden}>
          <ReportButton
            target={{ type: 'user', id: counterpartId }}
            conversationId={conversation.lastMessageAt && conversation.id}
          />
          <BlockButton userId={counterpartId} name={counterpart.displayName} />
        </Row>
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { paddingHorizontal: space.xs, paddingBottom: space.sm, backgroundColor: colors.panel },
  inset: { paddingStart: space.ms },
  link: { flex: 1, flexDirection: 'row', minHeight: TOUCH_TARGET },
  hidden: { display: 'none' },
}));
