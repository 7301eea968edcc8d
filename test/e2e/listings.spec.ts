import { expect, generateReference, test } from '../support/browser';
import { getButton } from '../support/getButton';
import { SellerDriver } from '../support/SellerDriver';

const getTab = (page, name) => page.getByRole('tab', { name });

test('a paused listing moves to the Paused tab, and back on resume', async ({
  backend,
  openPage,
}) => {
  const seller = await backend.createUser();
  await backend.createListing(seller);
  const page = await openPage(seller, '/my-listings');

  await getButton(page, 'Pause').click();
  await getTab(page, 'Paused 1').click();
  await getButton(page, 'Resume').click();

  await expect(getTab(page, 'Active 1')).toBeVisible();
});

test('the Pending tab shows that a new listing passed its check', async ({ backend, openPage }) => {
  const seller = new SellerDriver(backend, await backend.createUser());
  const page = await openPage(seller.account, '/my-listings?tab=pending');
  await expect(page.getByText('Nothing is waiting')).toBeVisible();

  await seller.submitListing();

  await expect(page.getByTestId('my-listing-row')).toContainText('Passed the safety check');
});

test('a rejected edit is undone with Restore', async ({ backend, openPage }) => {
  const seller = new SellerDriver(backend, await backend.createUser());
  const { id } = await backend.createListing(seller.account, { status: 'paused' });
  await seller.editListing(id, { description: 'Call 054-765-4321' });
  const page = await openPage(seller.account, '/my-listings?tab=rejected');
  await expect(page.getByTestId('my-listing-row')).toContainText(/phone number.*054-765-4321/);

  await getButton(page, 'Restore').click();

  await expect(getTab(page, 'Paused 1')).toBeVisible();
});

test('the owner deletes a listing from its detail screen', async ({ backend, openPage }) => {
  const seller = await backend.createUser();
  await backend.createListing(seller);
  const page = await openPage(seller, '/my-listings');

  await page.getByTestId('my-listing-row').getByRole('link').click();
  await getButton(page.getByTestId('listing-detail'), 'More actions').click();
  await getButton(page, 'Delete listing').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Nothing on sale right now')).toBeVisible();
});

test('the detail screen tells the owner why a listing was removed', async ({
  backend,
  openPage,
}) => {
  const seller = await backend.createUser();
  const { id } = await backend.createListing(seller, { status: 'removed' });

  const page = await openPage(seller, `/listing/${id}`);

  await expect(page.getByRole('alert')).toContainText(/Removed by a moderator.*is a replica/);
});

test('a listing marked sold from its row moves to the Sold tab', async ({ backend, openPage }) => {
  const seller = await backend.createUser();
  await backend.createListing(seller, { brand: 'Atelier', model: generateReference() });
  const page = await openPage(seller, '/my-listings');

  await getButton(page, 'Mark sold').click();
  await getButton(page, 'Mark as sold').click();

  await expect(getTab(page, 'Sold 1')).toBeVisible();
});
