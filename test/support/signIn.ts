import { expect, type Page } from '@playwright/test';
import { PASSWORD } from '@/dev/demo/logins';

/** Submits the Welcome form in either language and waits until the screen closes. */
export async function signIn(page: Page, { email }: { email: string }): Promise<void> {
  await page.getByTestId('email').fill(email);
  await page.getByTestId('password').fill(PASSWORD);
  await page.getByTestId('password').press('Enter');
  await expect(page.getByTestId('password')).toHaveCount(0, { timeout: 30_000 });
}
