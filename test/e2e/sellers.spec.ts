import { expect, test } from '../support/browser';

test('a seller page counts only public listings', async ({ backend, openPage }) => {
  const seller = await backend.createUser();
  for (const status of ['active', 'active', 'paused', 'sold']) {
    await backend.createListing(seller, { status });
  }
  const page = await openPage(null, `/seller/${seller.id}`);
  await expect(page.getByTestId('sale-count')).toHaveText('1');
  await expect(page.getByTestId('active-count')).toHaveText('2');
  await expect(page.getByTestId('seller-listings').getByTestId('listing-card')).toHaveCount(2);
});

test("a suspended seller's page is unavailable", async ({ backend, openPage }) => {
  const seller = await backend.createUser({ suspended: true });
  const page = await openPage(null, `/seller/${seller.id}`);
  await expect(page.getByText('This seller is unavailable')).toBeVisible();
});
