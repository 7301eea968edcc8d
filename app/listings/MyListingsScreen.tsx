import { SignInGuard } from '@/components/layout/SignInGuard';
import { MyListingsView } from '@/components/listings/MyListingsView';
import { parseListingTab } from '@/domain/listings/tabs';
import type { ScreenProps } from '@/types/navigation';

export const MyListingsScreen = ({ route: { params } }: ScreenProps<'MyListings'>) => (
  <SignInGuard title="listings.title">
    {(user) => <MyListingsView sellerId={user.id} tab={parseListingTab(params?.tab)} />}
  </SignInGuard>
);
