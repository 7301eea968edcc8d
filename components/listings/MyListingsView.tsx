import type { ListingTab } from '@/domain/listings/tabs';
import { useT } from '@/hooks/language/useLanguage';
import { useMyListings } from '@/hooks/listings/useMyListings';
import { Screen } from '../layout/Screen';
import { ErrorState } from '../ui/AsyncContent';
import { SkeletonRows } from '../ui/Skeleton';
import { MyListingsPage } from './MyListingsPage';

export function MyListingsView({ sellerId, tab }: { sellerId: string; tab: ListingTab }) {
  const t = useT();
  const myListings = useMyListings(sellerId);
  if (myListings.status === 'ready') return <MyListingsPage {...myListings.data} tab={tab} />;
  return (
    <Screen title={t('listings.title')}>
      {myListings.status === 'failed' ? <ErrorState {...myListings} /> : <SkeletonRows />}
    </Screen>
  );
}
