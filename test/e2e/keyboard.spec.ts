import { expect, generateReference, test } from '../support/browser';
import { createChatFixture } from '../support/createChatFixture';
import { getButton } from '../support/getButton';
import { findTabStops, tabAndPress, tabAndType } from '../support/keyboard';
import { generatePhotoFiles, getField } from '../support/wizard';

test.describe('by keyboard alone, with a visible focus', () => {
  test('a visitor searches and opens a watch', async ({ backend, openPage }) => {
    const reference = generateReference();
    const listing = await backend.createListing(await backend.createUser(), { reference });
    const page = await openPage(null);

    await tabAndType(page.getByTestId('hero-search-input'), `${reference}\n`);
    await tabAndPress(page.getByTestId('search-results').getByRole('link'));

    await expect(page).toHaveURL(`/listing/${listing.id}`);
  });

  test('a buyer saves a watch', async ({ backend, openPage }) => {
    const { buyer, listing } = await createChatFixture(backend);
    const page = await openPage(buyer, `/listing/${listing.id}`);

    await tabAndPress(page.getByRole('button', { name: /^Save .*Submariner/ }), 'Space');

    await expect(page.getByRole('button', { name: /from Saved$/ })).toBeVisible();
  });

  test('a buyer sends a message', async ({ backend, openPage }) => {
    const { buyer, listing } = await createChatFixture(backend);
    const page = await openPage(buyer, `/listing/${listing.id}`);

    await tabAndPress(getButton(page, 'Chat'));
    await tabAndType(page.getByTestId('message-input'), 'Any scratches?\n');

    await expect(page.getByTestId('message-bubble')).toContainText('Any scratches?');
  });

  test('a buyer makes an offer', async ({ backend, openPage }) => {
    const { buyer, listing } = await createChatFixture(backend);
    const page = await openPage(buyer, `/listing/${listing.id}`);

    await tabAndPress(getButton(page, 'Make offer'));
    await tabAndType(getField(page, 'Amount'), '42000');
    await tabAndPress(getButton(page, 'Send offer'));

    await expect(page.getByTestId('offer-card')).toContainText('42,000');
  });

  test('a seller lists a watch', async ({ backend, openPage }) => {
    const page = await openPage(await backend.createUser(), '/sell');

    const fileChooser = page.waitForEvent('filechooser');
    await tabAndPress(getButton(page, 'Add photos'));
    await (await fileChooser).setFiles(await generatePhotoFiles(1));
    await expect(page.getByTestId('photo-tile')).toBeVisible();
    await tabAndPress(getButton(page, 'Continue'));
    await tabAndType(page.getByRole('combobox', { name: 'Brand' }), 'Rolex');
    await tabAndType(getField(page, 'Model'), 'Explorer');
    await tabAndPress(page.getByRole('radio', { name: 'Excellent' }), 'Space');
    await tabAndPress(getButton(page, 'Continue'));
    await tabAndType(getField(page, 'Price'), '31000');
    await tabAndPress(getButton(page, 'Continue'));
    await tabAndPress(getButton(page, 'Publish'));

    await expect(page.getByTestId('my-listing-row')).toContainText('Rolex Explorer');
  });

  test('a seller searches their listings', async ({ backend, openPage }) => {
    const { seller } = await createChatFixture(backend);
    const page = await openPage(seller, '/my-listings');

    await tabAndType(getField(page, 'Search my listings'), 'Nautilus');

    await expect(page.getByText('No matches in this tab')).toBeVisible();
  });
});

const DIALOGS = [
  { name: 'a bottom sheet', opener: 'Make offer', width: 390 },
  { name: 'a sheet in the wide layout', opener: 'Report', width: 1280 },
  { name: 'a confirmation dialog', opener: 'Block seller', width: 390 },
];

for (const { name, opener, width } of DIALOGS) {
  test(`${name} holds focus until Escape returns it`, async ({ backend, openPage }) => {
    const { buyer, listing } = await createChatFixture(backend);
    const viewport = { width, height: 844 };
    const page = await openPage(buyer, `/listing/${listing.id}`, { viewport });
    await tabAndPress(getButton(page, opener));
    await expect(page.getByRole('dialog').getByRole('heading').first()).toBeVisible();

    for (const key of ['Tab', 'Shift+Tab']) {
      const stops = await findTabStops(page, { key, pressCount: 12, selector: '[role=dialog] *' });
      expect(stops).toHaveLength(12);
    }
    await page.keyboard.press('Escape');

    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(getButton(page, opener)).toBeFocused();
  });
}

for (const { name, control, path } of [
  { name: 'an inactive tab', control: 'Account', path: '/account' },
  { name: 'a covered screen', control: 'Price index', path: '/prices' },
]) {
  test(`${name} takes no focus`, async ({ openPage }) => {
    const page = await openPage(null);
    await getButton(page, control).click();
    await expect(page).toHaveURL(path);
    await expect(page.getByTestId('home-feed')).toBeAttached();

    const stops = await findTabStops(page, { pressCount: 25, selector: '[aria-hidden=true] *' });

    expect(stops).toEqual([]);
  });
}
