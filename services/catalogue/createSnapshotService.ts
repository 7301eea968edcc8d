import type { Catalogue } from '@/domain/catalogue/catalogue';
import { decodeSnapshot } from '@/domain/catalogue/decodeSnapshot';
import { AppError } from '@/domain/errors/AppError';
import { MINUTE, SECOND } from '@/domain/time/durations';
import { largeCache } from '../device/largeCache';
import type { AppConfig } from '../types';

const CACHE_NAME = 'catalogue.json';
const FIRST_PAGE_TIMEOUT_MS = 20 * SECOND;
const FULL_SNAPSHOT_TIMEOUT_MS = 2 * MINUTE;

/** Aborts after `timeoutMs`, because `fetch` has no timeout on Android. */
async function fetchText(url: string, timeoutMs: number): Promise<string> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await (await fetch(url, { signal: controller.signal })).text();
  } finally {
    clearTimeout(timer);
  }
}

/** Uses plain HTTP, so Home does not depend on the Firebase SDK. */
export function createSnapshotService({ functionsUrl }: AppConfig) {
  async function downloadSnapshot(query: string, timeoutMs: number) {
    if (!functionsUrl) throw new AppError('common.errors.notConfigured');
    const text = await fetchText(`${functionsUrl}/page-catalogue${query}`, timeoutMs).catch(
      () => '',
    );
    const catalogue = decodeSnapshot(text);
    if (!catalogue) throw new AppError('common.errors.unreachable');
    return { catalogue, text };
  }

  return {
    downloadFirstPage: async () => (await downloadSnapshot('', FIRST_PAGE_TIMEOUT_MS)).catalogue,

    async downloadFullSnapshot(firstPage: Catalogue) {
      const query = `?asOf=${firstPage.asOf.getTime()}`;
      const { catalogue, text } = await downloadSnapshot(query, FULL_SNAPSHOT_TIMEOUT_MS);
      // If caching fails, the next start downloads the snapshot again.
      largeCache.write(CACHE_NAME, text).catch(() => undefined);
      return catalogue;
    },

    readCached: async () =>
      decodeSnapshot((await largeCache.read(CACHE_NAME).catch(() => '')) ?? ''),
  };
}
