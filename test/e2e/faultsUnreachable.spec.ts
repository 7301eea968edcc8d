import { PASSWORD } from '@/dev/demo/logins';
import { addConversation } from '@/dev/seed/addConversation';
import { addMessage } from '@/dev/seed/addMessage';
import { he } from '@/locales/he';
import { expect, generateReference, test } from '../support/browser';
import { createChatFixture } from '../support/createChatFixture';
import {
  blockService,
  getVisibleText,
  openFromAccount,
  openTab,
  UNREACHABLE_MESSAGE,
} from '../support/faults';
import { getButton } from '../support/getButton';

let buyer, seller, listing, conversation;

test.beforeEach(async ({ backend }) => {
  ({ buyer, seller, listing, conversation } = await createChatFixture(backend));
});

const getFirstCard = (page) => page.getByTestId('listing-card').first();
const blockLazyChunk = (page) => page.route('**/lazyChunk-*.js', (route) => route.abort());

test('with sign-in unreachable, Welcome shows the cause and browsing still works', async ({
  openPage,
}) => {
  const page = await openPage(null, '/welcome');
  await blockService(page, 'auth');

  await page.getByTestId('email').fill(buyer.email);
  await page.getByTestId('password').fill(PASSWORD);
  await page.getByTestId('password').press('Enter');

  await expect(page.getByText(UNREACHABLE_MESSAGE)).toBeVisible();
  await expect(page.getByTestId('email')).toHaveValue(buyer.email);
  await page.goto(`/listing/${listing.id}`);
  await expect(page.getByText(listing.description)).toBeVisible();
});

test('with functions unreachable on a first visit, Home offers a retry', async ({ openPage }) => {
  const page = await openPage(null, 'about:blank');
  const unblockFunctions = await blockService(page, 'functions');
  await page.goto('/');
  await expect(page.getByText(UNREACHABLE_MESSAGE)).toBeVisible();

  await unblockFunctions();
  await getButton(page, 'Retry').click();

  await expect(getFirstCard(page)).toBeVisible();
});

test('with functions unreachable on a later visit, search finds new listings', async ({
  backend,
  openPage,
}) => {
  const page = await openPage(null, '/search');
  await expect(getFirstCard(page)).toBeVisible();
  await blockService(page, 'functions');
  const { reference } = await backend.createListing(seller, { reference: generateReference() });

  await page.goto(`/search?q=${reference}`);

  await expect(page.getByTestId('result-count')).toHaveText(/^1 /);
});

test('with Firestore unreachable, screens show an error until it is back', async ({
  backend,
  openPage,
}) => {
  await addConversation(backend.server, listing, buyer.id);
  await addMessage(backend.server, conversation, buyer.id, 'Is it available?');
  const page = await openPage(buyer);
  const unblockFirestore = await blockService(page, 'firestore');
  await page.reload();

  for (const screenName of ['Price index', 'Settings']) {
    await openFromAccount(page, screenName);
    await expect(getVisibleText(page, UNREACHABLE_MESSAGE)).toBeVisible();
  }
  await openTab(page, 'Inbox');
  await expect(getVisibleText(page, UNREACHABLE_MESSAGE)).toBeVisible();

  await unblockFirestore();
  // The Firestore SDK backs off for up to a minute between attempts.
  await expect(page.getByTestId('inbox-row')).toBeVisible({ timeout: 70_000 });
});

test('a lazy chunk that fails to load offers a retry', async ({ openPage }) => {
  const page = await openPage(null, 'about:blank');
  await blockLazyChunk(page);
  await page.goto(`/listing/${listing.id}`);
  await expect(getVisibleText(page, UNREACHABLE_MESSAGE)).toBeVisible();

  await page.unrouteAll();
  await getButton(page, 'Retry').click();

  await expect(page.getByText(listing.description)).toBeVisible();
});

test('Home has all its messages without the lazy chunk', async ({ backend, openPage }) => {
  await backend.runJobs('foldCatalogue');
  const messageKeyPattern = new RegExp(`[">](${Object.keys(he).join('|')})\\.[a-z]`);
  const page = await openPage(null, 'about:blank', { locale: 'he-IL' });
  await blockLazyChunk(page);

  await page.goto('/');

  await expect(getFirstCard(page)).toBeVisible();
  expect(await page.locator('#root').innerHTML()).not.toMatch(messageKeyPattern);
});
