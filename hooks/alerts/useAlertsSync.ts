import { useEffect } from 'react';
import { ALERT_LIMITS } from '@/domain/alerts/limits';
import { getAlertsEntry } from '@/domain/alerts/storageEntries';
import { useWhileSignedIn } from '../account/useWhileSignedIn';
import { getServices, type LazyServices } from '../core/services';
import { subscribeWithCache } from '../core/subscribeWithCache';
import { openPath } from '../shell/navigation';
import { restorePushRegistration } from './requestPushPermission';
import { showPushNotice } from './showPushNotice';
import { useAlertsStore } from './useAlertsStore';

const syncAlerts = (services: LazyServices, userId: string) =>
  subscribeWithCache(
    getAlertsEntry(userId),
    (observer) => services.alerts.watchAlerts(userId, ALERT_LIMITS.pageSize, observer),
    (alerts) => useAlertsStore.setState({ alerts }),
  );

export function useAlertsSync(): void {
  useWhileSignedIn(syncAlerts);
  useWhileSignedIn(restorePushRegistration);
  useEffect(
    () =>
      getServices().adapters.push?.listen({
        arrived: showPushNotice,
        tapped: ({ data }) => openPath(data.path),
      }),
    [],
  );
}
