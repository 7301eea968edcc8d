import { pickContent } from '@/domain/listings/pickContent';
import { expect, test } from '../support/browser';
import { getButton } from '../support/getButton';
import type { TestBackend } from '../support/TestBackend';
import {
  chooseFiles,
  choosePhotosByWidth,
  fillDetails,
  generatePhotoFiles,
  getField,
  publishListing,
  readTileWidths,
  UPLOAD_URL_PATTERN,
} from '../support/wizard';

async function readListings(backend: TestBackend, seller: { id: string }) {
  const { docs } = await backend.db.collection('listings').where('sellerId', '==', seller.id).get();
  return docs.map((snapshot) => snapshot.data());
}

test('a listing prepared offline can be published only after reconnecting', async ({
  backend,
  openPage,
}) => {
  const seller = await backend.createUser();
  const page = await openPage(seller, '/sell');
  await expect(getButton(page, 'Add photos')).toBeVisible();
  await page.context().setOffline(true);
  await chooseFiles(page, await generatePhotoFiles(1));
  await fillDetails(page);
  await expect(getButton(page, 'Publish')).toBeDisabled();
  await expect(
    page.getByText("You're offline", { exact: true }).filter({ visible: true }),
  ).toBeVisible();

  await page.context().setOffline(false);
  await publishListing(page);

  expect(await readListings(backend, seller)).toHaveLength(1);
});

test('a triple tap on Publish creates one listing', async ({ backend, openPage }) => {
  const seller = await backend.createUser();
  const page = await openPage(seller, '/sell');
  await chooseFiles(page, await generatePhotoFiles(1));
  await fillDetails(page);

  await getButton(page, 'Publish').click({ clickCount: 3 });

  await expect(page).toHaveURL(/my-listings/);
  expect(await readListings(backend, seller)).toHaveLength(1);
});

test('publishing again after a lost response creates one listing', async ({
  backend,
  openPage,
}) => {
  const seller = await backend.createUser();
  const page = await openPage(seller, '/sell');
  await chooseFiles(page, await generatePhotoFiles(1));
  await fillDetails(page);
  await page.route('**/call-submitListing', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await getButton(page, 'Publish').click();
  await expect(page.getByRole('alert')).toContainText("Mahog can't be reached");

  await publishListing(page);

  expect(await readListings(backend, seller)).toHaveLength(1);
});

test('a reload restores the step, the text and the photos', async ({ backend, openPage }) => {
  const page = await openPage(await backend.createUser(), '/sell');
  await page.route(UPLOAD_URL_PATTERN, (route) => route.abort());
  await choosePhotosByWidth(page, [301, 302]);
  await getButton(page, 'Continue').click();
  await getField(page, 'Model').fill('Black Bay 58');

  await page.reload();

  await expect(getField(page, 'Model')).toHaveValue('Black Bay 58');
  await getButton(page, 'Back').click();
  await expect.poll(() => readTileWidths(page)).toEqual([301, 302]);
});

test('saving an edit keeps a price that was changed elsewhere', async ({ backend, openPage }) => {
  const seller = await backend.createUser();
  const listing = await backend.createListing(seller);
  const page = await openPage(seller, `/listing/${listing.id}/edit`);
  await page.getByRole('tab', { name: 'Price' }).click();
  await getField(page, 'Description').fill('Serviced last month.');
  const content = { ...pickContent(listing), priceIls: 41_000 };
  await backend.callFunction(seller, 'submitListing', {
    id: listing.id,
    content,
    stockNumber: null,
  });

  await getButton(page, 'Save changes').click();

  await expect
    .poll(() => backend.readDocument(`listings/${listing.id}`), { timeout: 60_000 })
    .toMatchObject({ description: 'Serviced last month.', priceIls: 41_000 });
});

test('a copy replaces an existing draft after confirmation', async ({ backend, openPage }) => {
  const seller = await backend.createUser();
  const listing = await backend.createListing(seller);
  const page = await openPage(seller, '/sell');
  await choosePhotosByWidth(page, [301]);

  await page.goto(`/sell?copyOf=${listing.id}`);
  await getButton(page, 'Replace').click();

  await choosePhotosByWidth(page, [302]);
  await getButton(page, 'Continue').click();
  await expect(getField(page, 'Reference')).toHaveValue(listing.reference);
});
