import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';
import { randomInt } from 'node:crypto';
import { PROJECT_ID } from '@/dev/stack/ports';
import { TestBackend } from './TestBackend';
import { releaseListeners } from './releaseListeners';
import { signIn } from './signIn';
import { TEST_STACK_CONFIG } from './testStackConfig';

export { expect };

/** Opens `path` in a new browser context, signed in as `user` unless it is null. */
type OpenPage = (
  user: { email: string } | null,
  path?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

async function closeContext(context: BrowserContext) {
  // A page that is still navigating rejects the evaluation, and has no listeners to release.
  await Promise.allSettled(context.pages().map(releaseListeners));
  await context.close();
}

export const test = base.extend<{ openPage: OpenPage }, { backend: TestBackend }>({
  backend: [({}, use) => use(new TestBackend(TEST_STACK_CONFIG, PROJECT_ID)), { scope: 'worker' }],

  async openPage({ backend, browser }, use) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await use(async (user, path = '/', options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      if (user) {
        await page.goto('/welcome');
        await signIn(page, user);
        if (path === '/') return page;
        await releaseListeners(page);
      }
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map(closeContext));
    // The emulators run no schedules, and unfolded rows would slow down every later test.
    await backend.runJobs('foldCatalogue');
    expect(pageErrors).toEqual([]);
  },
});

/** Browser tests share one database, so each identifies its listings by a unique reference. */
export const generateReference = (): string => `${randomInt(100_000, 999_999)}QT`;
