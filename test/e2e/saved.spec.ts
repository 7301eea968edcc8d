import { setPushPermission } from '@/dev/push/pushPermission';
import { addBlock } from '@/dev/seed/addBlock';
import { addSavedSearch, addSavedWatch } from '@/dev/seed/addSaved';
import { updateListing } from '@/dev/seed/updateListing';
import { ALERT_LIMITS } from '@/domain/alerts/limits';
import { SAVED_LIMITS } from '@/domain/saved/limits';
import { sendAlert } from '@/functions/src/alerts/sendAlert';
import { expect, generateReference, test } from '../support/browser';
import { getButton } from '../support/getButton';
import { signIn } from '../support/signIn';

let buyer, seller, listing;

test.beforeEach(async ({ backend }) => {
  [buyer, seller] = await Promise.all([backend.createUser(), backend.createUser()]);
  listing = await backend.createListing(seller, { reference: generateReference() });
});

const getSaveButton = (page) => page.getByRole('button', { name: 'Save Rolex Submariner' }).first();
const getRemoveButton = (page) =>
  page.getByRole('button', { name: 'Remove Rolex Submariner from Saved' });
const readSavedWatch = (backend) => backend.readDocument(`savedWatches/${buyer.id}_${listing.id}`);
const readPushToken = async (backend) =>
  (await backend.readDocument(`users/${buyer.id}/private/settings`)).pushToken;

/** Opens the search for `listing` as the buyer, goes offline and presses its heart. */
async function saveWhileOffline(openPage) {
  const page = await openPage(buyer, '/saved');
  await page.getByRole('button', { name: 'Browse watches' }).click();
  await page.getByTestId('search-input').fill(listing.reference);
  await expect(page.getByTestId('result-count')).toHaveText(/^1 /);
  await page.context().setOffline(true);
  await getSaveButton(page).click();
  await expect(getRemoveButton(page)).toBeVisible();
  return page;
}

test('a heart pressed while signed out is saved after sign-in', async ({ backend, openPage }) => {
  const page = await openPage(null, `/listing/${listing.id}`);
  await getSaveButton(page).click();
  await signIn(page, buyer);
  await expect(getRemoveButton(page)).toBeVisible();
  await expect.poll(() => readSavedWatch(backend)).toMatchObject({ priceAtSaveIls: 45_000 });
});

test('an offline heart is sent after a restart', async ({ backend, openPage }) => {
  const page = await saveWhileOffline(openPage);
  await page.goto('about:blank');
  await page.context().setOffline(false);
  expect(await readSavedWatch(backend)).toBeNull();

  await page.goto('/saved');
  await expect.poll(() => readSavedWatch(backend)).not.toBeNull();
});

test('a heart that is rejected on reconnection rolls back with a message', async ({
  backend,
  openPage,
}) => {
  await backend.db
    .doc(`users/${buyer.id}/quotas/savedWatches`)
    .set({ count: SAVED_LIMITS.watchCount });
  const page = await saveWhileOffline(openPage);
  await page.context().setOffline(false);
  await expect(page.getByTestId('toast')).toContainText('You can save up to 500 watches');
  await expect(getSaveButton(page)).toBeVisible();
});

test('Saved labels sold and unavailable watches and hides blocked sellers', async ({
  backend,
  openPage,
}) => {
  const otherSeller = await backend.createUser();
  for (const status of ['paused', 'sold'])
    await addSavedWatch(
      backend.server,
      buyer.id,
      await backend.createListing(otherSeller, { status }),
    );
  await addSavedWatch(backend.server, buyer.id, listing);
  await addBlock(backend.server, buyer.id, seller.id);

  const page = await openPage(buyer, '/saved');
  await expect(page.getByTestId('saved-watch')).toHaveText([/Sold/, /No longer available/]);
});

test('with push permission denied, an alert stays in-app', async ({ backend, openPage }) => {
  await backend.db.doc(`users/${buyer.id}/private/settings`).update({ pushToken: null });
  setPushPermission(backend.stackConfig, buyer.id, 'denied');
  const page = await openPage(buyer, `/listing/${listing.id}`);
  const registration = page.waitForResponse(`**/push/users/${buyer.id}/token`);
  await getSaveButton(page).click();
  await registration;
  await updateListing(backend.server, listing.id, { priceIls: 41_000 });

  await page.goto('/alerts');
  await expect(page.getByTestId('alert-row')).toContainText('45,000 → 41,000');
  await expect(page.getByText('Notifications are off')).toBeVisible();
  expect(backend.readPushes(buyer)).toEqual([]);
});

test('a granted push permission is registered again at the next sign-in', async ({
  backend,
  openPage,
}) => {
  const page = await openPage(buyer, `/listing/${listing.id}`);
  await getSaveButton(page).click();
  await expect.poll(() => readPushToken(backend)).toMatch(/^local-/);
  await page.goto('/account');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/');
  expect(await readPushToken(backend)).toBeNull();

  await page.getByRole('button', { name: 'Alerts' }).click();
  await signIn(page, buyer);
  await expect.poll(() => readPushToken(backend)).toMatch(/^local-/);
});

test('opening Alerts clears the unread badge', async ({ backend, openPage }) => {
  await sendAlert(backend.server, {
    id: 'event',
    userId: buyer.id,
    content: { kind: 'accountRestored' },
  });
  const page = await openPage(buyer);
  await page.getByRole('button', { name: 'Alerts, 1 unread' }).click();
  await expect(page.getByTestId('alert-row')).toContainText('New');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getButton(page, 'Alerts')).toBeVisible();
});

test('an alert beyond the first page opens its listing', async ({ backend, openPage }) => {
  const contents = [
    { kind: 'priceDrop', listingId: listing.id, fromIls: 50_000, toIls: 45_000 },
    ...Array(ALERT_LIMITS.pageSize).fill({ kind: 'accountRestored' }),
  ];
  for (const [index, content] of contents.entries())
    await sendAlert(backend.server, { id: `event${index}`, userId: buyer.id, content });

  const page = await openPage(buyer, '/alerts');
  const oldestAlert = page.getByRole('link', { name: /Price drop/ });
  await page.getByTestId('alert-row').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    expect(await oldestAlert.count()).toBe(1);
  }).toPass();
  await oldestAlert.click();
  await expect(page).toHaveURL(`/listing/${listing.id}`);
});

test('running a saved search and saving it again reports the duplicate', async ({
  backend,
  openPage,
}) => {
  await addSavedSearch(backend.server, buyer.id, { name: 'Divers', query: listing.reference });
  const page = await openPage(buyer, '/saved?tab=searches');
  await page.getByRole('link', { name: /Divers/ }).click();
  await expect(page.getByTestId('search-input')).toHaveValue(listing.reference);
  await page.getByTestId('save-search').click();
  await expect(page.getByRole('dialog')).toContainText(/You already saved this search as .*Divers/);
});

test.describe('a saved search', () => {
  let page, search;

  const readSearch = (backend) => backend.readDocument(`savedSearches/${search.id}`);

  test.beforeEach(async ({ backend, openPage }) => {
    search = await addSavedSearch(backend.server, buyer.id, {
      name: 'Divers',
      query: listing.reference,
    });
    page = await openPage(buyer, '/saved');
    await page.getByRole('tab', { name: /Searches/ }).click();
  });

  test('can be muted', async ({ backend }) => {
    await page.getByRole('switch', { name: 'Notify me of new matches' }).click();
    await expect.poll(() => readSearch(backend)).toMatchObject({ notify: false });
  });

  test('can be renamed', async ({ backend }) => {
    await page.getByRole('button', { name: 'Rename Divers' }).click();
    await page.getByRole('textbox', { name: 'Name' }).fill('  Steel  divers ');
    await getButton(page, 'Save').click();
    await expect.poll(() => readSearch(backend)).toMatchObject({ name: 'Steel divers' });
  });

  test('can be deleted', async ({ backend }) => {
    await page.getByRole('button', { name: 'Delete Divers' }).click();
    await getButton(page, 'Delete').click();
    await expect.poll(() => readSearch(backend)).toBeNull();
  });
});
