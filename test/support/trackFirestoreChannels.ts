import type { BrowserContext } from '@playwright/test';

/**
 * Records the Firestore WebChannel sessions of `context` and returns a function that terminates
 * them. The emulator keeps buffering for a closed browser's sessions and eventually stalls.
 */
export function trackFirestoreChannels(context: BrowserContext): () => Promise<void> {
  const terminateUrls = new Set<string>();
  context.on('request', (request) => {
    const { origin, pathname, searchParams } = new URL(request.url());
    const sessionId = searchParams.get('SID');
    if (!pathname.endsWith('/channel') || !sessionId) return;
    const query = new URLSearchParams({ VER: '8', SID: sessionId, RID: '0', TYPE: 'terminate' });
    terminateUrls.add(`${origin}${pathname}?${query}`);
  });
  return async () => {
    await Promise.all([...terminateUrls].map((url) => fetch(url)));
  };
}
