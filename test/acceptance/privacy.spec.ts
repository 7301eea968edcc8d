import { addConversation } from '@/dev/seed/addConversation';
import { addMessage } from '@/dev/seed/addMessage';
import { expect, generateReference, test } from '../support/browser';
import { confirmDeletion, submitPassword } from '../support/deletionPage';
import { getButton } from '../support/getButton';

test('check 12: a deleted user\'s messages show "Deleted user" and their listings are gone', async ({
  backend,
  openPage,
}) => {
  const [buyer, seller] = await Promise.all([backend.createUser(), backend.createUser()]);
  const listing = await backend.createListing(seller, { reference: generateReference() });
  const conversation = await addConversation(backend.server, listing, buyer.id);
  await addMessage(backend.server, conversation, seller.id, 'It was serviced in May.');
  const buyerPage = await openPage(buyer, `/search?q=${listing.reference}`);
  await expect(buyerPage.getByTestId('listing-card').filter({ visible: true })).toHaveCount(1);

  const sellerPage = await openPage(seller, '/settings');
  await getButton(sellerPage, 'Delete account').click();
  await getButton(sellerPage, 'Continue').click();
  await submitPassword(sellerPage);
  await confirmDeletion(sellerPage);

  await expect(buyerPage.getByText('No watches match').first()).toBeVisible();
  await buyerPage.goto(`/listing/${listing.id}`);
  await expect(buyerPage.getByRole('heading', { name: 'No longer available' })).toBeVisible();
  await buyerPage.goto(`/inbox/${conversation.id}`);
  await expect(
    buyerPage.getByTestId('message-bubble').filter({ hasText: 'It was serviced in May.' }),
  ).toContainText('Deleted user');
  await expect(buyerPage.getByText(seller.displayName)).toHaveCount(0);
});
