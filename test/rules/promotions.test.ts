import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import { after, DAY } from '@/domain/time/durations';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const TOMORROW = after(new Date(), DAY);

const backend = setUpIsolatedBackend();
let seller;

beforeEach(async () => {
  seller = await backend.createUser();
  await backend.db.doc('promotions/existing').set({ sellerId: seller.id, tier: 'silver' });
});

const getPromotionRef = (user, id = 'existing') => doc(backend.getClient(user), 'promotions', id);

test('a seller can read their own promotion', () =>
  assertSucceeds(getDoc(getPromotionRef(seller))));

test('another user cannot read a promotion', async () => {
  await assertFails(getDoc(getPromotionRef(await backend.createUser())));
});

test('a seller cannot create a promotion', () =>
  assertFails(setDoc(getPromotionRef(seller, 'new'), { sellerId: seller.id, tier: 'diamond' })));

test('a seller cannot update a promotion', () =>
  assertFails(updateDoc(getPromotionRef(seller), { tier: 'diamond' })));

test('a seller cannot delete a promotion to reuse its receipt', () =>
  assertFails(deleteDoc(getPromotionRef(seller))));

test.each([{ tier: 'diamond' }, { tierExpiresAt: TOMORROW }])(
  'a seller cannot write %j to their listing',
  async (changes) => {
    const { id } = await backend.createListing(seller);
    await assertFails(updateDoc(doc(backend.getClient(seller), 'listings', id), changes));
  },
);
