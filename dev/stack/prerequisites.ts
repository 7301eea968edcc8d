import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { getBindAddress, type StackConfig } from './stackConfig';
import { PORTS } from './ports';

async function isPortFree(port: number, host: string): Promise<boolean> {
  const probe = createServer().listen(port, host);
  try {
    await once(probe, 'listening');
    await once(probe.close(), 'close');
    return true;
  } catch {
    return false;
  }
}

/** Returns a one-line message for a missing prerequisite or an occupied port, or null. */
export async function findStartupError(stackConfig: StackConfig): Promise<string | null> {
  if (spawnSync('java', ['-version']).status !== 0) {
    return 'Java is missing. The Firestore emulator needs Java 21 (17 with Firebase CLI 14).';
  }
  if (!which.sync('firebase', { nothrow: true })) {
    return 'The Firebase CLI is missing. Install it with: npm install -g firebase-tools';
  }
  for (const [name, port] of Object.entries(PORTS[stackConfig.name])) {
    if (!(await isPortFree(port, getBindAddress(stackConfig)))) {
      return `Port ${port} (${name}) is taken. Stop whatever is using it and try again.`;
    }
  }
  return null;
}
