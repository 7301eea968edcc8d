import type { NotificationTopic } from '@/domain/account/types';
import type { Push } from '@/domain/alerts/PushService';
import { translators } from '@/locales/translators';
import type { Translate } from '@/locales/types';
import { getSettingsRef } from '../account/collections';
import { readDocument } from '../core/documents';
import type { Server } from '../core/server';

/**
 * Sends a push in the language of `userId`, unless the user has no token or has disabled `topic`.
 * A null `topic` cannot be disabled. Failures are logged and never thrown.
 */
export async function sendPush(
  server: Server,
  userId: string,
  topic: NotificationTopic | null,
  buildPush: (t: Translate) => Push | Promise<Push>,
): Promise<void> {
  if (!server.push) return;
  try {
    const settings = await readDocument(getSettingsRef(server.db, userId));
    if (!settings?.pushToken || (topic && !settings.notify[topic])) return;
    const { title, body, data } = await buildPush(translators[settings.language]);
    await server.push.send(userId, title, body, data);
  } catch (error) {
    console.error(`Failed to send a push to userId ${userId}.`, error);
  }
}
