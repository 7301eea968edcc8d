import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

export const MAX_INITIAL_SCRIPT_KB = 350;

/**
 * Returns the gzipped size in kB of the web scripts that load before Home's first card: those that
 * index.html references.
 */
export function measureInitialScripts(exportDirectory: string): number {
  const html = readFileSync(join(exportDirectory, 'index.html'), 'utf8');
  const scriptDirectory = join(exportDirectory, '_expo/static/js/web');
  const getSizeKb = (name: string) =>
    gzipSync(readFileSync(join(scriptDirectory, name))).length / 1000;

  const scripts = readdirSync(scriptDirectory).filter((name) => name.endsWith('.js'));
  const entryScripts = scripts.filter((name) => html.includes(name));
  return entryScripts.reduce((total, name) => total + getSizeKb(name), 0);
}
