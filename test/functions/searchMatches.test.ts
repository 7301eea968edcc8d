import { addBlock } from '@/dev/seed/addBlock';
import { addSavedSearch } from '@/dev/seed/addSaved';
import { updateListing } from '@/dev/seed/updateListing';
import { ALERT_LIMITS } from '@/domain/alerts/limits';
import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time/durations';
import { indexSavedSearch } from '@/functions/src/alerts/indexSavedSearch';
import { alertListingChange } from '@/functions/src/alerts/processListingChange';
import { countDocumentReads } from '../support/countDocumentReads';
import { createFailingServer } from '../support/createFailingServer';
import { readAlerts } from '../support/readAlerts';
import { DELIVERY_MODES, setUpAlertFixture } from '../support/setUpAlertFixture';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
const { server } = backend;

const saveSearch = (user, overrides = {}) =>
  addSavedSearch(server, user.id, {
    query: 'Submariner',
    filters: { box: true, maxPrice: 50_000 },
    ...overrides,
  });

/** Returns the listing ids of each saved-search alert of `user`. */
const readMatchedIds = async (user) =>
  (await readAlerts(backend, user))
    .filter(({ kind }) => kind === 'searchMatches')
    .map(({ listingIds }) => listingIds.sort());

async function runBatchJobAfter(delayMs) {
  backend.advanceTime(delayMs);
  await backend.runJobs('sendDueMatches');
}

describe.each(DELIVERY_MODES)('with triggers %s', (_mode, reorderEvents) => {
  const { users, publishListing, editListing, runCommand, runAndDeliver } = setUpAlertFixture(
    backend,
    reorderEvents,
  );

  async function pauseAndResume(listing) {
    await runCommand(listing, 'pause');
    await runCommand(listing, 'resume');
  }

  async function leaveAndReenterRange(listing) {
    await editListing(listing, { priceIls: 55_000 });
    await editListing(listing, { priceIls: 45_000 });
  }

  test('the first match is pushed immediately and opens the listing', async () => {
    await saveSearch(users.buyer);
    const listing = await publishListing();
    expect(backend.readPushes(users.buyer)).toMatchObject([
      { data: { path: `/listing/${listing.id}` } },
    ]);
  });

  test.each([
    ['another model', { model: 'Daytona', reference: '116500LN' }],
    ['no box', { box: false }],
    ['a price above the range', { priceIls: 50_001 }],
    ['the pending status', { status: 'pending' }],
    ['a suspended seller', { hidden: true }],
  ])('a listing with %s creates no alert', async (_name, overrides) => {
    await saveSearch(users.buyer);
    await publishListing(overrides);
    expect(await readMatchedIds(users.buyer)).toEqual([]);
  });

  test('a search with notify off creates no alert', async () => {
    await saveSearch(users.buyer, { notify: false });
    await publishListing();
    expect(await readMatchedIds(users.buyer)).toEqual([]);
  });

  test('a seller is not alerted to their own listing', async () => {
    await saveSearch(users.seller);
    await publishListing();
    expect(await readMatchedIds(users.seller)).toEqual([]);
  });

  test("a blocked seller's listing creates no alert", async () => {
    await saveSearch(users.buyer);
    await addBlock(server, users.buyer.id, users.seller.id);
    await publishListing();
    expect(await readMatchedIds(users.buyer)).toEqual([]);
  });

  test('a price cut into the range is a first match', async () => {
    const listing = await publishListing({ priceIls: 55_000 });
    await saveSearch(users.buyer);
    await editListing(listing, { priceIls: 50_000 });
    expect(await readMatchedIds(users.buyer)).toEqual([[listing.id]]);
  });

  test('a listing that was paused when the search was saved matches on resuming', async () => {
    const listing = await publishListing();
    await runCommand(listing, 'pause');
    await runAndDeliver(() => saveSearch(users.buyer));
    await runCommand(listing, 'resume');
    expect(await readMatchedIds(users.buyer)).toEqual([[listing.id]]);
  });

  test.each([
    ['a description edit', (listing) => editListing(listing, { description: 'Serviced.' })],
    ['a cut within the range', (listing) => editListing(listing, { priceIls: 44_000 })],
    ['a pause and resume', pauseAndResume],
  ])(
    'a listing that matched when the search was saved ignores %s',
    async (_name, changeListing) => {
      const listing = await publishListing();
      await saveSearch(users.buyer);
      await changeListing(listing);
      expect(await readMatchedIds(users.buyer)).toEqual([]);
    },
  );

  test.each([
    ['a pause and resume', pauseAndResume],
    ['leaving and reentering the range', leaveAndReenterRange],
  ])('a match whose alert has been deleted is not repeated by %s', async (_name, changeListing) => {
    await saveSearch(users.buyer);
    const listing = await publishListing();
    backend.advanceTime((ALERT_LIMITS.retentionDays + 1) * DAY);
    await backend.runJobs('deleteOldAlerts');
    await changeListing(listing);
    expect(backend.readPushes(users.buyer)).toHaveLength(1);
  });

  describe('two more matches within the hour', () => {
    let search, first, second, third;

    beforeEach(async () => {
      search = await saveSearch(users.buyer);
      first = await publishListing();
      second = await publishListing();
      third = await publishListing();
    });

    test('are not sent before the hour ends', async () => {
      await runBatchJobAfter(59 * MINUTE);
      expect(await readMatchedIds(users.buyer)).toEqual([[first.id]]);
    });

    test('are sent as one push that opens the search', async () => {
      await runBatchJobAfter(HOUR);
      await runBatchJobAfter(HOUR);
      expect(backend.readPushes(users.buyer).slice(1)).toMatchObject([
        {
          body: '2 watches match your search.',
          data: { path: expect.stringMatching(/^\/search\?q=Submariner&.*sort=newest$/) },
        },
      ]);
    });

    test('start a new hour when they are sent', async () => {
      await runBatchJobAfter(HOUR);
      await publishListing();
      expect(await readMatchedIds(users.buyer)).toEqual([[first.id], [second.id, third.id].sort()]);
    });

    test.each([
      ['paused', () => runCommand(second, 'pause')],
      ['deleted', () => runCommand(second, 'delete')],
      ['sold', () => updateListing(server, second.id, { status: 'sold' })],
      ['priced out of range', () => editListing(second, { priceIls: 55_000 })],
    ])('exclude a listing that was %s meanwhile', async (_name, changeListing) => {
      await changeListing();
      await runBatchJobAfter(HOUR);
      expect(await readMatchedIds(users.buyer)).toEqual([[first.id], [third.id]]);
    });

    test.each([
      ['the seller is blocked', () => addBlock(server, users.buyer.id, users.seller.id)],
      [
        'notify is turned off',
        () => backend.db.doc(`savedSearches/${search.id}`).update({ notify: false }),
      ],
      ['the search is deleted', () => backend.db.doc(`savedSearches/${search.id}`).delete()],
    ])('are discarded if %s meanwhile', async (_name, applyChange) => {
      await applyChange();
      await runBatchJobAfter(HOUR);
      expect(await readMatchedIds(users.buyer)).toEqual([[first.id]]);
    });

    test('are deleted with their search', async () => {
      await runAndDeliver(() => backend.db.doc(`savedSearches/${search.id}`).delete());
      expect(await backend.readCollection('searchMatches')).toEqual([]);
    });
  });
});

describe('recovery', () => {
  const { users } = setUpAlertFixture(backend);
  let search, listing;

  beforeEach(async () => {
    search = await saveSearch(users.buyer);
    backend.advanceTime(SECOND);
    listing = await backend.createListing(users.seller);
  });

  test('a search that is indexed after the listing was processed still matches it', async () => {
    await alertListingChange.run(server, listing);
    await indexSavedSearch.run(server, search);
    expect(await readMatchedIds(users.buyer)).toEqual([[listing.id]]);
  });

  test('the job sends a match whose triggers were both lost', async () => {
    await backend.runJobs('retryMissedAlerts');
    expect(await readMatchedIds(users.buyer)).toEqual([[listing.id]]);
  });

  test('the batch job sends a match that was queued by an interrupted run', async () => {
    await indexSavedSearch.run(server, search);
    const nextListing = await backend.createListing(users.seller);
    backend.advanceTime(HOUR);
    await expect(
      alertListingChange.run(createFailingServer(server, 1), nextListing),
    ).rejects.toThrow();
    await runBatchJobAfter(MINUTE);
    expect(await readMatchedIds(users.buyer)).toEqual([[listing.id], [nextListing.id]]);
  });
});

describe('concurrent listings', () => {
  const { users } = setUpAlertFixture(backend);

  test('are each sent once to every search', async () => {
    const searches = [];
    for (let index = 0; index < 3; index++) searches.push(await saveSearch(users.buyer));
    await backend.deliverTriggers();
    backend.advanceTime(SECOND);
    const listings = await Promise.all(
      Array.from({ length: 2 }, () => backend.createListing(users.seller)),
    );

    await Promise.all(listings.map((listing) => alertListingChange.run(server, listing)));
    await runBatchJobAfter(HOUR);

    const expectedIds = searches.flatMap(() => listings.map(({ id }) => id));
    expect((await readMatchedIds(users.buyer)).flat().sort()).toEqual(expectedIds.sort());
  });
});

describe('cost', () => {
  const { users } = setUpAlertFixture(backend);

  async function countReadsOfNewListing() {
    const listing = await backend.createListing(users.seller);
    return countDocumentReads(() => alertListingChange.run(server, listing));
  }

  test('a new listing does not read searches for other watches', async () => {
    const readCountWithoutSearches = await countReadsOfNewListing();
    for (const query of ['Speedmaster', 'Rolex Daytona', 'קרטייה', '5711/1A'])
      await saveSearch(users.buyer, { query });
    await backend.deliverTriggers();
    expect(await countReadsOfNewListing()).toBe(readCountWithoutSearches);
  });
});
