import { getCaseId } from '@/domain/moderation/cases';
import { toListingTarget } from '../moderation';
import { locateButton, locateDialog, locateRole, locateTestId, locateText } from './locators';
import type { AuditCase, GetLocator } from './types';

/** One case per route, keyed by route name. All but `Welcome` are audited signed in. */
export const ROUTE_CASES = {
  Welcome: { getPath: () => '/welcome', content: locateTestId('password') },
  Home: { getPath: () => '/', content: locateTestId('listing-card') },
  Search: {
    getPath: ({ reference }) => `/search?q=${reference}`,
    content: locateTestId('save-search'),
  },
  Inbox: { getPath: () => '/inbox', content: locateTestId('inbox-row') },
  Account: { getPath: () => '/account', content: locateText('account.moderation') },
  Listing: {
    getPath: ({ listing }) => `/listing/${listing.id}`,
    content: locateText('pricing.fair.showComparables'),
  },
  Sell: { getPath: () => '/sell', content: locateButton('sell.photos.library') },
  EditListing: {
    getPath: ({ ownListing }) => `/listing/${ownListing.id}/edit`,
    content: locateButton('sell.saveChanges'),
  },
  MyListings: { getPath: () => '/my-listings', content: locateTestId('my-listing-row') },
  Promote: {
    getPath: ({ ownListing }) => `/listing/${ownListing.id}/promote`,
    content: locateTestId('promotion-preview'),
  },
  Seller: {
    getPath: ({ seller }) => `/seller/${seller.id}`,
    content: locateText('sellers.watches'),
  },
  Saved: { getPath: () => '/saved', content: locateTestId('saved-watch') },
  Alerts: { getPath: () => '/alerts', content: locateTestId('alert-row') },
  Conversation: {
    getPath: ({ conversation }) => `/inbox/${conversation.id}`,
    content: locateButton('offers.actions.withdraw'),
  },
  PriceIndex: { getPath: () => '/prices', content: locateTestId('index-row') },
  Model: {
    getPath: ({ listing }) => `/prices/${listing.modelKey}`,
    content: locateTestId('model-headline'),
  },
  RecentlySold: {
    getPath: () => '/sold',
    content: ({ page }) => page.getByTestId('recently-sold').getByTestId('sold-card'),
  },
  Settings: { getPath: () => '/settings', content: locateText('settings.topics.offers.detail') },
  BlockedUsers: { getPath: () => '/settings/blocked', content: locateTestId('blocked-user') },
  DeleteAccount: { getPath: () => '/delete-account', content: locateText('privacy.intro.title') },
  Terms: { getPath: () => '/terms', content: locateText('privacy.terms.title') },
  Privacy: { getPath: () => '/privacy', content: locateText('privacy.policy.title') },
  Moderation: { getPath: () => '/moderation', content: locateTestId('queue-row') },
  ModerationCase: {
    getPath: ({ listing }) => `/moderation/${getCaseId(toListingTarget(listing))}`,
    content: locateTestId('report-card'),
  },
  NotFound: { getPath: () => '/no-such-page', content: locateText('common.notFoundBody') },
} satisfies Record<string, AuditCase>;

const { EditListing, Listing, ModerationCase, MyListings, Search, Sell } = ROUTE_CASES;

const buildDialogCase = (route: AuditCase, ...controls: GetLocator[]): AuditCase => ({
  ...route,
  controls,
  content: locateDialog,
});

const locateStepTab =
  (index: number): GetLocator =>
  ({ page }) =>
    page.getByRole('tab').nth(index);

const buildStepCase = (index: number, content: GetLocator): AuditCase => ({
  ...EditListing,
  controls: [locateStepTab(index)],
  content,
});

/** Sheets, dialogs and states that are not the first view of a route. */
export const STATE_CASES: Record<string, AuditCase> = {
  'sort sheet': buildDialogCase(Search, locateTestId('open-sort')),
  'save search sheet': buildDialogCase(Search, locateTestId('save-search')),
  'saved searches': { getPath: () => '/saved?tab=searches', content: locateTestId('saved-search') },
  'photo viewer': buildDialogCase(Listing, locateButton('detail.photo', { position: 1, total: 2 })),
  'offer sheet': buildDialogCase(Listing, locateButton('offers.make')),
  'report sheet': buildDialogCase(Listing, locateButton('moderation.report.button')),
  'confirmation dialog': buildDialogCase(Listing, locateButton('detail.blockSeller')),
  'wizard error': {
    ...Sell,
    controls: [locateButton('common.continue')],
    content: locateText('sell.errors.noPhotos'),
  },
  'photo sheet': buildDialogCase(
    EditListing,
    locateStepTab(0),
    locateButton('sell.photos.position', { number: 1, total: 1 }),
  ),
  'watch step': buildStepCase(1, locateRole('textbox', 'sell.fields.year')),
  'price step': buildStepCase(2, locateTestId('fair-price')),
  'review step': buildStepCase(3, locateText('sell.steps.review.title')),
  'mark sold sheet': buildDialogCase(MyListings, locateButton('listings.actions.sell')),
  'reprice sheet': buildDialogCase(
    MyListings,
    locateButton('dealer.select'),
    locateText('dealer.selectAll'),
    locateButton('dealer.reprice'),
  ),
  'decision sheet': buildDialogCase(
    ModerationCase,
    locateButton('moderation.actions.removeListing.label'),
  ),
};

/** The wide layout shows the filters in a column of the Search screen instead of a sheet. */
export const PHONE_STATE_CASES = {
  'filter sheet': buildDialogCase(Search, locateTestId('open-filters')),
  ...STATE_CASES,
};
