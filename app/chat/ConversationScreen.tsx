import { ConversationView } from '@/components/chat/ConversationView';
import { SignInGuard } from '@/components/layout/SignInGuard';
import type { ScreenProps } from '@/types/navigation';

export const ConversationScreen = ({ route: { params } }: ScreenProps<'Conversation'>) => (
  <SignInGuard title="chat.title">
    {(user) => <ConversationView key={params.id} id={params.id} userId={user.id} />}
  </SignInGuard>
);
