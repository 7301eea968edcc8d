import { addConversation } from '@/dev/seed/addConversation';
import { addMessage } from '@/dev/seed/addMessage';
import { expect, test } from '../support/browser';
import { pressAndConfirm, submitOffer } from '../support/chatPage';
import { createChatFixture } from '../support/createChatFixture';
import { getButton } from '../support/getButton';

test('check 7: an offer of 50,000 on a 45,000 listing is blocked with an over-price error', async ({
  backend,
  openPage,
}) => {
  const { buyer, listing, conversation } = await createChatFixture(backend);
  const page = await openPage(buyer, `/listing/${listing.id}`);

  await getButton(page, 'Make offer').click();
  await submitOffer(page, '50,000');

  await expect(page.getByRole('alert')).toContainText(/above the asking price of .₪45,000/);
  await expect(page.getByLabel('Amount')).toHaveValue('50,000');
  expect(await backend.readDocument(`offers/${conversation.id}_1`)).toBeNull();
});

test('check 8: accepting one of two pending offers shows the other as Declined', async ({
  backend,
  openPage,
}) => {
  const { buyer, seller, listing } = await createChatFixture(backend);
  async function openPageAndOffer(user, amountText) {
    const page = await openPage(user, `/listing/${listing.id}`);
    await getButton(page, 'Make offer').click();
    await submitOffer(page, amountText);
    await expect(page.getByTestId('offer-card')).toContainText('Pending');
    return page;
  }
  const winnerPage = await openPageAndOffer(buyer, '43,000');
  const loserPage = await openPageAndOffer(await backend.createUser(), '41k');

  const sellerPage = await openPage(seller, '/inbox');
  await expect(sellerPage.getByText('Awaiting your answer')).toHaveCount(2);
  await sellerPage.getByTestId('inbox-row').filter({ hasText: '₪43,000' }).click();
  await pressAndConfirm(sellerPage, 'Accept');

  await expect(winnerPage.getByTestId('offer-card')).toContainText('Deal agreed');
  await expect(loserPage.getByTestId('offer-card')).toContainText('Declined');
});

test('check 9: after A blocks B, the send box of B is disabled', async ({ backend, openPage }) => {
  const { buyer, seller, listing, path } = await createChatFixture(backend);
  const conversation = await addConversation(backend.server, listing, buyer.id);
  await addMessage(backend.server, conversation, buyer.id, 'Hello');

  const blockerPage = await openPage(seller, path);
  await getButton(blockerPage, 'Report or block').click();
  await pressAndConfirm(blockerPage, 'Block user', 'Block');
  await expect(blockerPage.getByTestId('message-input')).toBeDisabled();

  const blockedPage = await openPage(buyer, '/inbox');
  await blockedPage.getByTestId('inbox-row').click();
  await expect(blockedPage.getByTestId('message-bubble')).toContainText('Hello');
  await expect(blockedPage.getByTestId('message-input')).toBeDisabled();
});
