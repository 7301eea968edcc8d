import { expect, type Page } from '@playwright/test';
import { PASSWORD } from '@/dev/demo/logins';
import { pressAndConfirm } from './chatPage';
import { getButton } from './getButton';

export async function submitPassword(page: Page, password = PASSWORD): Promise<void> {
  await page.getByTestId('password').fill(password);
  await getButton(page, 'Continue').click();
}

/** Gives both confirmations and waits for the final state. */
export async function confirmDeletion(page: Page): Promise<void> {
  await page.getByRole('checkbox').click();
  await pressAndConfirm(page, 'Delete my account', 'Delete for good');
  await expect(page.getByRole('heading', { name: 'Your account has been deleted' })).toBeVisible();
}
