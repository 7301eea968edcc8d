import { useT } from '@/hooks/language/useLanguage';
import { usePageTitle } from '@/hooks/shell/usePageTitle';
import { useLayout } from '@/hooks/theme/useLayout';
import { Column } from '../layout/Column';
import { ConversationPane } from './ConversationPane';
import { PaneFrame } from './PaneFrame';

export function ConversationView({ id, userId }: { id: string; userId: string }) {
  const t = useT();
  const { wide } = useLayout();
  usePageTitle(t('chat.title'));
  const pane = <ConversationPane id={id} userId={userId} hasBackButton />;
  if (!wide) return pane;
  return (
    <Column width="reading" fill>
      <PaneFrame>{pane}</PaneFrame>
    </Column>
  );
}
