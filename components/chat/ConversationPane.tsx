import { useConversation } from '@/hooks/chat/useConversation';
import { useT } from '@/hooks/language/useLanguage';
import { openScreen } from '@/hooks/shell/navigation';
import { Column } from '../layout/Column';
import { TopBar } from '../layout/TopBar';
import { AsyncContent } from '../ui/AsyncContent';
import { StateCard } from '../ui/StateCard';
import { ConversationContent } from './ConversationContent';
import { TimelineSkeleton } from './Timeline';

interface Props {
  id: string;
  userId: string;
  /** False beside the inbox list. */
  hasBackButton: boolean;
}

/** Conversation `id` with its loading, error and not-found states. */
export function ConversationPane({ id, userId, hasBackButton }: Props) {
  const t = useT();
  const context = useConversation(id, userId);
  if (context.data)
    return <ConversationContent context={context.data} hasBackButton={hasBackButton} />;
  return (
    <Column fill>
      {hasBackButton && <TopBar title={t('chat.title')} />}
      <AsyncContent
        value={context}
        loading={<TimelineSkeleton />}
        empty={
          <StateCard
            icon="chatbubbles-outline"
            title={t('chat.notFoundTitle')}
            body={t('chat.notFoundBody')}
            action={{ label: t('chat.openInbox'), onPress: () => openScreen('Inbox') }}
          />
        }
      >
        {() => null}
      </AsyncContent>
    </Column>
  );
}
