import { UNSAFE_DESCRIPTION } from '@/bench/soak/actions/content';
import { INITIAL_SEARCH_NAME } from '@/bench/soak/actions/saved';
import { INVARIANTS } from '@/bench/soak/invariants';
import { runSoak } from '@/bench/soak/runSoak';
import { NO_FILTERS } from '@/domain/search/criteria';
import { IsolatedBackend } from '../support/IsolatedBackend';

// A concurrency of 1 makes the run identical every time.
const OPTIONS = { seed: 1, actionCount: 400, userCount: 10, concurrency: 1 };
const RUN_TIMEOUT_MS = 300_000;

const backend = new IsolatedBackend();
let result;

beforeAll(async () => {
  await backend.open();
  result = await runSoak(backend, OPTIONS);
}, RUN_TIMEOUT_MS);

afterAll(() => backend.close());

test('a short run has no failures', () => {
  expect(result.failures).toEqual([]);
});

test.each([
  'droppedEvents',
  'repeatedEvents',
  'delayedEvents',
  'failedMediaCalls',
  'failedPushes',
  'expiredOffers',
  'expiredPromotions',
  'batchedSearchAlerts',
])('the run includes %s', (name) => {
  expect(result.totals[name]).toBeGreaterThan(0);
});

const updateAll = (key, changes) => (state) => ({
  [key]: state[key].map((document) => ({ ...document, ...changes })),
});
const duplicateAll = (key) => (state) => ({ [key]: [...state[key], ...state[key]] });
const deleteAll = (key) => () => ({ [key]: [] });
const duplicateOffer =
  (status) =>
  ({ offers: [offer] }) => ({ offers: Array(2).fill({ ...offer, status }) });
const updateOwnedListings =
  (changes) =>
  ({ ownedListings }) => ({
    ownedListings: ownedListings.map(({ listing, review }) => ({
      listing: { ...listing, ...changes },
      review,
    })),
  });

/** For each invariant, a function that returns the corrupted parts of the final state. */
const CORRUPTIONS = {
  'no acknowledged write is lost': deleteAll('writtenDocuments'),
  'no acknowledged deal is lost': ({ offers, expected }) => ({
    offers: offers.map((offer) => ({ ...offer, status: 'pending' })),
    expected: { ...expected, cancelledOfferIds: new Set(), restrictedUserIds: new Set() },
  }),
  'each listing has the status that its seller set last': updateOwnedListings({ status: 'paused' }),
  'a sale is undone only if its seller undid it': updateAll('sales', { status: 'undone' }),

  'no revision is undecided without an open report': updateOwnedListings({ status: 'pending' }),
  'no sale is held without an open report': updateAll('sales', { status: 'held' }),
  'each approved revision is published': updateOwnedListings({ priceIls: 1 }),
  'no unsafe content is published': updateAll('listings', { description: UNSAFE_DESCRIPTION }),
  'a listing is hidden exactly while its seller is suspended': updateAll('listings', {
    hidden: true,
  }),
  'each photo of a listing or a report exists': deleteAll('fileUrls'),

  'no alert is duplicated': duplicateAll('alerts'),
  'no saved search alerts twice within an hour': duplicateAll('alerts'),
  'each alert has exactly one push attempt': duplicateAll('pushAttempts'),
  'no message is pushed twice': duplicateAll('pushAttempts'),
  'each price drop is processed': ({ listings }) => ({
    savedWatches: listings.map(({ id, priceIls }) => ({
      id,
      listingId: id,
      priceAtSaveIls: priceIls + 1,
      savedAt: new Date(0),
    })),
  }),
  'each new match of a saved search is processed': ({ listings }) => ({
    savedSearches: listings.map(({ id, model }) => ({
      id,
      name: INITIAL_SEARCH_NAME,
      query: model,
      filters: NO_FILTERS,
      createdAt: new Date(0),
    })),
  }),

  'no listing has two accepted offers': duplicateOffer('accepted'),
  'a listing has a deal exactly while an offer is accepted': updateAll('listings', {
    hasDeal: true,
  }),
  'no conversation has two pending offers': duplicateOffer('pending'),
  'no offer is pending after it should have closed': updateAll('offers', { status: 'pending' }),
  'each conversation shows its latest offer': deleteAll('offers'),
  'each message and offer is processed': updateAll('messages', { isProcessed: false }),
  'no blocked conversation is unread': ({ conversations }) => ({
    blocks: conversations.map(({ buyerId, sellerId }) => ({
      blockerId: buyerId,
      blockedId: sellerId,
    })),
  }),

  'each tier is unexpired and has a receipt': updateAll('listings', { tier: 'diamond' }),
  'each redeemed receipt has exactly one promotion': duplicateAll('promotions'),

  'the catalogue equals the listings on sale': updateAll('catalogueListings', { priceIls: 1 }),
  'the monthly averages equal a recomputation': updateAll('indexEntries', { avgPriceIls: 1 }),
  'the trends equal a recomputation': duplicateAll('sales'),

  'a deleted listing leaves no derived documents': deleteAll('listings'),
  'a deleted account leaves no private data': ({ expected }) => ({
    savedWatches: [...expected.deletedUserIds].map((userId) => ({ userId })),
  }),
};

test.each(Object.entries(INVARIANTS))('"%s" fails on a corrupted state', (name, findViolations) => {
  const corruptedState = { ...result.finalState, ...CORRUPTIONS[name](result.finalState) };
  expect(findViolations(corruptedState)).not.toEqual([]);
});
