import { TermsView } from '@/components/privacy/TermsView';

export const TermsScreen = () => <TermsView />;
