import { SettingsView } from '@/components/settings/SettingsView';

export const SettingsScreen = () => <SettingsView />;
