import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getServiceUrl } from './dev/stack/stackConfig';
import { getChromiumOptions } from './test/support/chromium';
import { TEST_STACK_CONFIG } from './test/support/testStackConfig';

const ON_EMPTY_DATABASE = '**/*.empty.spec.ts';

export default defineConfig({
  testDir: 'test',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: availableParallelism() > 2 ? 3 : 2,
  retries: process.env.CI ? 2 : 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: getServiceUrl(TEST_STACK_CONFIG, 'web'),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'empty', testMatch: ON_EMPTY_DATABASE },
    {
      name: 'shared',
      testMatch: '**/*.spec.ts',
      testIgnore: ON_EMPTY_DATABASE,
      dependencies: ['empty'],
    },
  ],
});
