import { createBillingLedger } from '@/dev/billing/createBillingLedger';
import { after, HOUR, MINUTE, SECOND } from '@/domain/time/durations';
import { expect, generateReference, test } from '../support/browser';
import { TEST_STACK_CONFIG } from '../support/testStackConfig';

const ledger = createBillingLedger(TEST_STACK_CONFIG);

/** Home is virtualised, so its cards are all mounted only in a tall viewport. */
const TALL_VIEWPORT = { viewport: { width: 1000, height: 8000 } };

async function openPromoteScreen(backend, openPage, outcome) {
  const seller = await backend.createUser();
  const listing = await backend.createListing(seller);
  ledger.setOutcome(seller.id, outcome);
  return { seller, listing, page: await openPage(seller, `/listing/${listing.id}/promote`) };
}

async function buyGold(page) {
  await page.getByRole('radio', { name: /^Gold/ }).click();
  await page.getByRole('button', { name: /^Buy Gold for .₪119/ }).click();
}

async function createListingsOldestFirst(backend, tiers) {
  const seller = await backend.createUser();
  return Promise.all(
    tiers.map((tierFields, index) =>
      backend.createListing(seller, {
        ...tierFields,
        reference: generateReference(),
        createdAt: after(new Date(), (index - tiers.length) * SECOND),
      }),
    ),
  );
}

/** Compares screen coordinates, because the list recycles cells out of DOM order. */
async function expectHomeOrder(page, listings) {
  const expectedReferences = listings.map(({ reference }) => reference);
  const locateCard = async (reference) => ({
    reference,
    ...(await page.getByTestId('listing-card').filter({ hasText: reference }).boundingBox()),
  });
  await expect(async () => {
    const cards = await Promise.all(expectedReferences.map(locateCard));
    cards.sort((a, b) => a.y - b.y || a.x - b.x);
    expect(cards.map(({ reference }) => reference)).toEqual(expectedReferences);
  }).toPass({ timeout: 30_000 });
}

test('promotion: buying Gold puts the listing on Home with its badge', async ({
  backend,
  openPage,
}) => {
  const seller = await backend.createUser();
  const { id, reference } = await backend.createListing(seller, { reference: generateReference() });
  const page = await openPage(seller, `/listing/${id}/promote`, TALL_VIEWPORT);
  await buyGold(page);
  await page.getByRole('button', { name: 'See it on Home' }).click();
  await expect(page.getByTestId('listing-card').filter({ hasText: reference })).toContainText(
    'Gold',
  );
});

test('promotion: Home orders Diamond, Gold, Silver, then newest', async ({ backend, openPage }) => {
  const tierExpiresAt = after(new Date(), HOUR);
  const [diamond, gold, silver, older, newer] = await createListingsOldestFirst(backend, [
    { tier: 'diamond', tierExpiresAt },
    { tier: 'gold', tierExpiresAt },
    { tier: 'silver', tierExpiresAt },
    { tier: 'none' },
    { tier: 'none' },
  ]);
  const page = await openPage(null, '/', TALL_VIEWPORT);
  await expectHomeOrder(page, [diamond, gold, silver, newer, older]);
});

test('promotion: an expired tier drops back before any job has run', async ({
  backend,
  openPage,
}) => {
  const tierExpiresAt = after(new Date(), 10 * MINUTE);
  const [diamond, newer] = await createListingsOldestFirst(backend, [
    { tier: 'diamond', tierExpiresAt },
    { tier: 'none' },
  ]);
  const page = await openPage(null, '/', TALL_VIEWPORT);
  await expectHomeOrder(page, [diamond, newer]);

  await page.clock.setFixedTime(tierExpiresAt);
  await expectHomeOrder(page, [newer, diamond]);
  expect(await backend.readDocument(`listings/${diamond.id}`)).toMatchObject({ tier: 'diamond' });
});

test('promotion: closing the app between payment and grant grants at the next launch', async ({
  backend,
  openPage,
}) => {
  const { page, listing } = await openPromoteScreen(backend, openPage, 'interrupt');
  const readTier = async () => (await backend.readDocument(`listings/${listing.id}`)).tier;
  await buyGold(page);
  await expect(page.getByText('You already paid for Gold')).toBeVisible();
  await page.close();
  expect(await readTier()).toBe('none');

  const relaunchedPage = await page.context().newPage();
  await relaunchedPage.goto('/');
  await expect.poll(readTier).toBe('gold');
});

for (const [outcome, expectedMessage] of [
  ['cancel', "The purchase was cancelled. You weren't charged."],
  ['fail', "The payment didn't go through, and you weren't charged."],
]) {
  test(`promotion: the store outcome "${outcome}" is explained`, async ({ backend, openPage }) => {
    const { page } = await openPromoteScreen(backend, openPage, outcome);
    await buyGold(page);
    await expect(page.getByText(expectedMessage)).toBeVisible();
  });
}

test('promotion: a pending payment grants once the store approves it', async ({
  backend,
  openPage,
}) => {
  const { page, seller } = await openPromoteScreen(backend, openPage, 'pending');
  await buyGold(page);
  await expect(page.getByText("The store hasn't confirmed your payment")).toBeVisible();

  const { receiptId } = ledger.listReceipts().find(({ buyerId }) => buyerId === seller.id);
  ledger.transitionReceipt(receiptId, 'pending', 'paid');
  await page.getByRole('button', { name: 'Check the payment' }).click();
  await expect(page.getByRole('heading', { name: 'Your listing is promoted' })).toBeVisible();
});

test('promotion: a receipt paid for a paused listing promotes another one', async ({
  backend,
  openPage,
}) => {
  const seller = await backend.createUser();
  const pausedListing = await backend.createListing(seller, { status: 'paused' });
  const activeListing = await backend.createListing(seller);
  ledger.addReceipt({
    buyerId: seller.id,
    listingId: pausedListing.id,
    tier: 'silver',
    state: 'paid',
  });
  const page = await openPage(seller, `/listing/${pausedListing.id}/promote`);
  await expect(page.getByRole('heading', { name: 'Your Silver package is waiting' })).toBeVisible();

  await page.goto(`/listing/${activeListing.id}/promote`);
  await page.getByRole('button', { name: 'Use your paid Silver' }).click();
  await expect(page.getByRole('heading', { name: 'Your listing is promoted' })).toBeVisible();
});
