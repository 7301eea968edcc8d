import { ALERT_LIMITS } from '@/domain/alerts/limits';
import { after, DAY } from '@/domain/time/durations';
import type { Job } from '../core/area';
import { processDocumentsConcurrently } from '../core/processDocuments';
import { getAlertsCollection } from './collections';

export const deleteOldAlerts: Job = {
  schedule: 'every day 03:30',
  run({ db, now }) {
    const alerts = getAlertsCollection(db);
    const cutoff = after(now(), -ALERT_LIMITS.retentionDays * DAY);
    return processDocumentsConcurrently(alerts.where('createdAt', '<', cutoff), ({ id }) =>
      alerts.doc(id).delete(),
    );
  },
};
