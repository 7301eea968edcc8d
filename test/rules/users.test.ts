import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
let users;

beforeEach(async () => {
  const [owner, otherUser] = await Promise.all([backend.createUser(), backend.createUser()]);
  users = { owner, otherUser, signedOut: null };
});

const getClient = (actor) => backend.getClient(users[actor]);
const getProfileRef = (actor) => doc(getClient(actor), 'users', users.owner.id);
const getAccountRef = (actor) => doc(getProfileRef(actor), 'private/account');
const updateSettings = (actor, changes) =>
  updateDoc(doc(getProfileRef(actor), 'private/settings'), changes);

describe.each(['owner', 'otherUser', 'signedOut'])('%s', (actor) => {
  test('can get the profile', () => assertSucceeds(getDoc(getProfileRef(actor))));

  test('cannot list profiles', () => assertFails(getDocs(collection(getClient(actor), 'users'))));

  test.each([{ role: 'moderator' }, { suspended: true }])('cannot write %j', (changes) =>
    assertFails(updateDoc(getProfileRef(actor), changes)),
  );

  test('cannot write a role to the settings', () =>
    assertFails(updateSettings(actor, { role: 'moderator' })));
});

describe('the email', () => {
  test('is readable by its owner', async () => {
    expect((await getDoc(getAccountRef('owner'))).get('email')).toBe(users.owner.email);
  });

  test.each(['otherUser', 'signedOut'])('is not readable by %s', (actor) =>
    assertFails(getDoc(getAccountRef(actor))),
  );

  test('is not writable by its owner', () =>
    assertFails(setDoc(getAccountRef('owner'), { email: 'other@mahog.test' })));
});

describe('the settings', () => {
  test('accept valid values from their owner', () =>
    assertSucceeds(
      updateSettings('owner', { language: 'he', pushToken: 'token', 'notify.offers': false }),
    ));

  test('reject a write by another user', () =>
    assertFails(updateSettings('otherUser', { language: 'en' })));

  test.each([{ language: 'fr' }, { 'notify.offers': 'no' }, { 'notify.other': true }])(
    'reject %j',
    (changes) => assertFails(updateSettings('owner', changes)),
  );
});
