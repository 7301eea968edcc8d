import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FlattenMap } from '@jridgewell/trace-mapping';
import { PROJECT_ID } from '@/dev/stack/ports';

const DEV_SOURCE_PATH = /^[./]*(dev|test|bench|scripts)\//;
const DEV_STRINGS = ['@mahog.test', PROJECT_ID];

function findInBundle(bundlePath: string): string[] {
  const code = readFileSync(bundlePath, 'utf8');
  const { sources } = new FlattenMap(readFileSync(`${bundlePath}.map`, 'utf8'));
  return [
    ...sources.filter((source) => DEV_SOURCE_PATH.test(source ?? '')),
    ...DEV_STRINGS.filter((text) => code.includes(text)),
  ].map((finding) => `${bundlePath}: ${finding}`);
}

/** Lists the development modules and strings in the source-mapped bundles under `directory`. */
export function findDevContent(directory: string): string[] {
  const bundlePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.js'))
    .map((path) => join(directory, path));
  if (bundlePaths.length === 0) throw new Error(`No bundle found in ${directory}.`);
  return bundlePaths.flatMap(findInBundle);
}
