import { addConversation } from '@/dev/seed/addConversation';
import { addMessage } from '@/dev/seed/addMessage';
import { addOffer } from '@/dev/seed/addOffer';
import { CHAT_LIMITS, MESSAGE_RATE_LIMIT } from '@/domain/chat/limits';
import { after, HOUR, MINUTE } from '@/domain/time/durations';
import { expect, test } from '../support/browser';
import { pressAndConfirm, sendText, submitOffer } from '../support/chatPage';
import { createChatFixture } from '../support/createChatFixture';
import { getButton } from '../support/getButton';

let buyer, seller, listing, conversation, path;

test.beforeEach(async ({ backend }) => {
  ({ buyer, seller, listing, conversation, path } = await createChatFixture(backend));
});

const getSentIcons = (page) => page.getByRole('img', { name: 'Sent', exact: true });

async function seedBuyerMessage({ server }, text) {
  await addConversation(server, listing, buyer.id, { unreadFor: [seller.id] });
  await addMessage(server, conversation, buyer.id, text);
}

test('a suggested question is unread for the seller until they open it', async ({ openPage }) => {
  const sellerPage = await openPage(seller);
  const buyerPage = await openPage(buyer, `/listing/${listing.id}`);
  await getButton(buyerPage, 'Chat').click();
  await getButton(buyerPage, 'Is it still available?').click();
  await getButton(buyerPage, 'Send').click();

  await getButton(sellerPage, 'Inbox, 1 unread').click();
  await sellerPage.getByTestId('inbox-row').click();
  await expect(sellerPage.getByTestId('message-bubble')).toContainText('Is it still available?');
  await sellerPage.goBack();
  await expect(getButton(sellerPage, 'Inbox')).toBeVisible();
});

test('a triple tap on "a" and at once "b" sends each once, in order', async ({ openPage }) => {
  const page = await openPage(buyer, path);
  await page.getByTestId('message-input').fill('a');
  await getButton(page, 'Send').click({ clickCount: 3 });
  await page.getByTestId('message-input').pressSequentially('b\n');

  await expect(getSentIcons(page)).toHaveCount(2);
  // The list is inverted, so the newest message is first in the DOM.
  await expect(page.getByTestId('message-bubble')).toHaveText([/^b/, /^a/]);
});

test('a failed message and a draft survive a restart, and Retry sends the message', async ({
  backend,
  openPage,
}) => {
  const quotaRef = backend.db.doc(`users/${buyer.id}/quotas/messages`);
  await quotaRef.set({ count: MESSAGE_RATE_LIMIT.max, windowStart: after(new Date(), HOUR) });
  const page = await openPage(buyer, path);
  await sendText(page, 'שלום, is it a full set?');
  await expect(page.getByRole('alert')).toContainText('Not sent. You can send up to 60 messages');
  await page.getByTestId('message-input').fill('Unfinished');

  await quotaRef.delete();
  await page.reload();
  await getButton(page, 'Retry').click();

  await expect(getSentIcons(page)).toHaveCount(1);
  await expect(page.getByTestId('message-bubble')).toContainText('שלום, is it a full set?');
  await expect(page.getByTestId('message-input')).toHaveValue('Unfinished');
});

test('offline, an opened conversation stays readable but cannot send or offer', async ({
  backend,
  openPage,
}) => {
  await seedBuyerMessage(backend, 'See you at five');
  const page = await openPage(buyer, '/inbox');
  await page.getByTestId('inbox-row').click();
  await expect(page.getByTestId('message-bubble')).toBeVisible();
  await expect(getButton(page, 'Make offer')).toBeEnabled();
  await getButton(page, 'Back').click();

  await page.context().setOffline(true);
  await page.getByTestId('inbox-row').click();
  await page.getByTestId('message-input').fill('On my way');

  await expect(page.getByTestId('message-bubble')).toContainText('See you at five');
  await expect(page.getByText("You're offline", { exact: true })).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
  await expect(getButton(page, 'Make offer')).toBeDisabled();
});

test('scrolling up loads messages beyond the first page', async ({ backend, openPage }) => {
  await addConversation(backend.server, listing, buyer.id);
  for (let index = 0; index < CHAT_LIMITS.messagePageSize + 5; index++) {
    const sentAt = after(new Date(), index * MINUTE - HOUR);
    await addMessage(backend.server, conversation, seller.id, `Message ${index}`, { sentAt });
  }
  const page = await openPage(buyer, path);
  await page.getByTestId('message-list').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(page.getByText('Message 0', { exact: true })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('only the recipient of a scam-like message sees a warning', async ({ backend, openPage }) => {
  await seedBuyerMessage(backend, 'My courier will collect it today');
  await addMessage(backend.server, conversation, seller.id, 'Send a deposit first');
  const page = await openPage(seller, path);

  await expect(page.getByTestId('scam-warning')).toHaveText([/courier pickup is a common scam/]);
});

test('an accepted counteroffer fills in the amount of Mark sold', async ({ backend, openPage }) => {
  await addConversation(backend.server, listing, buyer.id);
  await addOffer(backend.server, conversation, 40_000);
  const sellerPage = await openPage(seller, '/inbox', { viewport: { width: 1280, height: 844 } });
  const buyerPage = await openPage(buyer, path);

  await sellerPage.getByRole('tab', { name: 'Open offers' }).click();
  await sellerPage.getByTestId('inbox-row').click();
  await getButton(sellerPage, 'Counter').click();
  await submitOffer(sellerPage, '43,500');
  await pressAndConfirm(buyerPage, 'Accept');
  await expect(buyerPage.getByText('Before the handover')).toBeVisible();

  await getButton(sellerPage, 'Mark sold').click();
  await expect(sellerPage.getByRole('dialog').getByRole('textbox')).toHaveValue('43,500');
});

test('a conversation with a deleted user and listing stays readable', async ({
  backend,
  openPage,
}) => {
  await seedBuyerMessage(backend, 'Hello');
  await backend.db.doc(`users/${buyer.id}`).delete();
  await backend.callFunction(seller, 'runListingCommand', { id: listing.id, command: 'delete' });
  const page = await openPage(seller, '/inbox');

  await page.getByTestId('inbox-row').filter({ hasText: 'Deleted user' }).click();

  await expect(page.getByTestId('message-bubble')).toContainText('Deleted userHello');
  await expect(page.getByTestId('pinned-listing')).toContainText('No longer available');
  await expect(page.getByTestId('message-input')).toBeDisabled();
});

test('blocking a seller hides their listing until they are unblocked', async ({ openPage }) => {
  const page = await openPage(buyer, `/listing/${listing.id}`);
  await pressAndConfirm(page, 'Block seller', 'Block');
  await expect(page.getByTestId('listing-detail')).toHaveCount(0);

  await getButton(page, 'Blocked users').click();
  await page
    .getByTestId('blocked-user')
    .filter({ hasText: seller.displayName })
    .getByRole('button')
    .click();
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  await page.goBack();

  await expect(page.getByTestId('listing-detail')).toBeVisible();
});
