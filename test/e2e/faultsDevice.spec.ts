import { addBlock } from '@/dev/seed/addBlock';
import { addConversation } from '@/dev/seed/addConversation';
import { addMessage } from '@/dev/seed/addMessage';
import { addSavedWatch } from '@/dev/seed/addSaved';
import { sendAlert } from '@/functions/src/alerts/sendAlert';
import { expect, generateReference, test } from '../support/browser';
import { pressAndConfirm, sendText } from '../support/chatPage';
import { createChatFixture } from '../support/createChatFixture';
import { blockService, openFromAccount, openTab } from '../support/faults';
import { getButton } from '../support/getButton';
import { signIn } from '../support/signIn';
import { chooseFiles, generatePhotoFiles } from '../support/wizard';

let buyer, seller, listing, conversation, path;

test.beforeEach(async ({ backend }) => {
  ({ buyer, seller, listing, conversation, path } = await createChatFixture(backend));
  await addConversation(backend.server, listing, buyer.id);
  await addMessage(backend.server, conversation, buyer.id, 'Private message');
  await addSavedWatch(backend.server, buyer.id, listing);
});

const getSentIcon = (page, text) =>
  page
    .getByTestId('message-bubble')
    .filter({ hasText: text })
    .getByRole('img', { name: 'Sent', exact: true });

async function signInFromAccount(page, user) {
  await expect(page).toHaveURL('/');
  await openFromAccount(page, 'Sign in');
  await signIn(page, user);
}

/** Runs in the page. Leaves no room for any new value. */
function fillLocalStorage() {
  for (let length = 2 ** 23; length >= 1; length /= 2) {
    try {
      localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(length));
    } catch {
      continue;
    }
  }
}

/** Runs in the page. Truncates every stored entry and the cached catalogue snapshot. */
async function corruptDeviceStorage() {
  for (const [key, text] of Object.entries(localStorage))
    localStorage.setItem(key, text.slice(0, text.length / 2));
  const waitForResult = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const database = await waitForResult(indexedDB.open('keyval-store'));
  const store = database.transaction('keyval', 'readwrite').objectStore('keyval');
  await waitForResult(store.put('{"format":1,"listi', 'catalogue.json'));
}

test('with full storage, chat warns that a draft is not kept and still sends it', async ({
  openPage,
}) => {
  const page = await openPage(buyer, path);
  await expect(page.getByTestId('message-bubble')).toBeVisible();
  await page.evaluate(fillLocalStorage);

  await sendText(page, 'See you at five');

  await expect(page.getByTestId('toast')).toContainText("This device's storage is full");
  await expect(getSentIcon(page, 'See you at five')).toBeVisible();
});

test('corrupt storage is replaced with data from the server', async ({ openPage }) => {
  const page = await openPage(buyer, '/saved');
  await expect(page.getByTestId('saved-watch')).toContainText('₪45,000');
  await page.evaluate(corruptDeviceStorage);

  await page.reload();

  await expect(page.getByTestId('saved-watch')).toContainText('₪45,000');
  await openTab(page, 'Inbox');
  await expect(page.getByTestId('inbox-row')).toContainText(seller.displayName);
  await openTab(page, 'Home');
  await expect(page.getByTestId('listing-card').first()).toBeVisible();
});

test('nothing of one account reaches the next without a reload', async ({ backend, openPage }) => {
  const [nextUser, blockedSeller] = await Promise.all([backend.createUser(), backend.createUser()]);
  const { reference } = await backend.createListing(blockedSeller, {
    reference: generateReference(),
  });
  await addBlock(backend.server, buyer.id, blockedSeller.id);
  await sendAlert(backend.server, {
    id: 'event',
    userId: buyer.id,
    content: { kind: 'accountRestored' },
  });
  const page = await openPage(buyer, '/sell');

  await test.step('the first account leaves state on each screen', async () => {
    await chooseFiles(page, await generatePhotoFiles(1));
    await expect(page.getByTestId('photo-tile')).toBeVisible();
    await page.goto('/search');
    await page.getByTestId('search-input').fill('Private query');
    await page.getByTestId('search-input').press('Enter');
    await openTab(page, 'Inbox');
    await page.getByTestId('inbox-row').click();
    await page.getByTestId('message-input').fill('Private draft');
    await getButton(page, 'Back').click();
    await openFromAccount(page, 'Settings');
    await page.getByLabel('Display name').fill('Private name');
    await page.getByRole('button', { name: 'Sign out' }).click();
  });
  await signInFromAccount(page, nextUser);

  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Private');
  await openTab(page, 'Search');
  await expect(page.getByTestId('search-input')).toHaveValue('');
  await page.getByTestId('search-input').fill(reference);
  await expect(page.getByTestId('result-count')).toHaveText(/^1 /);
  await openTab(page, 'Inbox');
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await openFromAccount(page, 'Saved');
  await expect(page.getByText('No saved watches yet')).toBeVisible();
  await openFromAccount(page, 'Alerts');
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await openTab(page, 'Sell');
  await expect(getButton(page, 'Add photos')).toBeVisible();
  await expect(page.getByTestId('photo-tile')).toHaveCount(0);
  expect(await page.content()).not.toContain('Private');
});

test("a message left unsent at an offline sign-out does not block the next account's", async ({
  openPage,
}) => {
  const page = await openPage(buyer, path);
  await expect(page.getByTestId('message-bubble')).toBeVisible();
  const unblockFirestore = await blockService(page, 'firestore');
  await sendText(page, 'Never acknowledged');
  await getButton(page, 'Back').click();
  await openTab(page, 'Account');
  await page.context().setOffline(true);
  await pressAndConfirm(page, 'Sign out', 'Sign out anyway');
  await expect(page).toHaveURL('/');
  await page.context().setOffline(false);
  await unblockFirestore();

  await signInFromAccount(page, seller);
  await openTab(page, 'Inbox');
  await page.getByTestId('inbox-row').click();
  await sendText(page, 'It is available');

  await expect(getSentIcon(page, 'It is available')).toBeVisible();
});
