import { getSessionKeyPrefix, type StorageEntry } from '../storage/StorageEntry';
import { isKnownAlert } from './describeAlert';
import type { Alert } from './types';

/** The first page of alerts, for offline use. */
export const getAlertsEntry = (userId: string): StorageEntry<Alert[]> => ({
  key: `${getSessionKeyPrefix(userId)}alerts`,
  version: 1,
  parse: (stored) =>
    (stored as Alert[]).filter((alert) => isKnownAlert(alert) && alert.createdAt.getTime() > 0),
});

/** Whether push permission is granted. It belongs to the device, so it survives sign-out. */
export const pushPermissionEntry: StorageEntry<boolean> = {
  key: 'pushPermission',
  version: 1,
  parse: (stored) => stored === true,
};
