import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
let users;

beforeEach(async () => {
  users = {
    owner: await backend.createUser(),
    otherUser: await backend.createUser(),
    visitor: null,
  };
});

const createListing = (overrides = {}) =>
  backend.createListing(users.owner, { photoUrls: [], ...overrides });

const PRIVATE_STATES = [
  { status: 'pending' },
  { status: 'paused' },
  { status: 'rejected' },
  { status: 'removed' },
  { hidden: true },
];

describe.each([
  ['owner', 'can', assertSucceeds],
  ['otherUser', 'cannot', assertFails],
  ['visitor', 'cannot', assertFails],
])('the %s', (role, ownerOnlyVerb, assertOwnerOnly) => {
  const getDb = () => backend.getClient(users[role]);
  const queryByOwner = (source) => getDocs(query(source, where('sellerId', '==', users.owner.id)));
  const queryPriceHistory = (id) =>
    getDocs(query(collection(getDb(), 'priceHistory'), where('listingId', '==', id)));

  test.each(['active', 'sold'])('can get a listing that is %s', async (status) => {
    const { id } = await createListing({ status });
    await assertSucceeds(getDoc(doc(getDb(), 'listings', id)));
  });

  test.each(PRIVATE_STATES)(`${ownerOnlyVerb} get a listing with %j`, async (state) => {
    const { id } = await createListing(state);
    await assertOwnerOnly(getDoc(doc(getDb(), 'listings', id)));
  });

  test(`${ownerOnlyVerb} list the seller's listings of every status`, async () => {
    await assertOwnerOnly(queryByOwner(collection(getDb(), 'listings')));
  });

  test(`${ownerOnlyVerb} get the review of an active listing`, async () => {
    const { id } = await createListing();
    await assertOwnerOnly(getDoc(doc(getDb(), `listings/${id}/sellerOnly/review`)));
  });

  test(`${ownerOnlyVerb} list the seller's reviews`, async () => {
    await assertOwnerOnly(queryByOwner(collectionGroup(getDb(), 'sellerOnly')));
  });

  test('can list the price history of an active listing', async () => {
    const { id } = await createListing();
    expect((await queryPriceHistory(id)).size).toBe(1);
  });

  test(`${ownerOnlyVerb} list the price history of a paused listing`, async () => {
    const { id } = await createListing({ status: 'paused' });
    await assertOwnerOnly(queryPriceHistory(id));
  });

  test.each([{ status: 'active' }, { tier: 'diamond' }, { priceIls: 1_000 }])(
    'cannot update a listing with %j',
    async (changes) => {
      const { id } = await createListing({ status: 'pending' });
      await assertFails(updateDoc(doc(getDb(), 'listings', id), changes));
    },
  );

  test('cannot delete a listing', async () => {
    const { id } = await createListing();
    await assertFails(deleteDoc(doc(getDb(), 'listings', id)));
  });

  test('cannot set a verdict', async () => {
    const { id } = await createListing({ status: 'pending' });
    await assertFails(
      updateDoc(doc(getDb(), `listings/${id}/sellerOnly/review`), { verdict: 'approved' }),
    );
  });

  test.each(['listings', 'priceHistory', 'photoFingerprints', 'deletedListings'])(
    'cannot create a document in %s',
    async (name) => {
      await assertFails(setDoc(doc(getDb(), name, 'new'), { sellerId: users.owner.id }));
    },
  );

  test.each(['photoFingerprints', 'deletedListings'])('cannot list %s', async (name) => {
    await assertFails(queryByOwner(collection(getDb(), name)));
  });
});
