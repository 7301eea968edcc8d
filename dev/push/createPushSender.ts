import { join } from 'node:path';
import type { Push, ServerPushService } from '@/domain/alerts/PushService';
import { openJsonLog } from '../server/openJsonLog';
import type { StackConfig } from '../stack/stackConfig';

const openPushLog = ({ dataDir }: StackConfig) =>
  openJsonLog<Push & { userId: string }>(join(dataDir, 'pushes.jsonl'));

export const createPushSender = (stackConfig: StackConfig): ServerPushService => ({
  send: async (userId, title, body, data) =>
    openPushLog(stackConfig).appendEntry({ userId, title, body, data }),
});

/** Returns the pushes sent to all users, oldest first. */
export const readPushLog = (stackConfig: StackConfig) => openPushLog(stackConfig).readEntries();

/** Returns the pushes sent to `userId`, oldest first. */
export const readPushes = (stackConfig: StackConfig, userId: string): Push[] =>
  readPushLog(stackConfig).filter((push) => push.userId === userId);
