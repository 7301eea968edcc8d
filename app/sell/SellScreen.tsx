import { SellView } from '@/components/sell/SellView';
import type { ScreenProps } from '@/types/navigation';

export const SellScreen = ({ route: { params } }: ScreenProps<'Sell'>) => (
  <SellView copyOf={params?.copyOf} />
);
