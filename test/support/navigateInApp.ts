import type { Page } from '@playwright/test';

/** Opens `path` through the History API, which is much faster than reloading the app. */
export const navigateInApp = (page: Page, path: string): Promise<void> =>
  page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
