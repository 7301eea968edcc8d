import { rmSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { lanNetwork } from 'lan-network';
import { LOGINS, PASSWORD } from './demo/logins';
import { seedDemo } from './demo/seedDemo';
import { connectServer } from './server/connectServer';
import { startJobScheduler } from './server/startJobScheduler';
import { runScript } from './stack/runScript';
import { type StackConfig, getServiceUrl } from './stack/stackConfig';
import { PORTS } from './stack/ports';
import { BUILD_FUNCTIONS, startStack } from './stack/startStack';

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
      expo: `expo start dev --port ${PORTS.dev.web} ${lan ? '--lan' : '--localhost'}`,
    },
  });
  try {
    const server = connectServer(stackConfig);
    const initialization = (async () => {
      if (!empty) await seedDemo(server, stackConfig);
      await startJobScheduler(server);
      console.log(`\nMahog is running at ${getServiceUrl(stackConfig, 'web')}`);
      if (lan)
        console.log(`On a phone, open exp://${stackConfig.host}:${PORTS.dev.web} in Expo Go`);
      console.log(`Sign-in links and other mail: ${getServiceUrl(stackConfig, 'local')}/mailbox`);
      if (empty) return;
      console.log(`Test logins, each with the password ${PASSWORD}:`);
      for (const { email, description } of Object.values(LOGINS))
        console.log(`  ${email.padEnd(26)}${description}`);
    })();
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
