import type { Page } from '@playwright/test';

const FLUSH_DELAY_MS = 200;

/**
 * Sends the app to the background, where it removes its Firestore listeners. Call it before leaving
 * `page`: the emulator reruns the queries of abandoned listeners on every write, indefinitely.
 */
export async function releaseListeners(page: Page): Promise<void> {
  await page.evaluate((delayMs) => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
    return new Promise((resolve) => setTimeout(resolve, delayMs));
  }, FLUSH_DELAY_MS);
}
