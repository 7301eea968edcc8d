import type { NotificationTopic } from '@/domain/account/types';
import type { Push } from '@/domain/alerts/PushService';
import type { Translate } from '@/locales/types';
import type { Server } from '../core/server';

export async function sendPush(
  _server: Server,
  _userId: string,
  _topic: NotificationTopic | null,
  _buildPush: (t: Translate) => Push | Promise<Push>,
): Promise<void> {}
