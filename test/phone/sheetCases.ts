import { screen, userEvent } from '@testing-library/react-native';
import { CONVERSATION } from './fixtures/chat';
import { SAVED_SEARCH } from './fixtures/saved';
import { MODERATOR, SELLER } from './fixtures/users';
import { pressButton } from './support/elements';

async function openRepriceSheet() {
  await pressButton('dealer.select');
  await userEvent.press(screen.getAllByTestId('my-listing-row')[0]);
  await pressButton('dealer.reprice');
}

/** Sheets that contain a text input. */
export const FORM_SHEET_CASES = [
  { name: 'offer', path: 'listing/active', openSheet: () => pressButton('offers.make') },
  {
    name: 'report',
    path: 'listing/active',
    openSheet: () => pressButton('moderation.report.button'),
  },
  {
    name: 'counteroffer',
    path: `inbox/${CONVERSATION.id}`,
    user: SELLER,
    openSheet: () => pressButton('offers.actions.counter'),
  },
  {
    name: 'mark sold',
    path: 'my-listings',
    user: SELLER,
    openSheet: () => pressButton('listings.actions.sell'),
  },
  { name: 'reprice', path: 'my-listings', user: SELLER, openSheet: openRepriceSheet },
  { name: 'filters', path: 'search', openSheet: () => pressButton('search.filters') },
  { name: 'save search', path: 'search?q=oris', openSheet: () => pressButton('saved.saveSearch') },
  {
    name: 'rename search',
    path: 'saved?tab=searches',
    openSheet: () => pressButton('saved.renameSearch', { name: SAVED_SEARCH.name }),
  },
  {
    name: 'decision',
    path: 'moderation/listing_active',
    user: MODERATOR,
    openSheet: () => pressButton('moderation.actions.removeListing.label'),
  },
];

export const OTHER_SHEET_CASES = [
  {
    name: 'sort',
    path: 'search',
    openSheet: () => userEvent.press(screen.getByTestId('open-sort')),
  },
  {
    name: 'duplicate search',
    path: 'search?q=submariner&box=1',
    openSheet: () => pressButton('saved.searchSaved'),
  },
  {
    name: 'listing menu',
    path: 'listing/active',
    user: SELLER,
    openSheet: () => pressButton('listings.actions.more'),
  },
  {
    name: 'photo viewer',
    path: 'listing/active',
    openSheet: () => pressButton('detail.photo', { position: 1, total: 2 }),
  },
  {
    name: 'draft photo',
    path: 'listing/active/edit',
    user: SELLER,
    openSheet: () => pressButton('sell.photos.position', { number: 2, total: 2 }),
  },
];
