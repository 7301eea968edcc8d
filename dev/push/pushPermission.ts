import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { StackConfig } from '../stack/stackConfig';

export type PushPermission = 'granted' | 'denied';

const getDenialPath = ({ dataDir }: StackConfig, userId: string) =>
  join(dataDir, `push-denied-${encodeURIComponent(userId)}`);

/** The simulated answer of `userId` to the system's permission prompt. Defaults to `granted`. */
export const getPushPermission = (stackConfig: StackConfig, userId: string): PushPermission =>
  existsSync(getDenialPath(stackConfig, userId)) ? 'denied' : 'granted';

export function setPushPermission(
  stackConfig: StackConfig,
  userId: string,
  permission: PushPermission,
): void {
  const path = getDenialPath(stackConfig, userId);
  if (permission === 'denied') writeFileSync(path, '');
  else rmSync(path, { force: true });
}
