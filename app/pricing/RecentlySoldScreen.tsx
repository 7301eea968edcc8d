import { RecentlySoldView } from '@/components/pricing/RecentlySoldView';

export const RecentlySoldScreen = () => <RecentlySoldView />;
