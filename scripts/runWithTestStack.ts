import { createWriteStream, mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { getStackEnvironment } from '@/dev/stack/stackConfig';
import { startStack, TSX } from '@/dev/stack/startStack';
import { TEST_STACK_CONFIG } from '@/test/support/testStackConfig';
import { exportWebApp } from './exportWebApp';

/** Runs `task` against empty emulators. `serveApp` also builds and serves the dev entry. */
export async function runWithTestStack<T>(
  { serveApp }: { serveApp: boolean },
  task: () => Promise<T>,
) {
  rmSync(TEST_STACK_CONFIG.dataDir, { recursive: true, force: true });
  mkdirSync(TEST_STACK_CONFIG.dataDir, { recursive: true });
  if (serveApp) await exportWebApp('dev', { env: getStackEnvironment(TEST_STACK_CONFIG) });

  const logPath = join(TEST_STACK_CONFIG.dataDir, 'emulators.log');
  console.log(`Starting the emulators. Their output is in ${logPath}`);
  const stack = await startStack(TEST_STACK_CONFIG, {
    persistData: false,
    output: createWriteStream(logPath),
    commands: { web: `${TSX} dev/server/serveWeb.ts dev/dist` },
  });
  try {
    return await task();
  } finally {
    await stack.stop();
  }
}
