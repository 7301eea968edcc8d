import { expect, test } from '../support/browser';

const WITH_CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

/** Shares from `path` in a browser without a share sheet, and returns the copied message. */
async function copySharedMessage(openPage, path) {
  const page = await openPage(null, path, WITH_CLIPBOARD);
  await page.evaluate(() => Object.assign(navigator, { share: undefined }));
  await page.getByRole('button', { name: 'Share' }).click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const [headline, url] = (await page.evaluate(() => navigator.clipboard.readText())).split('\n');
  return { headline, url };
}

test('sharing: one tap sends the title, price and link to the share sheet', async ({
  backend,
  openPage,
}) => {
  const { id } = await backend.createListing(await backend.createUser());
  const page = await openPage(null, `/listing/${id}`);
  await page.evaluate(() => {
    navigator.share = async ({ text }) => void (window.sharedText = text);
  });
  await page.getByRole('button', { name: 'Share' }).click();
  await expect
    .poll(() => page.evaluate(() => window.sharedText?.split('\n')))
    .toEqual([
      'Rolex Submariner · ₪45,000',
      expect.stringContaining(`/page-share?listing=${id}&lang=en`),
    ]);
});

test('sharing: a copied link opens the listing for a signed-out recipient', async ({
  backend,
  openPage,
}) => {
  const { id } = await backend.createListing(await backend.createUser());
  const { headline, url } = await copySharedMessage(openPage, `/listing/${id}`);

  const recipientPage = await openPage(null, url);
  await expect(recipientPage).toHaveTitle(headline);
  await recipientPage.getByRole('link', { name: 'Continue in the browser' }).click();
  await expect(recipientPage.getByTestId('listing-detail')).toContainText('₪45,000');
});

test("sharing: without the app, a seller's link falls back to their web page", async ({
  backend,
  openPage,
}) => {
  const seller = await backend.createUser();
  const { url } = await copySharedMessage(openPage, `/seller/${seller.id}`);

  const recipientPage = await openPage(null, url);
  await recipientPage.getByRole('link', { name: 'Open in the Mahog app' }).click();
  await expect(recipientPage.getByTestId('seller-profile')).toContainText(seller.displayName);
});
