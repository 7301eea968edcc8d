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

describe('a new profile', () => {
  let caller;

  beforeEach(async () => {
    caller = await createAuthUser();
    await createProfile(caller, '  Carmel   Watches ', { role: 'moderator' });
  });

  test('has only the public fields', async () => {
    expect(await backend.readDocument(`users/${caller.id}`)).toEqual({
      id: caller.id,
      displayName: 'Carmel Watches',
      city: null,
      role: 'user',
      suspended: false,
      emailConfirmed: false,
      createdAt: expect.any(Date),
    });
  });

  test('stores the email in the private account document', async () => {
    expect(await backend.readDocument(`users/${caller.id}/private/account`)).toMatchObject({
      email: caller.email,
    });
  });

  test('gets the default settings in its language', async () => {
    expect(await backend.readDocument(`users/${caller.id}/private/settings`)).toMatchObject({
      language: 'he',
      notify: { priceDrops: true, savedSearches: true, messages: true, offers: true },
    });
  });

  test('gets the role claim "user", regardless of the requested role', async () => {
    expect((await backend.server.auth.getUser(caller.id)).customClaims).toEqual({ role: 'user' });
  });
});

test('createProfile is idempotent', async () => {
  const moderator = await backend.createUser({ displayName: 'Review Desk', role: 'moderator' });
  await createProfile(moderator, 'Another name');
  expect(await backend.readDocument(`users/${moderator.id}`)).toMatchObject({
    displayName: 'Review Desk',
    role: 'moderator',
  });
});

describe.each([
  ['x', 'length'],
  ['x'.repeat(31), 'length'],
  ['Shit Watches', 'abusive'],
  ['בן זונה', 'abusive'],
  ['Call 050-555-0142', 'contact'],
])('the display name %j, invalid with reason %s', (displayName, reason) => {
  const expectedError = { code: `account.errors.name.${reason}` };

  test('is rejected by createProfile', async () => {
    await expect(createProfile(await createAuthUser(), displayName)).rejects.toMatchObject(
      expectedError,
    );
  });

  test('is rejected by updateProfile', async () => {
    await expect(
      backend.callFunction(await backend.createUser(), 'updateProfile', {
        displayName,
        city: null,
      }),
    ).rejects.toMatchObject(expectedError);
  });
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
