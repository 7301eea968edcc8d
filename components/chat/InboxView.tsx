import { StyleSheet } from 'react-native';
import { INBOX_FILTERS, type InboxFilter } from '@/domain/chat/inbox';
import { useT } from '@/hooks/language/useLanguage';
import { openScreen } from '@/hooks/shell/navigation';
import { useLayout } from '@/hooks/theme/useLayout';
import { Column } from '../layout/Column';
import { TopBar } from '../layout/TopBar';
import { Stack } from '../ui/Stack';
import { StateCard } from '../ui/StateCard';
import { Tabs } from '../ui/Tabs';
import { ConversationPane } from './ConversationPane';
import { InboxList } from './InboxList';
import { PaneFrame } from './PaneFrame';

interface Props {
  userId: string;
  filter: InboxFilter;
  /** The conversation beside the list. Ignored in the narrow layout. */
  openId?: string;
}

export function InboxView({ userId, filter, openId }: Props) {
  const t = useT();
  const { wide } = useLayout();
  const selectedId = wide ? openId : undefined;
  const openConversation = (id: string) =>
    wide ? openScreen('Inbox', { filter, open: id }) : openScreen('Conversation', { id });

  return (
    <Column gap="lg" style={styles.columns}>
      <Stack gap="none" fill={!wide} style={wide && styles.sidebar}>
        <TopBar title={t('common.nav.inbox')} back={false} />
        <Tabs
          tabs={INBOX_FILTERS.map((key) => ({ key, label: t(`chat.filters.${key}`) }))}
          current={filter}
          onChange={(key) => openScreen('Inbox', { filter: key, open: selectedId })}
        />
        <InboxList
          key={filter}
          userId={userId}
          filter={filter}
          selectedId={selectedId}
          onSelect={openConversation}
        />
      </Stack>
      {wide && (
        <PaneFrame>
          {selectedId ? (
            <ConversationPane
              key={selectedId}
              id={selectedId}
              userId={userId}
              hasBackButton={false}
            />
          ) : (
            <StateCard
              icon="chatbubble-ellipses-outline"
              title={t('chat.selectTitle')}
              body={t('chat.selectBody')}
            />
          )}
        </PaneFrame>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  sidebar: { width: 380 },
});
