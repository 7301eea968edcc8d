import { addSavedWatch } from '@/dev/seed/addSaved';
import { expect, test } from '../support/browser';
import { getButton } from '../support/getButton';
import { SellerDriver } from '../support/SellerDriver';

async function openBulkAction(page, name) {
  await getButton(page, 'Select').click();
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await getButton(page, name).click();
}

test('a dealer finds a listing by stock number, with its saves', async ({ backend, openPage }) => {
  const dealer = new SellerDriver(backend, await backend.createUser());
  await backend.createListing(dealer.account);
  const listing = await backend.createListing(dealer.account, { model: 'Datejust' });
  await dealer.editListing(listing.id, {}, 'A-17');
  await addSavedWatch(backend.server, (await backend.createUser()).id, listing);
  const page = await openPage(dealer.account, '/my-listings');

  await page.getByLabel('Search my listings').fill('a17');

  await expect(page.getByTestId('my-listing-row')).toHaveText([/Datejust.*A-17.*1 save/]);
});

test('a dealer reprices by percentage and sees a result for each row', async ({
  backend,
  openPage,
}) => {
  const dealer = await backend.createUser();
  await backend.createListing(dealer, { priceIls: 1_000 });
  await backend.createListing(dealer, { priceIls: 40_000 });
  const page = await openPage(dealer, '/my-listings');

  await openBulkAction(page, 'Reprice');
  await page.getByRole('textbox', { name: 'Percentage' }).fill('10');
  await page.getByRole('button', { name: 'Reprice 1 listing' }).click();

  await expect(page.getByTestId('bulk-update-row')).toHaveText([
    /40,000 → 36,000.*Repriced/,
    /1,000 → 900.*has to be from ₪1,000/,
  ]);
});

test('a dealer pauses many listings, retrying after a lost request', async ({
  backend,
  openPage,
}) => {
  const dealer = await backend.createUser();
  await Promise.all([1, 2, 3].map(() => backend.createListing(dealer)));
  const page = await openPage(dealer, '/my-listings');
  await page.route('**/call-updateStock', (route) => route.abort(), { times: 1 });

  await openBulkAction(page, 'Pause');
  await page.getByRole('button', { name: 'Pause 3 listings' }).click();
  await expect(page.getByText("Mahog can't be reached")).toBeVisible();
  await page.getByRole('button', { name: 'Pause 3 listings' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('tab', { name: 'Paused 3' })).toBeVisible();
});

test('a dealer starts a listing from a copy', async ({ backend, openPage }) => {
  const dealer = await backend.createUser();
  const { id } = await backend.createListing(dealer);
  const page = await openPage(dealer, '/my-listings');

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Start from a copy' }).click();

  await expect(page).toHaveURL(`/sell?copyOf=${id}`);
});
