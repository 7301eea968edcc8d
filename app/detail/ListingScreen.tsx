import { ListingView } from '@/components/detail/ListingView';
import type { ScreenProps } from '@/types/navigation';

export const ListingScreen = ({ route: { params } }: ScreenProps<'Listing'>) => (
  <ListingView key={params.id} id={params.id} />
);
