import { EXPORT_RATE_LIMIT } from '@/domain/privacy/limits';
import { createActiveAccount } from '../support/createActiveAccount';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();

const exportJson = async (user) => (await backend.callFunction(user, 'exportUserData', null)).json;

test("contains the user's data from every feature", async () => {
  const { user, blockedUser, counterpartListing } = await createActiveAccount(backend);
  const containsDocument = (fields) => expect.arrayContaining([expect.objectContaining(fields)]);
  expect(JSON.parse(await exportJson(user))).toMatchObject({
    users: [{ displayName: user.displayName, createdAt: user.createdAt.toISOString() }],
    private: [{ email: user.email }, { language: 'en' }],
    listings: [{ sellerId: user.id }, { sellerId: user.id }],
    sellerOnly: containsDocument({ stockNumber: 'STOCK-7' }),
    priceHistory: [{ priceIls: expect.any(Number) }, { priceIls: expect.any(Number) }],
    sales: [{ priceIls: 40_000 }],
    promotions: [{ tier: 'gold' }],
    conversations: containsDocument({ listingId: counterpartListing.id }),
    messages: containsDocument({ text: 'It is.' }),
    offers: containsDocument({ amountIls: 31_000 }),
    savedWatches: [{ listingId: counterpartListing.id }],
    savedSearches: [{ query: 'rolex' }],
    alerts: containsDocument({ userId: user.id }),
    blocks: [{ blockedId: blockedUser.id }],
    reports: [{ evidence: { reporterText: 'Sends spam.' } }],
  });
});

test.each([
  ['who reported or blocked the user', ({ reporter }) => reporter.id],
  ['reports about the user', ({ report }) => report.id],
  ['the evidence about a user whom they reported', ({ blockedUser }) => blockedUser.displayName],
  ["the other party's messages", () => 'Is it available?'],
])('omits %s', async (_description, getPrivateValue) => {
  const fixture = await createActiveAccount(backend);
  expect(await exportJson(fixture.user)).not.toContain(getPrivateValue(fixture));
});

test('is rejected above the daily limit', async () => {
  const user = await backend.createUser();
  for (let count = 0; count < EXPORT_RATE_LIMIT.max; count++) await exportJson(user);
  await expect(exportJson(user)).rejects.toThrow('privacy.errors.tooManyExports');
});
