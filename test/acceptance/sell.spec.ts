import { expect, generateReference, test } from '../support/browser';
import { getButton } from '../support/getButton';
import { chooseFiles, fillDetails, generatePhotoFiles, publishListing } from '../support/wizard';

test('check 2: picking 11 photos stops at 10 and shows the limit', async ({
  backend,
  openPage,
}) => {
  const page = await openPage(await backend.createUser(), '/sell');

  await chooseFiles(page, await generatePhotoFiles(11));

  await expect(page.getByText('1 photo was not added.')).toBeVisible();
  await expect(page.getByText('A listing can have up to 10 photos.')).toBeVisible();
  await expect(page.getByTestId('photo-tile')).toHaveCount(10);
  await expect(getButton(page, 'Add photos')).toBeDisabled();
});

test('check 3: a valid listing is Pending, becomes Active and is found by its reference', async ({
  backend,
  openPage,
}) => {
  const reference = generateReference();
  const sellerPage = await openPage(await backend.createUser(), '/sell');
  await chooseFiles(sellerPage, await generatePhotoFiles(2));
  await fillDetails(sellerPage, { reference });

  await publishListing(sellerPage);

  await expect(sellerPage.getByRole('tab', { name: 'Pending', selected: true })).toBeVisible();
  await expect(sellerPage.getByTestId('my-listing-row')).toContainText(reference);
  await sellerPage.getByRole('tab', { name: 'Active 1' }).click({ timeout: 60_000 });
  await expect(sellerPage.getByTestId('my-listing-row')).toContainText(reference);

  const visitorPage = await openPage(null, '/search');
  await visitorPage.getByTestId('search-input').fill(reference);
  await visitorPage.keyboard.press('Enter');
  const cards = visitorPage.getByTestId('listing-card').filter({ visible: true });
  await expect(cards).toHaveCount(1);
  await expect(cards).toContainText(reference);
  await cards.click();
  await expect(visitorPage.getByTestId('listing-price')).toHaveText('₪45,000');
});

test('check 4: a phone number in the description is Rejected with the reason', async ({
  backend,
  openPage,
}) => {
  const page = await openPage(await backend.createUser(), '/sell');
  await chooseFiles(page, await generatePhotoFiles(1));
  await fillDetails(page, { description: 'Full set. Call 052-555-1234 after six.' });
  await expect(page.getByText('This looks like contact details')).toBeVisible();

  await publishListing(page);

  await page.getByRole('tab', { name: 'Rejected 1' }).click({ timeout: 60_000 });
  await expect(page.getByTestId('my-listing-row')).toContainText(
    /The description contains a phone number: .?052-555-1234/,
  );
});
