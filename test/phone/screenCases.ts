import { CONVERSATION } from './fixtures/chat';
import { ACTIVE_LISTING, PHONE_REJECTION, PROMOTED_LISTING } from './fixtures/listings';
import { LOG_ENTRY, REPORT } from './fixtures/moderation';
import { SAVED_SEARCH } from './fixtures/saved';
import { BLOCKED_USER, BUYER, MODERATOR, SELLER } from './fixtures/users';

/**
 * A screen is loaded once it shows `text`, or the translation of `messageKey`. `user` defaults to
 * `BUYER`, and null means signed out.
 */
export const SCREEN_CASES = [
  { route: 'Home', path: '', user: null, text: 'Oris Aquis' },
  { route: 'Search', path: 'search?q=submariner&brands=Rolex', text: '45,000' },
  { route: 'Inbox', path: 'inbox', text: SELLER.displayName },
  { route: 'Account', path: 'account', text: BUYER.email },
  { route: 'Welcome', path: 'welcome', user: null, messageKey: 'account.toSignUp' },
  { route: 'Listing', path: 'listing/active', text: ACTIVE_LISTING.description },
  { route: 'Listing', path: 'listing/promoted', user: SELLER, text: PROMOTED_LISTING.description },
  { route: 'Sell', path: 'sell', user: SELLER, messageKey: 'sell.steps.photos.title' },
  {
    route: 'EditListing',
    path: 'listing/active/edit',
    user: SELLER,
    messageKey: 'sell.photos.cover',
  },
  { route: 'MyListings', path: 'my-listings', user: SELLER, text: 'Oris Aquis' },
  { route: 'MyListings', path: 'my-listings?tab=sold', user: SELLER, messageKey: 'sales.undo' },
  {
    route: 'MyListings',
    path: 'my-listings?tab=rejected',
    user: SELLER,
    text: PHONE_REJECTION.text,
  },
  { route: 'Promote', path: 'listing/active/promote', user: SELLER, text: '₪149.90' },
  { route: 'Seller', path: 'seller/seller', text: 'Oris Aquis' },
  { route: 'Saved', path: 'saved', text: '48,000' },
  { route: 'Saved', path: 'saved?tab=searches', text: SAVED_SEARCH.name },
  { route: 'Alerts', path: 'alerts', text: '48,000' },
  { route: 'Conversation', path: `inbox/${CONVERSATION.id}`, user: SELLER, text: '41,500' },
  { route: 'PriceIndex', path: 'prices', text: '44,100' },
  { route: 'Model', path: `prices/${ACTIVE_LISTING.modelKey}`, text: '44,050' },
  { route: 'RecentlySold', path: 'sold', text: '43,250' },
  { route: 'Settings', path: 'settings', messageKey: 'settings.topics.offers.detail' },
  { route: 'BlockedUsers', path: 'settings/blocked', text: BLOCKED_USER.displayName },
  { route: 'DeleteAccount', path: 'delete-account', messageKey: 'privacy.intro.title' },
  { route: 'Terms', path: 'terms', messageKey: 'privacy.terms.title' },
  { route: 'Privacy', path: 'privacy', messageKey: 'privacy.policy.title' },
  { route: 'Moderation', path: 'moderation', user: MODERATOR, text: 'Rolex Submariner' },
  { route: 'Moderation', path: 'moderation?tab=log', user: MODERATOR, text: LOG_ENTRY.reason },
  {
    route: 'ModerationCase',
    path: 'moderation/listing_active',
    user: MODERATOR,
    text: REPORT.evidence.reporterText,
  },
  { route: 'NotFound', path: 'missing/page', messageKey: 'common.notFoundTitle' },
];
