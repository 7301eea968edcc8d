import { SellerView } from '@/components/sellers/SellerView';
import type { ScreenProps } from '@/types/navigation';

export const SellerScreen = ({ route: { params } }: ScreenProps<'Seller'>) => (
  <SellerView key={params.id} id={params.id} />
);
