import { rmSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { lanNetwork } from 'lan-network';
import { seedDemo } from './demo/seedDemo';
import { connectServer } from './server/connectServer';
import { startJobScheduler } from './server/startJobScheduler';
import { preloadWebBundle } from './stack/preloadWebBundle';
import { printInstructions } from './stack/printInstructions';
import { runScript } from './stack/runScript';
import type { StackConfig } from './stack/stackConfig';
import { PORTS } from './stack/ports';
import { BUILD_FUNCTIONS, startStack } from './stack/startStack';

/** Expo's development server calls `Promise.withResolvers`, which Node 20 lacks. */
const EXPO = 'node --require core-js/es/promise/with-resolvers node_modules/.bin/expo';

async function prepareDatabase(
  stackConfig: StackConfig,
  { hasDemoData }: { hasDemoData: boolean },
) {
  const server = connectServer(stackConfig);
  if (hasDemoData) await seedDemo(server, stackConfig);
  await startJobScheduler(server);
}

runScript(async () => {
  const flag = { type: 'boolean', default: false } as const;
  const { empty, lan } = parseArgs({ options: { empty: flag, lan: flag } }).values;
  const stackConfig: StackConfig = {
    name: 'dev',
    dataDir: resolve('.data', empty ? `empty-${process.pid}` : 'dev'),
    host: lan ? (await lanNetwork()).address : 'localhost',
  };

  const stack = await startStack(stackConfig, {
    persistData: !empty,
    output: process.stdout,
    commands: {
      build: `${BUILD_FUNCTIONS} --watch`,
      expo: `${EXPO} start dev --port ${PORTS.dev.web} ${lan ? '--lan' : '--localhost'}`,
    },
  });
  try {
    const hasDemoData = !empty;
    const initialization = Promise.all([
      prepareDatabase(stackConfig, { hasDemoData }),
      preloadWebBundle(stackConfig),
    ]).then(() => printInstructions(stackConfig, { hasDemoData }));
    const isStopRequested = await Promise.race([
      stack.exited,
      initialization.then(() => stack.exited),
    ]);
    if (!isStopRequested) throw new Error('Mahog stopped, because one of its processes failed.');
  } finally {
    await stack.stop();
    if (empty) rmSync(stackConfig.dataDir, { recursive: true });
  }
});
