import { PrivacyView } from '@/components/privacy/PrivacyView';

export const PrivacyScreen = () => <PrivacyView />;
