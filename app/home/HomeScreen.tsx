import { HomeView } from '@/components/home/HomeView';

export const HomeScreen = () => <HomeView />;
