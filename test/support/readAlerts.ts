import type { AlertContent } from '@/domain/alerts/types';
import { getAlertsCollection } from '@/functions/src/alerts/collections';
import { readDocuments } from '@/functions/src/core/documents';
import type { TestBackend } from './TestBackend';

/** Returns the content of the in-app alerts of `user`, oldest first. */
export async function readAlerts(
  { db }: TestBackend,
  user: { id: string },
): Promise<AlertContent[]> {
  const alerts = await readDocuments(
    getAlertsCollection(db).where('userId', '==', user.id).orderBy('createdAt', 'desc'),
  );
  return alerts.reverse().map(({ content }) => content);
}
