import { AccountView } from '@/components/account/AccountView';

export const AccountScreen = () => <AccountView />;
