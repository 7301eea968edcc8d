import { z } from 'zod';
import type { Callable } from '../core/area';
import { paginateQuery } from '../core/documents';
import { getAlertsCollection } from './collections';

export const markAlertsRead: Callable<'markAlertsRead'> = {
  access: 'member',
  input: z.object({ createdUntilMs: z.int().nonnegative() }),
  async run({ db, now }, caller, { createdUntilMs }) {
    const alerts = getAlertsCollection(db);
    const unreadAlerts = alerts
      .where('userId', '==', caller.id)
      .where('isRead', '==', false)
      .where('createdAt', '<=', new Date(Math.min(createdUntilMs, now().getTime())));
    for await (const page of paginateQuery(unreadAlerts)) {
      const batch = db.batch();
      for (const { id } of page) batch.update(alerts.doc(id), { isRead: true });
      await batch.commit();
    }
  },
};
