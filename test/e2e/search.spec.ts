import { generateId } from '@/dev/seed/generateId';
import { updateListing } from '@/dev/seed/updateListing';
import { writeListing } from '@/functions/src/listings/writeListing';
import { expect, generateReference, test } from '../support/browser';

/** Creates one listing per entry of `overridesList`, all with the same unique reference. */
async function createListings(backend, overridesList) {
  const [firstOverrides, ...otherOverrides] = overridesList;
  const reference = generateReference();
  const seller = await backend.createUser();
  const firstListing = await backend.createListing(seller, { reference, ...firstOverrides });
  // One transaction, because dozens of concurrent ones time out on the emulator's locks.
  await backend.db.runTransaction(async (tx) => {
    for (const overrides of otherOverrides)
      writeListing(backend.server, tx, null, { ...firstListing, ...overrides, id: generateId() });
  });
  return { reference, firstListing };
}

const expectResultCount = (page, expected) =>
  expect(page.getByTestId('result-count')).toHaveText(expected);

test.describe('with two Rolex watches and one Omega', () => {
  let reference;

  test.beforeAll(async ({ backend }) => {
    ({ reference } = await createListings(backend, [
      { priceIls: 60_000 },
      { priceIls: 45_000 },
      { brand: 'Omega', model: 'Speedmaster', priceIls: 20_000, box: false },
    ]));
  });

  test('results follow a query typed in Hebrew, with a typo or as a reference', async ({
    openPage,
  }) => {
    const page = await openPage(null, '/search');
    for (const [query, expected] of [
      [`רולקס ${reference}`, '2 watches'],
      [`speedmastr ${reference}`, '1 watch'],
      [reference.replace('QT', '-qt'), '3 watches'],
    ]) {
      await page.getByTestId('search-input').clear();
      await page.getByTestId('search-input').pressSequentially(query);
      await expectResultCount(page, expected);
    }
  });

  test('the query, filters and sort survive a reload', async ({ openPage }) => {
    const page = await openPage(null, '/search');
    await page.getByTestId('search-input').fill(reference);
    await page.getByTestId('open-filters').click();
    await page.getByLabel('Minimum price').fill('30k');
    await page.getByRole('checkbox', { name: 'With box' }).click();
    await page.getByRole('button', { name: 'Show 2 watches' }).click();
    await page.getByTestId('open-sort').click();
    await page.getByRole('radio', { name: 'Lowest price' }).click();
    await expect(page).toHaveURL(`/search?q=${reference}&minPrice=30000&box=1&sort=priceAsc`);

    await page.reload();

    await expect(page.getByTestId('listing-card')).toContainText(['₪45,000', '₪60,000']);
  });

  test('the Search tab keeps the current search', async ({ openPage }) => {
    const page = await openPage(null, `/search?q=${reference}&box=1`);
    await expectResultCount(page, '2 watches');
    await page.getByRole('navigation').getByRole('button', { name: 'Home' }).click();
    await page.getByRole('navigation').getByRole('button', { name: 'Search' }).click();
    await expect(page).toHaveURL(`/search?q=${reference}&box=1`);
  });

  test('a minimum above the maximum shows an error', async ({ openPage }) => {
    const page = await openPage(null, '/search?minPrice=50000');
    await page.getByTestId('open-filters').click();
    await page.getByLabel('Maximum price').pressSequentially('20,000');
    await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
      'The minimum price is above the maximum.',
    );
  });

  test('a search without results offers to remove one filter', async ({ openPage }) => {
    const page = await openPage(null, `/search?q=${reference}&box=1&cities=eilat`);
    await expect(page.getByText('Dropping the city filter gives 2 watches.')).toBeVisible();
    await page.getByRole('button', { name: 'Show 2 watches' }).click();
    await expectResultCount(page, '2 watches');
  });

  test('a new search works offline', async ({ openPage }) => {
    const page = await openPage(null, `/search?q=${reference}`);
    await expectResultCount(page, '3 watches');
    await page.context().setOffline(true);
    await expect(page.getByText("You're offline. Showing")).toBeVisible();

    await page.getByTestId('search-input').fill(`omega ${reference}`);

    await expectResultCount(page, '1 watch');
  });

  test('a suggestion selected on Home replaces the open search', async ({ openPage }) => {
    const page = await openPage(null, '/search?q=cartier&box=1');
    await expect(page.getByTestId('result-count')).toBeVisible();
    await page.getByRole('navigation').getByRole('button', { name: 'Home' }).click();
    await page.getByTestId('hero-search-input').fill(`omeg ${reference}`);
    await expect(page.getByTestId('suggestion')).toHaveCount(1);

    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Enter');

    await expect(page.getByTestId('search-input')).toHaveValue(`Omega ${reference}`);
    await expectResultCount(page, '1 watch');
  });
});

test('Back restores the scroll position beyond the first page', async ({ backend, openPage }) => {
  const prices = Array.from({ length: 30 }, (_, index) => ({ priceIls: 40_001 + index }));
  const { reference } = await createListings(backend, prices);
  const page = await openPage(null, `/search?q=${reference}&sort=priceAsc`);
  await expectResultCount(page, '30 watches');
  const list = page.getByTestId('search-results');
  const lastCard = list.getByTestId('listing-card').filter({ hasText: '₪40,030' });
  await list.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(lastCard).toBeInViewport({ timeout: 500 });
  }).toPass();

  await lastCard.click();
  await expect(page).toHaveURL(/\/listing\//);
  await page.goBack();

  await expect(lastCard).toBeInViewport();
});

test('a price change reaches an open search', async ({ backend, openPage }) => {
  const { reference, firstListing } = await createListings(backend, [{}]);
  const page = await openPage(null, `/search?q=${reference}`);
  await expectResultCount(page, '1 watch');
  await updateListing(backend.server, firstListing.id, { priceIls: 41_000 });
  await expect(page.getByTestId('listing-card')).toContainText('₪41,000');
});

test('a paused listing leaves an open search', async ({ backend, openPage }) => {
  const { reference, firstListing } = await createListings(backend, [{}]);
  const page = await openPage(null, `/search?q=${reference}`);
  await expectResultCount(page, '1 watch');
  await updateListing(backend.server, firstListing.id, { status: 'paused' });
  await expect(page.getByTestId('listing-card')).toHaveCount(0);
});
