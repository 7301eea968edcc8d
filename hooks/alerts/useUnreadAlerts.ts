import { useAlertsStore } from './useAlertsStore';

/** The number of unread alerts among those loaded. */
export const useUnreadAlerts = (): number =>
  useAlertsStore(({ alerts }) => alerts.data?.filter(({ isRead }) => !isRead).length ?? 0);
