import { AlertsView } from '@/components/alerts/AlertsView';
import { SignInGuard } from '@/components/layout/SignInGuard';

export const AlertsScreen = () => (
  <SignInGuard title="common.nav.alerts">{(user) => <AlertsView userId={user.id} />}</SignInGuard>
);
