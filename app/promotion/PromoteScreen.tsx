import { SignInGuard } from '@/components/layout/SignInGuard';
import { PromoteView } from '@/components/promotion/PromoteView';
import type { ScreenProps } from '@/types/navigation';

export const PromoteScreen = ({ route: { params } }: ScreenProps<'Promote'>) => (
  <SignInGuard title="promotion.title">
    {(user) => <PromoteView key={params.id} listingId={params.id} userId={user.id} />}
  </SignInGuard>
);
