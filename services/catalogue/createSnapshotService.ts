import type { Catalogue } from '@/domain/catalogue/catalogue';
import { decodeSnapshot } from '@/domain/catalogue/decodeSnapshot';
import { AppError } from '@/domain/errors/AppError';
import { largeCache } from '../device/largeCache';
import type { AppConfig } from '../types';

const CACHE_NAME = 'catalogue.json';

/** Uses plain HTTP, so Home does not depend on the Firebase SDK. */
export function createSnapshotService({ functionsUrl }: AppConfig) {
  async function downloadSnapshot(query: string) {
    if (!functionsUrl) throw new AppError('common.errors.notConfigured');
    const text = await fetch(`${functionsUrl}/page-catalogue${query}`)
      .then((response) => response.text())
      .catch(() => '');
    const catalogue = decodeSnapshot(text);
    if (!catalogue) throw new AppError('common.errors.unreachable');
    return { catalogue, text };
  }

  return {
    downloadFirstPage: async () => (await downloadSnapshot('')).catalogue,

    async downloadFullSnapshot(firstPage: Catalogue) {
      const { catalogue, text } = await downloadSnapshot(`?asOf=${firstPage.asOf.getTime()}`);
      // If caching fails, the next start downloads the snapshot again.
      largeCache.write(CACHE_NAME, text).catch(() => undefined);
      return catalogue;
    },

    readCached: async () =>
      decodeSnapshot((await largeCache.read(CACHE_NAME).catch(() => '')) ?? ''),
  };
}
