import type { BrowserContext } from '@playwright/test';

/**
 * Terminates the Firestore WebChannel sessions that the page in `context` abandons by reloading, and
 * returns a function that terminates the rest. Otherwise the emulator keeps buffering messages for
 * them and eventually stalls.
 */
export function trackFirestoreChannels(context: BrowserContext): () => Promise<void> {
  const terminateUrls = new Set<string>();

  async function terminateChannels() {
    const urls = [...terminateUrls];
    terminateUrls.clear();
    await Promise.allSettled(urls.map((url) => fetch(url)));
  }

  context.on('request', (request) => {
    const { origin, pathname, searchParams } = new URL(request.url());
    const sessionId = searchParams.get('SID');
    if (!pathname.endsWith('/channel') || !sessionId) return;
    const query = new URLSearchParams({ VER: '8', SID: sessionId, RID: '0', TYPE: 'terminate' });
    terminateUrls.add(`${origin}${pathname}?${query}`);
  });
  context.on('response', (response) => {
    if (response.request().isNavigationRequest()) void terminateChannels();
  });
  return terminateChannels;
}
