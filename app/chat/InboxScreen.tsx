import { InboxView } from '@/components/chat/InboxView';
import { SignInGuard } from '@/components/layout/SignInGuard';
import { parseInboxFilter } from '@/domain/chat/inbox';
import type { ScreenProps } from '@/types/navigation';

export const InboxScreen = ({ route: { params } }: ScreenProps<'Inbox'>) => (
  <SignInGuard title="common.nav.inbox" back={false}>
    {(user) => (
      <InboxView userId={user.id} filter={parseInboxFilter(params?.filter)} openId={params?.open} />
    )}
  </SignInGuard>
);
