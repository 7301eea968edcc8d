import { PriceIndexView } from '@/components/pricing/PriceIndexView';

export const PriceIndexScreen = () => <PriceIndexView />;
