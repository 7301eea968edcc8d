import { expect, generateReference, test } from '../support/browser';
import { getButton } from '../support/getButton';
import { SellerDriver } from '../support/SellerDriver';
import { getField } from '../support/wizard';

/** Covers two chained triggers: the safety check and the alert. */
const ALERT_TIMEOUT_MS = 60_000;

test('check 5: lowering a saved watch from 40,000 to 36,000 gives one push and a badge', async ({
  backend,
  openPage,
}) => {
  const [buyer, seller] = await Promise.all([backend.createUser(), backend.createUser()]);
  const listing = await backend.createListing(seller, { priceIls: 40_000 });
  const buyerPage = await openPage(buyer, `/listing/${listing.id}`);
  await getButton(buyerPage, 'Save Rolex Submariner').first().click();
  await expect
    .poll(() => backend.readDocument(`savedWatches/${buyer.id}_${listing.id}`))
    .not.toBeNull();
  await buyerPage.goto('/saved');

  const sellerPage = await openPage(seller, `/listing/${listing.id}/edit`);
  await sellerPage.getByRole('tab', { name: 'Price' }).click();
  await getField(sellerPage, 'Price').fill('36,000');
  await getButton(sellerPage, 'Save changes').click();

  await expect(buyerPage.getByTestId('toast')).toContainText('40,000 → 36,000', {
    timeout: ALERT_TIMEOUT_MS,
  });
  await expect(buyerPage.getByTestId('saved-watch')).toContainText('40,000 → 36,000');
  expect(backend.readPushes(buyer)).toHaveLength(1);
});

test('check 6: a saved search "Submariner, box yes" notifies once of a matching listing', async ({
  backend,
  openPage,
}) => {
  const [buyer, seller] = await Promise.all([backend.createUser(), backend.createUser()]);
  // Other tests list Submariners in the same database, so the search is limited to one reference.
  const reference = generateReference();
  const page = await openPage(buyer, `/search?q=Submariner+${reference}&box=1`);
  await getButton(page, 'Save search').last().click();
  await expect(getField(page, 'Name')).toHaveValue(`Submariner ${reference}, With box`);
  await getField(page, 'Name').fill('Submariner, box yes');
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('toast')).toContainText('Search saved');

  const listingId = await new SellerDriver(backend, seller).submitListing({ reference, box: true });

  await expect(page.getByTestId('toast')).toContainText('Submariner, box yes', {
    timeout: ALERT_TIMEOUT_MS,
  });
  await page.getByTestId('toast').click();
  await expect(page).toHaveURL(`/listing/${listingId}`);
  expect(backend.readPushes(buyer)).toHaveLength(1);
});
