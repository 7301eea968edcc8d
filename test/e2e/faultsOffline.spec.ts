import { addConversation } from '@/dev/seed/addConversation';
import { addSavedWatch } from '@/dev/seed/addSaved';
import { updateListing } from '@/dev/seed/updateListing';
import { expect, generateReference, test } from '../support/browser';
import { createChatFixture } from '../support/createChatFixture';
import { getVisibleText, openFromAccount, openTab } from '../support/faults';
import { getButton } from '../support/getButton';

const OFFLINE_STATE = 'This will load as soon as the connection is back.';

let buyer, seller, listing, path;

test.beforeEach(async ({ backend }) => {
  ({ buyer, seller, listing, path } = await createChatFixture(backend));
});

/** Goes offline and back online, during which `submitButton` must be disabled. */
async function interruptConnection(page, submitButton) {
  await page.context().setOffline(true);
  await expect(submitButton).toBeDisabled();
  await page.context().setOffline(false);
  await expect(submitButton).toBeEnabled();
}

async function submitAfterInterruption(page, field, text, submitButton) {
  await field.fill(text);
  await interruptConnection(page, submitButton);
  await expect(field).toHaveValue(text);
  await submitButton.click();
}

test('an open listing stays readable offline and catches up on reconnection', async ({
  backend,
  openPage,
}) => {
  const page = await openPage(null, `/listing/${listing.id}`);
  await expect(page.getByText(listing.description)).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText("You're offline. Showing what was last loaded.")).toBeVisible();
  await updateListing(backend.server, listing.id, { priceIls: 41_000 });
  await expect(page.getByText(listing.description)).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByTestId('listing-price')).toHaveText('₪41,000');
});

test('offline, no list looks empty', async ({ backend, openPage }) => {
  await addSavedWatch(backend.server, buyer.id, listing);
  await addConversation(backend.server, listing, buyer.id, { unreadFor: [buyer.id] });
  const page = await openPage(buyer);
  await expect(getButton(page, 'Inbox, 1 unread')).toBeVisible();
  await expect(page.getByTestId('listing-card').first()).toBeVisible();

  await page.context().setOffline(true);

  await openTab(page, 'Inbox');
  await expect(getVisibleText(page, OFFLINE_STATE)).toBeVisible();
  await openFromAccount(page, 'Price index');
  await expect(getVisibleText(page, OFFLINE_STATE)).toBeVisible();
  await openFromAccount(page, 'Saved');
  await expect(page.getByTestId('saved-watch')).toContainText('Rolex Submariner');
  await openTab(page, 'Home');
  await expect(page.getByTestId('listing-card').first()).toBeVisible();
});

test("a buyer's forms keep their input across a lost connection", async ({ openPage }) => {
  const page = await openPage(buyer, `/listing/${listing.id}`);

  await test.step('report', async () => {
    await getButton(page, 'Report').click();
    await page.getByRole('radio', { name: 'Fake' }).click();
    const field = page.getByLabel('Details (optional)');
    await submitAfterInterruption(page, field, 'Wrong dial', getButton(page, 'Send report'));
    await expect(page.getByText('We review reports within 24 hours')).toBeVisible();
    await getButton(page, 'Done').click();
  });

  await test.step('offer', async () => {
    await getButton(page, 'Make offer').click();
    const field = page.getByLabel('Amount');
    await submitAfterInterruption(page, field, '40,000', getButton(page, 'Send offer'));
    await expect(page).toHaveURL(path);
  });

  await test.step('message', async () => {
    const field = page.getByTestId('message-input');
    await submitAfterInterruption(page, field, 'Can we meet?', getButton(page, 'Send'));
    await expect(page.getByRole('img', { name: 'Sent', exact: true })).toBeVisible();
  });

  await test.step('saved search', async () => {
    await page.goto(`/search?q=${generateReference()}`);
    await page.getByTestId('save-search').first().click();
    const field = page.getByRole('textbox', { name: 'Name' });
    await submitAfterInterruption(page, field, 'Divers', getButton(page, 'Save'));
    await expect(page.getByTestId('toast')).toContainText('Search saved');
  });

  await test.step('profile', async () => {
    await openFromAccount(page, 'Settings');
    const field = page.getByLabel('Display name');
    await submitAfterInterruption(page, field, 'Carmel Watches', getButton(page, 'Save changes'));
    await expect(page.getByTestId('toast')).toContainText('Your profile was saved.');
  });
});

test("a seller's and a moderator's forms keep their input across a lost connection", async ({
  backend,
  openPage,
}) => {
  const moderator = await backend.createUser({ role: 'moderator' });
  const ownListing = await backend.createListing(moderator, { model: generateReference() });
  const page = await openPage(moderator, `/listing/${ownListing.id}/promote`);

  await test.step('promote', async () => {
    await page.getByRole('radio', { name: /^Silver/ }).click();
    const buyButton = page.getByRole('button', { name: /^Buy Silver/ });
    await interruptConnection(page, buyButton);
    await buyButton.click();
    await expect(page.getByRole('heading', { name: 'Your listing is promoted' })).toBeVisible();
  });

  await test.step('mark sold', async () => {
    await page.goto(`/listing/${ownListing.id}`);
    await getButton(page, 'Mark sold').click();
    const field = page.getByLabel('Final price (optional)');
    await submitAfterInterruption(page, field, '43,000', getButton(page, 'Mark as sold'));
    await expect(page.getByTestId('listing-price')).toHaveText('₪43,000');
  });

  await test.step('moderation decision', async () => {
    await page.goto(`/moderation/user_${seller.id}`);
    await getButton(page, 'Suspend user').click();
    const sheet = page.getByRole('dialog');
    const field = sheet.getByRole('textbox');
    await submitAfterInterruption(page, field, 'Sells fakes', getButton(sheet, 'Suspend user'));
    await expect(page.getByTestId('log-row')).toContainText('Sells fakes');
  });
});
