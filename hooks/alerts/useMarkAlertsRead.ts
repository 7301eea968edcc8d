import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Alert } from '@/domain/alerts/types';
import { toAppError } from '@/domain/errors/toAppError';
import { loadLazyServices } from '../core/services';
import { useInForeground } from '../core/useInForeground';
import { useOnline } from '../core/useOnline';

/**
 * Marks `alerts`, which are sorted newest first, as read while the screen is visible. Returns the
 * ids of all alerts that have been unread since mounting.
 */
export function useMarkAlertsRead(alerts: Alert[]): ReadonlySet<string> {
  const isFocused = useIsFocused();
  const isInForeground = useInForeground();
  const isOnline = useOnline();
  const [newAlertIds, setNewAlertIds] = useState<ReadonlySet<string>>(new Set());

  const unreadAlerts = alerts.filter(({ isRead }) => !isRead);
  if (unreadAlerts.some(({ id }) => !newAlertIds.has(id)))
    setNewAlertIds(new Set([...newAlertIds, ...unreadAlerts.map(({ id }) => id)]));

  const createdUntilMs = unreadAlerts[0]?.createdAt.getTime();
  useEffect(() => {
    if (createdUntilMs === undefined || !isFocused || !isInForeground || !isOnline) return;
    loadLazyServices()
      .then((services) => services.alerts.markRead(createdUntilMs))
      .catch(toAppError);
  }, [createdUntilMs, isFocused, isInForeground, isOnline]);

  return newAlertIds;
}
