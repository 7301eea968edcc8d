import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { LOGINS } from '@/dev/demo/logins';
import { getServiceUrl } from '@/dev/stack/stackConfig';
import { signIn } from '@/test/support/signIn';
import { TEST_STACK_CONFIG } from '@/test/support/testStackConfig';

const VIEWPORT = { width: 390, height: 844 };
const SCALE = 2;
const RENDER_DELAY_MS = 3_000;

export const SCREENSHOT_SIZE = { width: VIEWPORT.width * SCALE, height: VIEWPORT.height * SCALE };

interface Scene {
  path: string;
  options?: BrowserContextOptions;
  prepareScreen?(page: Page): Promise<void>;
}

const SCENES: Scene[] = [
  { path: '/' },
  { path: '/search?q=רולקס', options: { locale: 'he-IL' } },
  {
    path: '/search?q=pepsi',
    prepareScreen: (page) => page.getByTestId('listing-card').first().click(),
  },
  {
    path: '/prices',
    options: { colorScheme: 'dark' },
    prepareScreen: (page) => page.getByTestId('index-row').first().click(),
  },
  {
    path: '/welcome',
    options: { locale: 'he-IL' },
    async prepareScreen(page) {
      await signIn(page, LOGINS.seller);
      await page.goto('/inbox');
      await page.getByTestId('inbox-row').filter({ hasText: '₪' }).first().click();
    },
  },
];

/** Returns a PNG of each scene. The demo data must be seeded. */
export async function captureScreens(browser: Browser): Promise<Buffer[]> {
  const screenshots: Buffer[] = [];
  for (const { path, options, prepareScreen } of SCENES) {
    const page = await browser.newPage({
      baseURL: getServiceUrl(TEST_STACK_CONFIG, 'web'),
      viewport: VIEWPORT,
      deviceScaleFactor: SCALE,
      locale: 'en-US',
      ...options,
    });
    await page.goto(path);
    await prepareScreen?.(page);
    await page.waitForTimeout(RENDER_DELAY_MS);
    screenshots.push(await page.screenshot());
    await page.close();
  }
  return screenshots;
}
