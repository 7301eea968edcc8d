import { rmSync } from 'node:fs';
import { runScript } from '@/dev/stack/runScript';
import { runCommand } from '../runCommand';
import { findDevContent } from './findDevContent';
import { MAX_INITIAL_SCRIPT_KB, measureInitialScripts } from './measureInitialScripts';

const APP_DIRECTORY = 'dist';
const FUNCTIONS_DIRECTORY = 'functions/lib';

runScript(async () => {
  rmSync(FUNCTIONS_DIRECTORY, { recursive: true, force: true });
  await runCommand('npm', ['run', 'build:functions']);
  await runCommand('expo', [
    'export',
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    APP_DIRECTORY,
  ]);

  const findings = [APP_DIRECTORY, FUNCTIONS_DIRECTORY].flatMap(findDevContent);
  if (findings.length > 0) {
    throw new Error(`The release contains development code:\n${findings.join('\n')}`);
  }
  console.log('The iOS, Android, web and Functions builds contain no development code.');

  const sizeKb = Math.ceil(measureInitialScripts(APP_DIRECTORY));
  const summary = `Initial JavaScript: ${sizeKb} kB gzipped (limit ${MAX_INITIAL_SCRIPT_KB} kB).`;
  if (sizeKb > MAX_INITIAL_SCRIPT_KB) throw new Error(summary);
  console.log(summary);
});
