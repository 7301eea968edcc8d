import { readFile } from 'node:fs/promises';
import { setPushPermission } from '@/dev/push/pushPermission';
import { addSavedWatch } from '@/dev/seed/addSaved';
import { updateListing } from '@/dev/seed/updateListing';
import { expect, test } from '../support/browser';
import { confirmDeletion, submitPassword } from '../support/deletionPage';
import { getButton } from '../support/getButton';
import { readAlerts } from '../support/readAlerts';
import { waitForEmailLink } from '../support/waitForEmailLink';
import { chooseFiles, generatePhotoFiles } from '../support/wizard';

let user;

test.beforeEach(async ({ backend }) => {
  user = await backend.createUser();
});

const readProfile = (backend) => backend.readDocument(`users/${user.id}`);
const getSettingsPath = () => `users/${user.id}/private/settings`;

test('saves the display name and city', async ({ backend, openPage }) => {
  const page = await openPage(user, '/settings');
  await page.getByLabel('Display name').fill('  Carmel  Watches ');
  await page.getByRole('combobox', { name: 'City' }).selectOption('Haifa');
  await getButton(page, 'Save changes').click();
  await expect(page.getByLabel('Display name')).toHaveValue('Carmel Watches');
  expect(await readProfile(backend)).toMatchObject({
    displayName: 'Carmel Watches',
    city: 'haifa',
  });
});

test('asks before discarding an unsaved name', async ({ openPage }) => {
  const page = await openPage(user, '/settings');
  await page.getByLabel('Display name').fill('Carmel Watches');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByLabel('Display name')).toHaveValue('Carmel Watches');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard changes').click();
  await expect(page).toHaveURL('/');
});

test('a price drop is pushed only while its toggle is on', async ({ backend, openPage }) => {
  const listing = await backend.createListing(await backend.createUser(), { priceIls: 45_000 });
  await addSavedWatch(backend.server, user.id, listing);
  const page = await openPage(user, '/settings');
  async function togglePriceDrops(expectedValue) {
    await page.getByRole('switch', { name: 'Price drops' }).click();
    await expect
      .poll(() => backend.readDocument(getSettingsPath()))
      .toMatchObject({ notify: { priceDrops: expectedValue } });
  }

  await togglePriceDrops(false);
  await updateListing(backend.server, listing.id, { priceIls: 41_000 });
  await expect.poll(() => readAlerts(backend, user)).toHaveLength(1);
  await page.reload();
  await togglePriceDrops(true);
  await updateListing(backend.server, listing.id, { priceIls: 39_000 });
  await expect
    .poll(() => backend.readPushes(user))
    .toMatchObject([{ body: expect.stringContaining('39,000') }]);
});

test('explains a denied push permission until it is granted', async ({ backend, openPage }) => {
  await backend.db.doc(getSettingsPath()).update({ pushToken: null });
  setPushPermission(backend.stackConfig, user.id, 'denied');
  const page = await openPage(user, '/settings');
  await getButton(page, 'Turn on notifications').click();
  await expect(page.getByText('Allow notifications for Mahog').first()).toBeVisible();
  setPushPermission(backend.stackConfig, user.id, 'granted');
  await getButton(page, 'Turn on notifications').click();
  await expect(getButton(page, 'Turn on notifications')).toHaveCount(0);
});

test("downloads the user's data as a JSON file", async ({ openPage }) => {
  const page = await openPage(user, '/settings');
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();
  const json = await readFile(await (await downloadEvent).path(), 'utf8');
  expect(JSON.parse(json)).toMatchObject({ users: [{ displayName: user.displayName }] });
});

test('deletes an account by email link from a signed-out browser', async ({
  backend,
  openPage,
}) => {
  const page = await openPage(null, '/delete-account');
  await getButton(page, 'Continue').click();
  await getButton(page, 'No password? Email me a link').click();
  await page.getByTestId('email').fill(user.email);
  await getButton(page, 'Send link').click();
  await expect(page.getByText('We sent a link')).toBeVisible();
  await page.goto(await waitForEmailLink(user.email, 'EMAIL_SIGNIN'));
  await confirmDeletion(page);
  await expect
    .poll(() => backend.server.auth.getUsers([{ uid: user.id }]))
    .toMatchObject({ users: [] });
});

test('a wrong password does not reach the deletion confirmation', async ({ openPage }) => {
  const page = await openPage(user, '/delete-account');
  await getButton(page, 'Continue').click();
  await expect(page.getByText(user.email)).toBeVisible();
  await submitPassword(page, 'wrong password');
  await expect(page.getByText("That email and password don't match")).toBeVisible();
  await expect(getButton(page, 'Delete my account')).toHaveCount(0);
});

test('shows the deleted state when the response to the request is lost', async ({
  backend,
  openPage,
}) => {
  const page = await openPage(user, '/delete-account');
  await page.route('**/call-deleteAccount', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await getButton(page, 'Continue').click();
  await expect(page.getByText(user.email)).toBeVisible();
  await submitPassword(page);
  await confirmDeletion(page);
  expect(await readProfile(backend)).toBeNull();
});

test("deletion removes the account's drafts from the device", async ({ openPage }) => {
  const page = await openPage(user, '/sell');
  const readDeviceStorage = async () =>
    JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await chooseFiles(page, await generatePhotoFiles(1));
  await expect.poll(readDeviceStorage).toMatch(new RegExp(`drafts/${user.id}/new/\\w+\\.jpg`));

  await page.goto('/settings');
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Continue').click();
  await submitPassword(page);
  await confirmDeletion(page);
  await expect.poll(readDeviceStorage).not.toContain(user.id);
});
