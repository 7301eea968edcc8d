import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

export const MAX_INITIAL_SCRIPT_KB = 350;

export const parseScriptUrls = (html: string): string[] =>
  [...html.matchAll(/<script src="([^"]+)"/g)].map(([, url = '']) => url);

/** Returns the paths of the scripts that the index.html in `exportDirectory` references. */
export function listEntryScripts(exportDirectory: string): string[] {
  const html = readFileSync(join(exportDirectory, 'index.html'), 'utf8');
  return parseScriptUrls(html).map((url) => join(exportDirectory, url));
}

/** Returns the gzipped size in kB of the scripts that load before Home's first card. */
export function measureInitialScripts(exportDirectory: string): number {
  return listEntryScripts(exportDirectory)
    .map((path) => gzipSync(readFileSync(path)).length / 1000)
    .reduce((total, sizeKb) => total + sizeKb);
}
