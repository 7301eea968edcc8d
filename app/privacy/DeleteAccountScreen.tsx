import { DeleteAccountView } from '@/components/privacy/DeleteAccountView';

export const DeleteAccountScreen = () => <DeleteAccountView />;
