import { URGENT_THRESHOLD_MS } from '@/domain/moderation/limits';
import type { Report } from '@/domain/moderation/types';
import { after } from '@/domain/time/durations';
import { getUsersCollection } from '../account/collections';
import { sendAlert } from '../alerts/sendAlert';
import type { Job } from '../core/area';
import { readDocuments } from '../core/documents';
import { processDocuments } from '../core/processDocuments';
import type { Server } from '../core/server';
import { getReportsCollection } from './collections';

async function readModeratorIds({ db }: Server): Promise<string[]> {
  const moderators = await readDocuments(getUsersCollection(db).where('role', '==', 'moderator'));
  return moderators.filter(({ suspended }) => !suspended).map(({ id }) => id);
}

async function alertModerators(server: Server, report: Report) {
  const moderatorIds = await readModeratorIds(server);
  const recipientIds = moderatorIds.filter((id) => id !== report.targetUserId);
  for (const userId of recipientIds) {
    await sendAlert(server, {
      id: `reportDue_${report.id}`,
      userId,
      content: { kind: 'reportDue', reportId: report.id },
    });
  }
  await getReportsCollection(server.db).doc(report.id).update({ isDueAlertSent: true });
}

export const alertDueReports: Job = {
  schedule: 'every 5 minutes',
  async run(server) {
    const query = getReportsCollection(server.db)
      .where('status', '==', 'open')
      .where('isDueAlertSent', '==', false)
      .where('dueAt', '<=', after(server.now(), URGENT_THRESHOLD_MS));
    await processDocuments(query, (report) => alertModerators(server, report));
  },
};
