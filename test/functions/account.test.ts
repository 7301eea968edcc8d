import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();

async function createAuthUser(email = 'new@mahog.test') {
  const { uid } = await backend.server.auth.createUser({ email });
  return { id: uid, email, emailConfirmed: false, role: undefined };
}

const createProfile = (caller, displayName, overrides = {}) =>
  backend.callFunction(caller, 'createProfile', {
    displayName,
    language: 'he',
    acceptsTerms: true,
    ...overrides,
  });

test('a new profile is public without its email, and the server sets the role claim', async () => {
  const caller = await createAuthUser();
  await createProfile(caller, '  Carmel   Watches ', { role: 'moderator' });

  expect(await backend.readDocument(`users/${caller.id}`)).toEqual({
    id: caller.id,
    displayName: 'Carmel Watches',
    city: null,
    role: 'user',
    suspended: false,
    emailConfirmed: false,
    createdAt: expect.any(Date),
  });
  expect(await backend.readDocument(`users/${caller.id}/private/account`)).toMatchObject({
    email: caller.email,
  });
  expect(await backend.readDocument(`users/${caller.id}/private/settings`)).toMatchObject({
    language: 'he',
    notify: { priceDrops: true, savedSearches: true, messages: true, offers: true },
  });
  expect((await backend.server.auth.getUser(caller.id)).customClaims).toEqual({ role: 'user' });
});

test('createProfile is idempotent', async () => {
  const moderator = await backend.createUser({ displayName: 'Review Desk', role: 'moderator' });
  await createProfile(moderator, 'Another name');
  expect(await backend.readDocument(`users/${moderator.id}`)).toMatchObject({
    displayName: 'Review Desk',
    role: 'moderator',
  });
});

test.each([
  ['x', 'length'],
  ['x'.repeat(31), 'length'],
  ['Shit Watches', 'abusive'],
  ['בן זונה', 'abusive'],
  ['Call 050-555-0142', 'contact'],
])('rejects the display name %j with reason %s', async (displayName, reason) => {
  const expectedError = { code: `account.errors.name.${reason}` };
  await expect(createProfile(await createAuthUser(), displayName)).rejects.toMatchObject(
    expectedError,
  );
  await expect(
    backend.callFunction(await backend.createUser(), 'updateProfile', { displayName, city: null }),
  ).rejects.toMatchObject(expectedError);
});

test('createProfile requires acceptsTerms', async () => {
  await expect(
    createProfile(await createAuthUser(), 'Collector', { acceptsTerms: false }),
  ).rejects.toMatchObject({
    code: 'common.errors.invalid',
    values: { field: 'acceptsTerms' },
  });
});

test('a stale token cannot recreate a deleted profile', async () => {
  const caller = await createAuthUser();
  await backend.db.doc(`deletions/${caller.id}`).set({ requestedAt: new Date(), finishedAt: null });
  await expect(createProfile(caller, 'Collector')).rejects.toMatchObject({
    code: 'common.errors.signedOut',
  });
  expect(await backend.readDocument(`users/${caller.id}`)).toBeNull();
});
