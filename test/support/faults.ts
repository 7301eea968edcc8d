import type { Page } from '@playwright/test';
import type { Ports } from '@/dev/stack/ports';
import { getServiceUrl } from '@/dev/stack/stackConfig';
import { getButton } from './getButton';
import { TEST_STACK_CONFIG } from './testStackConfig';

export const UNREACHABLE_MESSAGE = "Mahog can't be reached right now";

/** Fails every request to `service` while the device stays online. Returns the undo function. */
export async function blockService(page: Page, service: keyof Ports) {
  const pattern = `${getServiceUrl(TEST_STACK_CONFIG, service)}/**`;
  await page.route(pattern, (route) => route.abort());
  return () => page.unroute(pattern);
}

/** Navigates through the dock, without a reload. */
export const openTab = (page: Page, name: 'Home' | 'Search' | 'Sell' | 'Inbox' | 'Account') =>
  page.getByRole('navigation', { name: 'Main' }).getByRole('button', { name }).click();

/** Opens the screen that the row `name` of the Account tab leads to, without a reload. */
export async function openFromAccount(page: Page, name: string): Promise<void> {
  await openTab(page, 'Account');
  await getButton(page, name).click();
}

/** Screens that are covered by another one stay in the DOM. */
export const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });
