import type { NotificationTopic, UserSettings } from '@/domain/account/types';
import { useAction } from '../core/useAction';
import { showError } from '../shell/useToast';

export const useNotificationToggle = (
  userId: string,
  notify: UserSettings['notify'],
  topic: NotificationTopic,
) =>
  useAction(
    ({ account }, isEnabled: boolean) =>
      account.updateSettings(userId, { notify: { ...notify, [topic]: isEnabled } }),
    showError,
  );
