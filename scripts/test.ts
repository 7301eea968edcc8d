import { runScript } from '@/dev/stack/runScript';
import { checkIndexes } from './indexes/checkIndexes';
import { runCommand } from './runCommand';
import { runWithTestStack } from './runWithTestStack';

const [suite, ...args] = process.argv.slice(2);

const runJest = (...projects: string[]) =>
  runCommand('jest', [...args, '--selectProjects', ...projects]);

runScript(async () => {
  if (suite === 'all') await runJest('unit', 'ios', 'android');
  await runWithTestStack({ serveApp: suite !== 'server' }, async () => {
    if (suite !== 'e2e') await runJest('rules', 'functions');
    if (suite !== 'server') await runCommand('playwright', ['test', ...args]);
    await checkIndexes();
  });
});
