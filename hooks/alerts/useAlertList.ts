import { useState } from 'react';
import {
  type AlertDescription,
  describeAlert,
  getAlertListingId,
  isKnownAlert,
} from '@/domain/alerts/describeAlert';
import { ALERT_LIMITS } from '@/domain/alerts/limits';
import type { Alert } from '@/domain/alerts/types';
import { useBlockedIds } from '../blocks/useBlockedIds';
import { type Loadable, useSubscription } from '../core/useSubscription';
import { useT } from '../language/useLanguage';
import { useListingLookup } from '../saved/useListingLookup';
import { useSavedStore } from '../saved/useSavedStore';
import { useAlertsStore } from './useAlertsStore';
import { useMarkAlertsRead } from './useMarkAlertsRead';

export interface AlertItem extends AlertDescription, Pick<Alert, 'id' | 'createdAt'> {
  thumbUrl: string | null;
  /** True if the alert was unread at any time since the screen opened. */
  isNew: boolean;
}

const { pageSize } = ALERT_LIMITS;

function usePagedAlerts(userId: string) {
  const firstPage = useAlertsStore((state) => state.alerts);
  const [maxCount, setMaxCount] = useState<number>(pageSize);
  const allPages = useSubscription<Alert[]>(
    maxCount > pageSize ? `alerts of ${userId}` : null,
    ({ alerts }, observer) => alerts.watchAlerts(userId, maxCount, observer),
    maxCount,
  );
  const alerts = allPages.status === 'ready' ? allPages : firstPage;

  function loadNextPage() {
    if (alerts.data?.length === maxCount) setMaxCount(maxCount + pageSize);
  }
  return { alerts, loadNextPage };
}

export function useAlertList(userId: string) {
  const t = useT();
  const { alerts, loadNextPage } = usePagedAlerts(userId);
  const newAlertIds = useMarkAlertsRead(alerts.data ?? []);
  const searches = useSavedStore((state) => state.searches.data);
  const blockedIds = useBlockedIds();
  const knownAlerts = alerts.data?.filter(isKnownAlert) ?? [];
  const findListing = useListingLookup(
    knownAlerts.flatMap(({ content }) => getAlertListingId(content) ?? []),
  );

  function findUnblockedListing(listingId: string | null) {
    const listing = listingId ? findListing(listingId) : null;
    return listing && !blockedIds.has(listing.sellerId) ? listing : null;
  }

  function buildItem({ id, createdAt, content }: Alert): AlertItem {
    const listing = findUnblockedListing(getAlertListingId(content));
    const searchId = content.kind === 'searchMatches' ? content.savedSearchId : null;
    const search = searches?.find((candidate) => candidate.id === searchId) ?? null;
    return {
      ...describeAlert(t, content, { listing, search }),
      id,
      createdAt,
      thumbUrl: listing?.thumbUrl ?? null,
      isNew: newAlertIds.has(id),
    };
  }

  const items: Loadable<AlertItem[]> =
    alerts.status === 'ready' ? { status: 'ready', data: knownAlerts.map(buildItem) } : alerts;
  return { items, loadNextPage };
}
