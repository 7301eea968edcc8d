import { ACTORS } from './actors';

const ANYONE = Object.keys(ACTORS);
const OWNER_IN_ANY_STATE = ['owner', 'blocked', 'suspended', 'deleted'];
const ACTIVE_OWNER = ['owner', 'blocked'];
const UNBLOCKED_OWNER = ['owner'];
const OTHER_PARTY = ['otherParty'];
const MODERATOR = ['moderator'];
const PARTIES = [...OWNER_IN_ANY_STATE, ...OTHER_PARTY];
const MEMBERS = [...ACTIVE_OWNER, ...OTHER_PARTY, 'stranger', ...MODERATOR];
const NO_CLIENT_ACCESS = {};

/**
 * Maps a seeded document to the actors who may perform each operation of `buildRequests` on it.
 * Every other operation and actor must be denied. `list` covers all queries. `*` is a generated id.
 */
export const DOCUMENT_ACCESS: Record<string, Record<string, string[]>> = {
  'users/owner': { get: ANYONE },
  'users/owner/private/account': { get: OWNER_IN_ANY_STATE },
  'users/owner/private/settings': {
    get: OWNER_IN_ANY_STATE,
    'update language': ACTIVE_OWNER,
    'update pushToken': ACTIVE_OWNER,
    'update notify': ACTIVE_OWNER,
  },
  'users/owner/quotas/messages': {
    get: OWNER_IN_ANY_STATE,
    create: ACTIVE_OWNER,
    increment: ACTIVE_OWNER,
  },
  'users/owner/quotas/reports': { get: OWNER_IN_ANY_STATE },
  'deletions/*': NO_CLIENT_ACCESS,

  'listings/active': { get: ANYONE, 'list public': ANYONE, 'list by sellerId': OWNER_IN_ANY_STATE },
  'listings/paused': { get: OWNER_IN_ANY_STATE, 'list by sellerId': OWNER_IN_ANY_STATE },
  'listings/hidden': { get: OWNER_IN_ANY_STATE, 'list by sellerId': OWNER_IN_ANY_STATE },
  'listings/active/sellerOnly/review': {
    get: OWNER_IN_ANY_STATE,
    'list by sellerId': OWNER_IN_ANY_STATE,
  },
  'priceHistory/active_1': { get: ANYONE, 'list by listingId': ANYONE },
  'priceHistory/paused_1': { get: OWNER_IN_ANY_STATE, 'list by listingId': OWNER_IN_ANY_STATE },
  'promotions/*': { get: OWNER_IN_ANY_STATE, 'list by sellerId': OWNER_IN_ANY_STATE },
  'deletedListings/*': NO_CLIENT_ACCESS,
  'photoFingerprints/*': NO_CLIENT_ACCESS,

  'catalogueRows/active': { get: ANYONE, list: ANYONE },
  'catalogueSnapshots/current': NO_CLIENT_ACCESS,
  'catalogueParts/*': NO_CLIENT_ACCESS,
  'databaseFormat/current': NO_CLIENT_ACCESS,

  'indexEntries/*': { get: ANYONE, list: ANYONE },
  'indexModels/*': { get: ANYONE, list: ANYONE },
  'indexNames/*': { get: ANYONE, list: ANYONE },
  'indexSales/*': { get: ANYONE },
  'rates/EUR': { get: ANYONE },
  'sales/sold': NO_CLIENT_ACCESS,

  'savedWatches/owner_partyListing': {
    get: OWNER_IN_ANY_STATE,
    'list by userId': OWNER_IN_ANY_STATE,
    create: ACTIVE_OWNER,
    delete: ACTIVE_OWNER,
  },
  'savedSearches/owner_divers': {
    get: OWNER_IN_ANY_STATE,
    'list by userId': OWNER_IN_ANY_STATE,
    create: ACTIVE_OWNER,
    'update name': ACTIVE_OWNER,
    'update notify': ACTIVE_OWNER,
    delete: ACTIVE_OWNER,
  },
  'alerts/owner_restored': { get: OWNER_IN_ANY_STATE, 'list by userId': OWNER_IN_ANY_STATE },
  'searchMatches/*': NO_CLIENT_ACCESS,
  'alertCursors/*': NO_CLIENT_ACCESS,
  'listingCheckpoints/*': NO_CLIENT_ACCESS,

  // The owner is the buyer in `partyListing_owner` and the seller in `active_party`.
  'conversations/partyListing_owner': {
    get: PARTIES,
    'list by buyerId': OWNER_IN_ANY_STATE,
    'list by sellerId': OTHER_PARTY,
    'list unread by the owner': OWNER_IN_ANY_STATE,
    create: UNBLOCKED_OWNER,
    'merge without changes': ACTIVE_OWNER,
  },
  'conversations/partyListing_owner/messages/first': {
    get: PARTIES,
    list: PARTIES,
    create: UNBLOCKED_OWNER,
  },
  'conversations/active_party/messages/first': {
    get: PARTIES,
    list: PARTIES,
    create: UNBLOCKED_OWNER,
  },
  'offers/partyListing_owner_1': {
    get: PARTIES,
    'list by buyerId': OWNER_IN_ANY_STATE,
    'list by sellerId': OTHER_PARTY,
    create: UNBLOCKED_OWNER,
    withdraw: ACTIVE_OWNER,
  },
  'blocks/owner_spammer': {
    get: OWNER_IN_ANY_STATE,
    'list by blockerId': OWNER_IN_ANY_STATE,
    create: ACTIVE_OWNER,
    delete: ACTIVE_OWNER,
  },
  'blocks/spammer_owner': { get: OWNER_IN_ANY_STATE },

  // The owner filed both reports.
  'reports/aboutParty': {
    get: MODERATOR,
    'list by targetUserId': MODERATOR,
    'list about other users': MODERATOR,
  },
  'reports/aboutModerator': NO_CLIENT_ACCESS,
  'moderationLog/removal': { get: MODERATOR, list: MODERATOR },
};

/** Maps a callable to the actors for whom its call in `buildCalls` takes effect. */
export const CALLABLE_ACCESS: Record<string, string[]> = {
  // These act on the caller's own account.
  createProfile: MEMBERS,
  updateProfile: MEMBERS,
  recordEmailConfirmed: MEMBERS,
  markAlertsRead: MEMBERS,
  exportUserData: MEMBERS,
  fileReport: MEMBERS,

  // The inputs of these name the owner's account, listing, conversation or received offer.
  deleteAccount: [...ACTIVE_OWNER, 'deleted'],
  submitListing: ACTIVE_OWNER,
  runListingCommand: ACTIVE_OWNER,
  updateStock: ACTIVE_OWNER,
  countListingInterest: ACTIVE_OWNER,
  markSold: ACTIVE_OWNER,
  undoSale: ACTIVE_OWNER,
  redeemReceipt: ACTIVE_OWNER,
  markConversationRead: [...ACTIVE_OWNER, ...OTHER_PARTY],
  answerOffer: UNBLOCKED_OWNER,

  decideCase: MODERATOR,
  reverseDecision: MODERATOR,
};

export function isExpectedToPass(path: string, operation: string, actorName: string): boolean {
  const row = DOCUMENT_ACCESS[path];
  const actorNames = row[operation] ?? (operation.startsWith('list ') ? row.list : undefined);
  return actorNames?.includes(actorName) ?? false;
}
