import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
let owner, stranger;

beforeEach(async () => {
  [owner, stranger] = await Promise.all([backend.createUser(), backend.createUser()]);
});

const getUserRef = (user, path = '') => doc(backend.getClient(user), `users/${owner.id}${path}`);

test('anyone can get a profile, but nobody can list them', async () => {
  for (const user of [owner, stranger, null]) {
    await assertSucceeds(getDoc(getUserRef(user)));
    await assertFails(getDocs(collection(backend.getClient(user), 'users')));
  }
});

test('no client can set a role or a suspension', async () => {
  for (const user of [owner, stranger, null]) {
    await assertFails(updateDoc(getUserRef(user), { role: 'moderator' }));
    await assertFails(updateDoc(getUserRef(user), { suspended: true }));
    await assertFails(updateDoc(getUserRef(user, '/private/settings'), { role: 'moderator' }));
  }
});

test('only its owner reads an email, and nobody writes one', async () => {
  expect((await getDoc(getUserRef(owner, '/private/account'))).get('email')).toBe(owner.email);
  await assertFails(getDoc(getUserRef(stranger, '/private/account')));
  await assertFails(getDoc(getUserRef(null, '/private/account')));
  await assertFails(setDoc(getUserRef(owner, '/private/account'), { email: 'other@mahog.test' }));
});

test('settings accept only valid values from their owner', async () => {
  const updateSettings = (user, changes) =>
    updateDoc(getUserRef(user, '/private/settings'), changes);
  await assertSucceeds(
    updateSettings(owner, { language: 'he', pushToken: 'token', 'notify.offers': false }),
  );
  await assertFails(updateSettings(stranger, { language: 'en' }));
  await assertFails(updateSettings(owner, { language: 'fr' }));
  await assertFails(updateSettings(owner, { 'notify.offers': 'no' }));
  await assertFails(updateSettings(owner, { 'notify.other': true }));
});
