import { SignInGuard } from '@/components/layout/SignInGuard';
import { SavedView } from '@/components/saved/SavedView';
import type { ScreenProps } from '@/types/navigation';

export const SavedScreen = ({ route: { params } }: ScreenProps<'Saved'>) => (
  <SignInGuard title="common.nav.saved">
    {() => <SavedView tab={params?.tab === 'searches' ? 'searches' : 'watches'} />}
  </SignInGuard>
);
