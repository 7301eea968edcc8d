import { AppError } from '@/domain/errors/AppError';
import { useUserSettings } from '../account/useUserSettings';
import { getServices } from '../core/services';
import { useAction } from '../core/useAction';
import { showError } from '../shell/useToast';
import { registerPushToken } from './requestPushPermission';

export function usePushStatus() {
  const settings = useUserSettings();
  const enablePush = useAction(async () => {
    const isGranted = await registerPushToken();
    if (!isGranted) throw new AppError('alerts.errors.pushDenied');
  }, showError);
  return {
    isAvailable: getServices().adapters.push !== undefined,
    isDisabled: settings?.pushToken === null,
    enablePush,
  };
}
