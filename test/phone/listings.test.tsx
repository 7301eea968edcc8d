import { act, fireEvent, screen } from '@testing-library/react-native';
import { openScreen } from '@/hooks/shell/navigation';
import { ACTIVE_LISTING, buildReview, SOLD_LISTING } from './fixtures/listings';
import { LOG_ENTRY } from './fixtures/moderation';
import { BLOCK } from './fixtures/saved';
import { MODERATOR, SELLER } from './fixtures/users';
import { pressDialogButton } from './support/device';
import { pressButton } from './support/elements';
import { launchApp, setUpApp } from './support/setUpApp';

const buildSoldListings = (count: number, overrides = {}) =>
  Array.from({ length: count }, (_, index) => ({
    ...SOLD_LISTING,
    id: `sold${index}`,
    ...overrides,
  }));

const showScreen = (name, params?) => act(async () => openScreen(name, params));

setUpApp();

test('"Delete instead" in Mark sold deletes the listing after confirmation', async () => {
  const { listings } = await launchApp({ path: 'listing/active', user: SELLER });
  await pressButton('listings.actions.sell');
  await pressButton('sales.deleteInstead');
  await pressDialogButton('Delete');
  expect(listings.runCommand.mock.calls).toEqual([['active', 'delete']]);
});

test('My listings loads a listing beyond the first 500 on request', async () => {
  const storedListings = [...buildSoldListings(500), ACTIVE_LISTING];
  const { listings } = await launchApp({ path: 'account', user: SELLER });
  listings.watchSellerListings.mockImplementation((_sellerId, maxCount, { next }) =>
    next(storedListings.slice(0, maxCount)),
  );
  listings.watchSellerReviews.mockImplementation((_sellerId, maxCount, { next }) =>
    next(storedListings.slice(0, maxCount).map(buildReview)),
  );
  await showScreen('MyListings');
  expect(screen.queryByTestId('my-listing-row')).toBeNull();

  await pressButton('listings.loadOlder');

  expect(screen.getByTestId('my-listing-row')).toBeOnTheScreen();
});

describe('Recently sold', () => {
  async function openRecentlySold(storedListings) {
    const { sales } = await launchApp({ path: 'account' });
    sales.watchRecentlySold.mockImplementation((maxCount, { next }) =>
      next(storedListings.slice(0, maxCount)),
    );
    await showScreen('RecentlySold');
    return sales;
  }

  test.each([
    [23, 24],
    [25, 48],
  ])(
    'with %i sales, the limit after scrolling to the end is %i',
    async (saleCount, expectedLimit) => {
      const sales = await openRecentlySold(buildSoldListings(saleCount));
      await fireEvent(screen.getByTestId('recently-sold'), 'endReached');
      expect(sales.watchRecentlySold).toHaveBeenLastCalledWith(expectedLimit, expect.anything());
    },
  );

  test("continues past a page of a blocked seller's sales", async () => {
    await openRecentlySold([...buildSoldListings(24, { sellerId: BLOCK.blockedId }), SOLD_LISTING]);
    expect(screen.getAllByTestId('sold-card')).toHaveLength(1);
  });
});

test('the moderation log shows the title of a removed listing', async () => {
  const { moderation } = await launchApp({ path: 'account', user: MODERATOR });
  moderation.watchLog.mockImplementation((_maxCount, { next }) =>
    next([{ ...LOG_ENTRY, action: 'removeListing', listingTitle: 'Tudor Pelagos' }]),
  );
  await showScreen('Moderation', { tab: 'log' });
  expect(screen.getByText('Tudor Pelagos')).toBeOnTheScreen();
});
