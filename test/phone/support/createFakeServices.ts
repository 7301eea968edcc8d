import { buildDefaultSettings } from '@/domain/account/types';
import { photoLibrary } from '@/services/photos/photoLibrary';
import { CONVERSATION, MESSAGES, OFFER } from '../fixtures/chat';
import { buildReview, LISTINGS, SOLD_LISTING } from '../fixtures/listings';
import { LOG_ENTRY, REPORT } from '../fixtures/moderation';
import * as pricing from '../fixtures/pricing';
import { ALERTS, BLOCK, SAVED_SEARCH, SAVED_WATCH } from '../fixtures/saved';
import { USERS } from '../fixtures/users';

const findUser = (id: string) => USERS.find((user) => user.id === id) ?? null;
const findListing = (id: string) => LISTINGS.find((listing) => listing.id === id) ?? null;

/** Returns a `watch…` mock that emits `getValue(firstArgument)` to its last argument. */
const mockSubscription = (getValue) =>
  jest.fn((...args) => {
    args.at(-1).next(getValue(args[0]));
    return jest.fn();
  });

/** Replaces `createLazyServices`. `user` is null for a signed-out visitor. */
export const createFakeServices = (user) => ({
  account: {
    watchSignIn(listener) {
      listener(user);
      return jest.fn();
    },
    watchUser: mockSubscription(findUser),
    watchSettings: mockSubscription(() => buildDefaultSettings('en')),
    readUser: async (id) => findUser(id),
    readRoleClaim: async (role) => role,
    isSignInLink: (link) => link.includes('oobCode'),
    signInWithLink: jest.fn(),
    setMailLanguage: jest.fn(),
    syncEmailConfirmed: jest.fn(),
    updateSettings: async () => undefined,
  },
  alerts: { watchAlerts: mockSubscription(() => ALERTS), markRead: jest.fn() },
  blocks: {
    watchBlocks: mockSubscription(() => [BLOCK]),
    watchBlock: mockSubscription(() => null),
  },
  catalogue: { watchRows: mockSubscription(() => ({ rows: [], hasMore: false })) },
  chat: {
    watchInbox: mockSubscription(() => [CONVERSATION]),
    watchUnreadConversations: mockSubscription(() => [CONVERSATION]),
    watchConversation: mockSubscription(() => CONVERSATION),
    watchMessages: mockSubscription(() => MESSAGES),
    markConversationRead: jest.fn(),
  },
  dealer: {
    countListingInterest: async (ids) =>
      Object.fromEntries(ids.map((id) => [id, { saveCount: 2, offerCount: 1 }])),
  },
  detail: { watchListing: mockSubscription(findListing) },
  listings: {
    watchSellerListings: mockSubscription(() => LISTINGS),
    watchSellerReviews: mockSubscription(() => LISTINGS.map(buildReview)),
    watchReview: mockSubscription((id) => buildReview(findListing(id))),
    async readEditableListing(id) {
      const listing = findListing(id);
      return { listing, review: buildReview(listing), content: listing, stockNumber: null };
    },
    runCommand: jest.fn(),
    submitListing: jest.fn(),
  },
  moderation: {
    readTargetUserId: async () => REPORT.targetUserId,
    watchQueue: mockSubscription(() => [REPORT]),
    watchOpenReports: mockSubscription(() => [REPORT]),
    watchResolvedReports: mockSubscription(() => []),
    watchLog: mockSubscription(() => [LOG_ENTRY]),
    watchUserLog: mockSubscription(() => [LOG_ENTRY]),
  },
  offers: { watchOffers: mockSubscription(() => [OFFER]) },
  photos: {
    library: photoLibrary,
    local: { readUri: async (path) => `file:///${path}`, deleteDirectory: jest.fn() },
    importPhoto: jest.fn(),
    uploadPhoto: async (_userId, path) => `https://media.mahog.test/${path}`,
  },
  pricing: {
    watchTopModels: mockSubscription(() => [pricing.INDEX_MODEL]),
    watchModels: mockSubscription(() => [pricing.INDEX_MODEL]),
    watchEntries: mockSubscription(() => pricing.INDEX_ENTRIES),
    watchSales: mockSubscription(() => pricing.SALES),
    readPriceHistory: async () => pricing.PRICE_HISTORY,
    readEuroRate: async () => pricing.EURO_RATE,
  },
  privacy: { deleteCachedExport: async () => undefined },
  promotion: {
    getTiers: async () => pricing.TIER_PRICES,
    getUnfinishedPurchases: async () => [],
    recoverPurchases: async () => ({ grants: [], inapplicablePurchases: [] }),
  },
  sales: {
    readRecentlySold: async () => [SOLD_LISTING],
    watchRecentlySold: mockSubscription(() => [SOLD_LISTING]),
  },
  saved: {
    watchSavedWatches: mockSubscription(() => [SAVED_WATCH]),
    watchSavedSearches: mockSubscription(() => [SAVED_SEARCH]),
    readListing: async (id) => findListing(id),
  },
  sellers: { countSales: async () => 12 },
});
