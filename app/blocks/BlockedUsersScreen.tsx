import { BlockedUsersView } from '@/components/blocks/BlockedUsersView';
import { SignInGuard } from '@/components/layout/SignInGuard';

export const BlockedUsersScreen = () => (
  <SignInGuard title="blocks.title">{(user) => <BlockedUsersView userId={user.id} />}</SignInGuard>
);
