import { EditListingView } from '@/components/sell/EditListingView';
import type { ScreenProps } from '@/types/navigation';

export const EditListingScreen = ({ route: { params } }: ScreenProps<'EditListing'>) => (
  <EditListingView key={params.id} id={params.id} />
);
