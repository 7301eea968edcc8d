import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { updateListing } from '@/dev/seed/updateListing';
import { LISTING_LIMITS } from '@/domain/listings/limits';
import { SAVED_LIMITS } from '@/domain/saved/limits';
import { NO_FILTERS, SEARCH_LIMITS } from '@/domain/search/criteria';
import { sendAlert } from '@/functions/src/alerts/sendAlert';
import { createSavedService } from '@/services/saved/createSavedService';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
const owner = { id: 'owner', role: 'user' };
const otherUser = { id: 'otherUser', role: 'user' };
const ID = 'owner_listing1';
const TITLE_LENGTH = LISTING_LIMITS.brandLength + 1 + LISTING_LIMITS.modelLength;

const WATCH = { listingId: 'listing1', title: 'Rolex Submariner', priceAtSaveIls: 45_000 };
const SEARCH = {
  userId: 'owner',
  name: 'Divers',
  query: 'Submariner',
  filters: NO_FILTERS,
  notify: true,
};
const DOCUMENTS = {
  savedWatches: { ...WATCH, userId: 'owner', savedAt: serverTimestamp() },
  savedSearches: { ...SEARCH, createdAt: serverTimestamp(), lastNotifiedAt: null },
};

beforeEach(async () => {
  await Promise.all([backend.createUser(owner), backend.createUser(otherUser)]);
  await backend.createListing(otherUser, { id: 'listing1', photoUrls: [] });
});

const getRef = (user, path) => doc(backend.getClient(user), path);
const getService = () => createSavedService({ db: backend.getClient(owner) });
const buildQuota = (count) => ({ count, usedAt: serverTimestamp(), usedFor: ID });
const setQuotaCount = (name, count) => backend.db.doc(`users/owner/quotas/${name}`).set({ count });
const readQuotaCount = async (name) =>
  (await backend.readDocument(`users/owner/quotas/${name}`)).count;
const listOwnerDocuments = (user, name) =>
  getDocs(query(collection(backend.getClient(user), name), where('userId', '==', 'owner')));

const createWithQuota = (name, { user = owner, count = 1, fields = {} } = {}) =>
  writeBatch(backend.getClient(user))
    .set(getRef(user, `${name}/${ID}`), { ...DOCUMENTS[name], ...fields })
    .set(getRef(user, `users/${user.id}/quotas/${name}`), buildQuota(count))
    .commit();

describe.each([
  {
    name: 'savedWatches',
    max: SAVED_LIMITS.watchCount,
    createDocument: () => getService().saveWatch('owner', WATCH),
    deleteDocument: () => getService().removeWatch('owner', 'listing1'),
  },
  {
    name: 'savedSearches',
    max: SAVED_LIMITS.searchCount,
    createDocument: () => getService().saveSearch({ ...SEARCH, id: ID }),
    deleteDocument: () => getService().deleteSearch({ id: ID, userId: 'owner' }),
  },
])('$name', ({ name, max, createDocument, deleteDocument }) => {
  test('only the owner can read a document', async () => {
    await createDocument();
    await assertSucceeds(listOwnerDocuments(owner, name));
    for (const user of [otherUser, null]) {
      await assertFails(getDoc(getRef(user, `${name}/${ID}`)));
      await assertFails(listOwnerDocuments(user, name));
    }
  });

  test("another user cannot create the owner's document", () =>
    assertFails(createWithQuota(name, { user: otherUser })));

  test("another user cannot delete the owner's document", async () => {
    await createDocument();
    const batch = writeBatch(backend.getClient(otherUser))
      .delete(getRef(otherUser, `${name}/${ID}`))
      .set(getRef(otherUser, `users/otherUser/quotas/${name}`), buildQuota(-1));
    await assertFails(batch.commit());
  });

  test('a suspended owner cannot create a document', async () => {
    await backend.db.doc('users/owner').update({ suspended: true });
    await assertFails(createWithQuota(name));
  });

  test('a create without its quota write is denied', () =>
    assertFails(setDoc(getRef(owner, `${name}/${ID}`), DOCUMENTS[name])));

  test('the quota cannot be lowered without a delete', async () => {
    await createDocument();
    await assertFails(setDoc(getRef(owner, `users/owner/quotas/${name}`), buildQuota(0)));
  });

  test('a create that reaches the limit is allowed', async () => {
    await setQuotaCount(name, max - 1);
    await assertSucceeds(createDocument());
  });

  test('a create beyond the limit is denied', async () => {
    await setQuotaCount(name, max);
    await assertFails(createWithQuota(name, { count: max + 1 }));
  });

  test('the service names the limit', async () => {
    await setQuotaCount(name, max);
    await expect(createDocument()).rejects.toMatchObject({ values: { max } });
  });

  test('the service counts a repeated create once', async () => {
    await createDocument();
    await createDocument();
    expect(await readQuotaCount(name)).toBe(1);
  });

  test('the service counts a repeated delete once', async () => {
    await createDocument();
    await deleteDocument();
    await deleteDocument();
    expect(await readQuotaCount(name)).toBe(0);
  });
});

test.each([
  ['savedWatches', { title: 'x'.repeat(TITLE_LENGTH), priceAtSaveIls: LISTING_LIMITS.maxPriceIls }],
  [
    'savedSearches',
    {
      name: 'ש'.repeat(SAVED_LIMITS.searchNameLength),
      query: 'ש'.repeat(SEARCH_LIMITS.queryLength),
    },
  ],
])('%s accepts values at their limits', (name, fields) =>
  assertSucceeds(createWithQuota(name, { fields })),
);

test.each([
  ['savedWatches', 'userId', 'otherUser'],
  ['savedWatches', 'title', 'x'.repeat(TITLE_LENGTH + 1)],
  ['savedWatches', 'priceAtSaveIls', LISTING_LIMITS.maxPriceIls + 1],
  ['savedWatches', 'savedAt', new Date(0)],
  ['savedWatches', 'lowestPriceIls', 50_000],
  ['savedSearches', 'userId', 'otherUser'],
  ['savedSearches', 'name', 'x'.repeat(SAVED_LIMITS.searchNameLength + 1)],
  ['savedSearches', 'query', 'x'.repeat(SEARCH_LIMITS.queryLength + 1)],
  ['savedSearches', 'createdAt', new Date(0)],
  ['savedSearches', 'alertKeys', ['all']],
])('%s rejects an invalid %s', (name, field, value) =>
  assertFails(createWithQuota(name, { fields: { [field]: value } })),
);

test.each([
  ['maxPrice', '50000'],
  ['conditions', ['mint']],
  ['cities', Array(SEARCH_LIMITS.choices + 1).fill('haifa')],
  ['brands', [7]],
])('savedSearches rejects an invalid %s filter', (field, value) =>
  assertFails(
    createWithQuota('savedSearches', { fields: { filters: { ...NO_FILTERS, [field]: value } } }),
  ),
);

test('a paused listing cannot be saved', async () => {
  await updateListing(backend.server, 'listing1', { status: 'paused' });
  await expect(getService().saveWatch('owner', WATCH)).rejects.toMatchObject({
    code: 'saved.errors.watchUnavailable',
  });
});

describe('updating a saved search', () => {
  const updateSearch = (user, changes) => updateDoc(getRef(user, `savedSearches/${ID}`), changes);

  beforeEach(async () => {
    await createWithQuota('savedSearches');
    await backend.runJobs('retryMissedAlerts');
  });

  test('the owner can change name and notify', () =>
    assertSucceeds(updateSearch(owner, { name: 'Renamed', notify: false })));

  test('another user cannot change its name', () =>
    assertFails(updateSearch(otherUser, { name: 'Renamed' })));

  test.each([
    ['query', 'Daytona'],
    ['userId', 'otherUser'],
    ['lastNotifiedAt', new Date(0)],
    ['alertKeys', []],
  ])('the owner cannot change %s', (field, value) =>
    assertFails(updateSearch(owner, { [field]: value })),
  );
});

describe('alerts', () => {
  const PATH = 'alerts/owner_event1';

  beforeEach(() =>
    sendAlert(backend.server, {
      id: 'event1',
      userId: 'owner',
      content: { kind: 'accountRestored' },
    }),
  );

  test('only the recipient can read an alert', async () => {
    expect((await listOwnerDocuments(owner, 'alerts')).size).toBe(1);
    for (const user of [otherUser, null]) {
      await assertFails(getDoc(getRef(user, PATH)));
      await assertFails(listOwnerDocuments(user, 'alerts'));
    }
  });

  test('the recipient cannot write an alert', async () => {
    await assertFails(setDoc(getRef(owner, 'alerts/owner_event2'), { userId: 'owner' }));
    await assertFails(updateDoc(getRef(owner, PATH), { isRead: true }));
    await assertFails(deleteDoc(getRef(owner, PATH)));
  });
});
