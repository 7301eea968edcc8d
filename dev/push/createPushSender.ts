import { existsSync, readFileSync } from 'node:fs';
import { appendFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Push, ServerPushService } from '@/domain/alerts/PushService';
import type { StackConfig } from '../stack/stackConfig';

type LoggedPush = Push & { userId: string };

const getLogPath = (stackConfig: StackConfig) => join(stackConfig.dataDir, 'pushes.jsonl');

export const createPushSender = (stackConfig: StackConfig): ServerPushService => ({
  send: (userId, title, body, data) =>
    appendFile(getLogPath(stackConfig), `${JSON.stringify({ userId, title, body, data })}\n`),
});

/** Returns the pushes sent to all users, oldest first. */
export function readPushLog(stackConfig: StackConfig): LoggedPush[] {
  if (!existsSync(getLogPath(stackConfig))) return [];
  const lines = readFileSync(getLogPath(stackConfig), 'utf8').split('\n').slice(0, -1);
  return lines.map((line) => JSON.parse(line));
}

/** Returns the pushes sent to `userId`, oldest first. */
export const readPushes = (stackConfig: StackConfig, userId: string): Push[] =>
  readPushLog(stackConfig).filter((push) => push.userId === userId);
