import { addConversation } from '@/dev/seed/addConversation';
import { addOffer } from '@/dev/seed/addOffer';
import { expect, generateReference, test } from '../support/browser';
import { sellListing } from '../support/sales';

test('a price far from asking is saved only after a second confirmation', async ({
  backend,
  openPage,
}) => {
  const seller = await backend.createUser();
  const { id } = await backend.createListing(seller, { model: generateReference() });
  const page = await openPage(seller, `/listing/${id}`);

  await page.getByRole('button', { name: 'Mark sold' }).click();
  await page.getByLabel('Final price (optional)').fill('4,500');
  await page.getByRole('button', { name: 'Mark as sold' }).click();
  await expect(page.getByText('far from your asking price of ₪45,000')).toBeVisible();
  expect(await backend.readDocument(`sales/${id}`)).toBeNull();

  await page.getByRole('button', { name: 'Yes, sold for ₪4,500' }).click();
  await expect(page.getByTestId('listing-price')).toHaveText('₪4,500');
});

test('Mark sold fills in the agreed amount', async ({ backend, openPage }) => {
  const [seller, buyer] = await Promise.all([backend.createUser(), backend.createUser()]);
  const listing = await backend.createListing(seller, { model: generateReference() });
  const conversation = await addConversation(backend.server, listing, buyer.id);
  await addOffer(backend.server, conversation, 42_500, { status: 'accepted' });
  const page = await openPage(seller, `/listing/${listing.id}`);

  await page.getByRole('button', { name: 'Mark sold' }).click();
  await expect(page.getByLabel('Final price (optional)')).toHaveValue('42,500');
});

test('the seller can undo a held sale', async ({ backend, openPage }) => {
  const seller = await backend.createUser();
  const model = generateReference();
  for (const priceIls of [43_000, 44_000, 45_000])
    await sellListing(backend, seller, priceIls, { model });
  const { id } = await sellListing(backend, seller, 450_000, { model });
  const page = await openPage(seller, `/listing/${id}`);
  await expect(page.getByText('Price under review')).toBeVisible();

  await page.getByRole('button', { name: 'Undo sale' }).click();
  await expect(page.getByRole('button', { name: 'Mark sold' })).toBeVisible();
});

test('Recently sold shows a price only where the seller entered one', async ({
  backend,
  openPage,
}) => {
  const seller = await backend.createUser();
  const model = generateReference();
  const page = await openPage(null, '/sold');
  await sellListing(backend, seller, 43_000, { model });
  await sellListing(backend, seller, null, { model });

  const cards = page
    .getByTestId('recently-sold')
    .getByTestId('sold-card')
    .filter({ hasText: model });
  await expect(cards.filter({ hasText: '₪' })).toHaveText([/₪43,000/]);
  await expect(cards.filter({ hasText: 'Price not disclosed' })).toHaveCount(1);
});
