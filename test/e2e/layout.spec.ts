import { expect, test } from '../support/browser';
import { createChatFixture } from '../support/createChatFixture';

const SMALL_PHONE = { width: 320, height: 640 };

test('all five tabs of My listings fit a 390-point screen', async ({ backend, openPage }) => {
  const { seller } = await createChatFixture(backend);
  const page = await openPage(seller, '/my-listings?tab=pending');

  await expect(page.getByRole('tab', { name: 'Active' })).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByRole('tab', { name: 'Rejected' })).toBeInViewport({ ratio: 0.99 });
});

test('the Hebrew results toolbar is one row on a 320-point screen', async ({
  backend,
  openPage,
}) => {
  await backend.createListing(await backend.createUser());
  const page = await openPage(null, '/search?sort=newest', {
    locale: 'he-IL',
    viewport: SMALL_PHONE,
  });

  const saveButtonBox = await page.getByTestId('save-search').boundingBox();
  const sortButtonBox = await page.getByTestId('open-sort').boundingBox();

  expect(sortButtonBox).toMatchObject({ y: saveButtonBox?.y });
});

test('a listing shows a title bar once its gallery is scrolled away', async ({
  backend,
  openPage,
}) => {
  const listing = await backend.createListing(await backend.createUser());
  const page = await openPage(null, `/listing/${listing.id}`, { viewport: SMALL_PHONE });
  await expect(page.getByText(listing.description)).toBeVisible();
  await expect(page.getByTestId('listing-bar-title')).toHaveCount(0);

  await page.getByText(listing.description).scrollIntoViewIfNeeded();

  await expect(page.getByTestId('listing-bar-title')).toHaveText('Rolex Submariner');
});

test('an open sheet keeps its input when the width crosses the breakpoint', async ({
  backend,
  openPage,
}) => {
  const listing = await backend.createListing(await backend.createUser());
  const page = await openPage(await backend.createUser(), `/listing/${listing.id}`);
  await page.getByRole('button', { name: 'Make offer' }).click();
  const amountField = page.getByLabel('Amount');
  await amountField.fill('41,000');

  await page.setViewportSize({ width: 1180, height: 820 });

  await expect.poll(async () => (await amountField.boundingBox()).width).toBeGreaterThan(900);
  await expect(amountField).toHaveValue('41,000');
});
