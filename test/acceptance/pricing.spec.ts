import { expect, generateReference, test } from '../support/browser';

test('check 11: the index shows the mean of three sales, and no average for two', async ({
  backend,
  openPage,
}) => {
  const seller = await backend.createUser();
  const model = `Regatta ${generateReference()}`;
  const sellerPage = await openPage(seller);

  async function sellWatch(finalPrice) {
    const { id } = await backend.createListing(seller, { model, priceIls: 45_000 });
    await sellerPage.goto(`/listing/${id}`);
    await sellerPage.getByRole('button', { name: 'Mark sold' }).click();
    await sellerPage.getByLabel('Final price (optional)').fill(finalPrice);
    await sellerPage.getByRole('button', { name: 'Mark as sold' }).click();
    await expect(sellerPage.getByRole('button', { name: 'Undo sale' })).toBeVisible();
  }

  await sellWatch('40,000');
  await sellWatch('41,000');
  const buyerPage = await openPage(null, '/prices');
  await buyerPage.getByLabel('Search by brand or model').fill(model);
  const indexRow = buyerPage.getByTestId('index-row').filter({ hasText: model });
  await indexRow.click();
  await expect(buyerPage.getByTestId('comparable-row')).toHaveCount(2);
  await expect(buyerPage.getByTestId('model-headline')).toContainText('Not enough sales yet');
  await buyerPage.getByRole('button', { name: 'Back' }).click();
  await expect(indexRow).toContainText('Not enough sales yet');

  await sellWatch('48,000');
  await expect(indexRow).toContainText('₪43,000');
  await expect(indexRow).not.toContainText('Not enough sales yet');
  await indexRow.click();
  await expect(buyerPage.getByTestId('model-headline')).toContainText('₪43,000');
});
