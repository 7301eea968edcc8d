import type { Page } from '@playwright/test';
import { PASSWORD } from '@/dev/demo/logins';
import { addBlock } from '@/dev/seed/addBlock';
import { addConversation } from '@/dev/seed/addConversation';
import { addMessage } from '@/dev/seed/addMessage';
import { requestAccountDeletion } from '@/functions/src/privacy/requestAccountDeletion';
import { expect, test } from '../support/browser';
import { getButton } from '../support/getButton';
import {
  decideCase,
  decideReport,
  DECISION_REASON,
  fileReport,
  toListingTarget,
  toUserTarget,
} from '../support/moderation';
import { signIn } from '../support/signIn';

let reporter, seller, moderator, listing;

test.beforeEach(async ({ backend }) => {
  [reporter, seller, moderator] = await Promise.all([
    backend.createUser(),
    backend.createUser(),
    backend.createUser({ role: 'moderator' }),
  ]);
  listing = await backend.createListing(seller);
});

async function submitDecision(page: Page, actionLabel: string) {
  const sheet = page.getByRole('dialog', { name: actionLabel });
  await sheet.getByLabel('Reason').fill(DECISION_REASON);
  await sheet.getByRole('button', { name: actionLabel }).click();
}

test('the report sheet opens after sign-in and shows the error of each field', async ({
  openPage,
}) => {
  const page = await openPage(null, `/listing/${listing.id}`);
  await page.getByRole('button', { name: 'Report' }).click();
  await signIn(page, reporter);
  await page.getByLabel('Details (optional)').fill('a'.repeat(501));
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Choose what is wrong.')).toBeVisible();
  await expect(page.getByText('Use up to 500 characters. This has 501.')).toBeVisible();
});

test('a chat reported after a block appears as evidence', async ({ backend, openPage }) => {
  const conversation = await addConversation(backend.server, listing, reporter.id);
  await addMessage(backend.server, conversation, seller.id, 'Pay now or regret it');
  await addBlock(backend.server, seller.id, reporter.id);

  const page = await openPage(reporter, `/inbox/${conversation.id}`);
  await page.getByRole('button', { name: 'Report or block' }).click();
  await getButton(page, 'Report').click();
  await page.getByRole('radio', { name: 'Abuse' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('We review reports within 24 hours')).toBeVisible();

  const casePage = await openPage(moderator, `/moderation/user_${seller.id}`);
  await expect(casePage.getByTestId('report-card')).toContainText('Pay now or regret it');
});

test('an ordinary user has no access to the queue or a case by URL', async ({ openPage }) => {
  const page = await openPage(seller, '/moderation');
  await expect(page.getByText('Moderators only')).toBeVisible();
  await page.goto(`/moderation/listing_${listing.id}`);
  await expect(page.getByText('Moderators only')).toBeVisible();
});

test('a moderator removes an unreported listing', async ({ backend, openPage }) => {
  const page = await openPage(moderator, `/listing/${listing.id}`);
  await page.getByRole('button', { name: 'Moderate' }).click();
  await page.getByRole('button', { name: 'Remove listing' }).click();
  await submitDecision(page, 'Remove listing');
  await expect(page.getByTestId('log-row')).toContainText(DECISION_REASON);
  expect((await backend.readDocument(`listings/${listing.id}`)).status).toBe('removed');
});

test('a moderator reverses a removal from the log', async ({ backend, openPage }) => {
  await decideCase(backend, moderator, 'removeListing', toListingTarget(listing));
  const page = await openPage(moderator, '/moderation');
  await page.getByRole('tab', { name: 'Log' }).click();
  const sellerRows = page.getByTestId('log-row').filter({ hasText: seller.displayName });
  await sellerRows.getByRole('button', { name: 'Restore listing' }).click();
  await submitDecision(page, 'Restore listing');
  await expect(sellerRows.getByText('Reversed')).toBeVisible();
  expect((await backend.readDocument(`listings/${listing.id}`)).status).toBe('active');
});

test('a moderator is told if another one decided first', async ({ backend, openPage }) => {
  const report = await fileReport(backend, reporter, toListingTarget(listing));
  const page = await openPage(moderator, `/moderation/listing_${listing.id}`);
  await page.getByRole('button', { name: 'Remove listing' }).click();
  await decideReport(backend, await backend.createUser({ role: 'moderator' }), 'dismiss', report);
  await submitDecision(page, 'Remove listing');
  await expect(page.getByText('This has already been decided.')).toBeVisible();
});

test('a suspended user sees the reason and cannot sign in again', async ({ openPage }) => {
  const sellerPage = await openPage(seller, '/account');
  await expect(sellerPage.getByText(seller.email)).toBeVisible();
  const casePage = await openPage(moderator, `/moderation/user_${seller.id}`);
  await casePage.getByRole('button', { name: 'Suspend user' }).click();
  await submitDecision(casePage, 'Suspend user');
  await expect(sellerPage.getByText(DECISION_REASON).first()).toBeVisible();

  await sellerPage.goto('/welcome');
  await sellerPage.getByTestId('email').fill(seller.email);
  await sellerPage.getByTestId('password').fill(PASSWORD);
  await sellerPage.getByTestId('password').press('Enter');
  await expect(sellerPage.getByText(/suspended/)).toBeVisible();
});

test('the inbox lists chats with a suspended and a deleted party', async ({
  backend,
  openPage,
}) => {
  const [suspendedBuyer, deletedBuyer] = await Promise.all([
    backend.createUser(),
    backend.createUser(),
  ]);
  for (const buyer of [suspendedBuyer, deletedBuyer]) {
    const conversation = await addConversation(backend.server, listing, buyer.id);
    await addMessage(backend.server, conversation, buyer.id, 'Is it available?');
  }
  await decideCase(backend, moderator, 'suspendUser', toUserTarget(suspendedBuyer));
  await requestAccountDeletion(backend.server, deletedBuyer.id);

  const page = await openPage(seller, '/inbox');
  await expect(page.getByText('Is it available?')).toHaveCount(2);
  await expect(page.getByText('Deleted user')).toBeVisible();
});
