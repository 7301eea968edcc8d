import { WelcomeView } from '@/components/account/WelcomeView';

export const WelcomeScreen = () => <WelcomeView />;
