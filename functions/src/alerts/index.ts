import type { Area } from '../core/area';
import { deleteOldAlerts } from './deleteOldAlerts';
import { indexSavedSearch } from './indexSavedSearch';
import { markAlertsRead } from './markAlertsRead';
import { alertListingChange } from './processListingChange';
import { retryMissedAlerts } from './retryMissedAlerts';
import { sendDueMatches } from './sendPendingMatches';

export const alertsArea: Area = {
  callables: { markAlertsRead },
  triggers: { alertListingChange, indexSavedSearch },
  jobs: { retryMissedAlerts, sendDueMatches, deleteOldAlerts },
};
