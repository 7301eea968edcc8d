import type { Page } from '@playwright/test';
import { getButton } from './getButton';

export async function sendText(page: Page, text: string): Promise<void> {
  await page.getByTestId('message-input').fill(text);
  await getButton(page, 'Send').click();
}

/** Fills in and submits the offer sheet, which must be open. */
export async function submitOffer(page: Page, amountText: string, note = ''): Promise<void> {
  await page.getByLabel('Amount').fill(amountText);
  await page.getByLabel('Note (optional)').fill(note);
  await getButton(page, 'Send offer').click();
}

/** Presses the button `name`, then the button `confirmName` of the confirmation dialog. */
export async function pressAndConfirm(page: Page, name: string, confirmName = name): Promise<void> {
  await getButton(page, name).click();
  await getButton(page.getByRole('dialog'), confirmName).click();
}
