import { ALERT_LIMITS } from '@/domain/alerts/limits';
import { DAY, SECOND } from '@/domain/time/durations';
import { getSettingsRef } from '@/functions/src/account/collections';
import { sendAlert } from '@/functions/src/alerts/sendAlert';
import { readAlerts } from '../support/readAlerts';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
const PRICE_DROP = { kind: 'priceDrop', listingId: 'listing1', fromIls: 40_000, toIls: 36_000 };
const SEARCH_MATCHES = {
  kind: 'searchMatches',
  savedSearchId: 'search1',
  listingIds: ['listing1'],
};
const OFFER = {
  kind: 'offer',
  event: 'made',
  conversationId: 'chat1',
  listingId: 'listing1',
  amountIls: 30_000,
};
let user;

beforeEach(async () => {
  backend.setTime('2027-03-01T10:00:00Z');
  user = await backend.createUser();
});

afterEach(() => jest.restoreAllMocks());

const sendTestAlert = (overrides = {}) =>
  sendAlert(backend.server, { id: 'event1', userId: user.id, content: PRICE_DROP, ...overrides });

const updateSettings = (changes) => getSettingsRef(backend.db, user.id).update(changes);

const countDeliveries = async (recipient = user) => ({
  alertCount: (await readAlerts(backend, recipient)).length,
  pushCount: backend.readPushes(recipient).length,
});

describe('sendAlert', () => {
  test('delivers a repeated id once', async () => {
    await sendTestAlert();
    await sendTestAlert();
    expect(await countDeliveries()).toEqual({ alertCount: 1, pushCount: 1 });
  });

  test('delivers the same id to a second recipient', async () => {
    const otherUser = await backend.createUser();
    await sendTestAlert();
    await sendTestAlert({ userId: otherUser.id });
    expect(await countDeliveries(otherUser)).toEqual({ alertCount: 1, pushCount: 1 });
  });

  test.each([
    ['en', 'Price drop'],
    ['he', 'ירידת מחיר'],
  ])("pushes in the recipient's language: %s", async (language, title) => {
    await updateSettings({ language });
    await sendTestAlert();
    expect(backend.readPushes(user)).toMatchObject([{ title }]);
  });

  test('names the watch in the push but not in the stored alert', async () => {
    await backend.createListing(user, { id: 'listing1' });
    await sendTestAlert();
    expect(backend.readPushes(user)[0].body).toContain('Rolex Submariner');
    expect(JSON.stringify(await backend.readCollection('alerts'))).not.toContain('Submariner');
  });

  test.each([
    ['priceDrops', PRICE_DROP],
    ['savedSearches', SEARCH_MATCHES],
    ['offers', OFFER],
  ])('stays in-app when the %s toggle is off', async (topic, content) => {
    await updateSettings({ [`notify.${topic}`]: false });
    await sendTestAlert({ content });
    expect(await countDeliveries()).toEqual({ alertCount: 1, pushCount: 0 });
  });

  test('ignores the toggle of another topic', async () => {
    await updateSettings({ 'notify.offers': false });
    await sendTestAlert();
    expect(await countDeliveries()).toEqual({ alertCount: 1, pushCount: 1 });
  });

  test('stays in-app without a push token', async () => {
    await updateSettings({ pushToken: null });
    await sendTestAlert();
    expect(await countDeliveries()).toEqual({ alertCount: 1, pushCount: 0 });
  });

  test('stays in-app without a push adapter', async () => {
    backend.server.push = undefined;
    await sendTestAlert();
    expect(await countDeliveries()).toEqual({ alertCount: 1, pushCount: 0 });
  });

  test('keeps the alert and resolves when the push fails', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    backend.server.push = { send: () => Promise.reject(new Error('Simulated push failure.')) };
    await sendTestAlert();
    expect(await readAlerts(backend, user)).toEqual([PRICE_DROP]);
  });

  test('writes nothing for a deleted user', async () => {
    await backend.db.doc(`users/${user.id}`).delete();
    await sendTestAlert();
    expect(await countDeliveries()).toEqual({ alertCount: 0, pushCount: 0 });
  });
});

describe('markAlertsRead', () => {
  const isAlertRead = async (id) => (await backend.readDocument(`alerts/${user.id}_${id}`)).isRead;

  test('marks only the alerts created until createdUntilMs', async () => {
    const createdUntilMs = backend.server.now().getTime();
    await sendTestAlert({ id: 'earlier' });
    backend.advanceTime(SECOND);
    await sendTestAlert({ id: 'later' });
    await backend.callFunction(user, 'markAlertsRead', { createdUntilMs });
    expect([await isAlertRead('earlier'), await isAlertRead('later')]).toEqual([true, false]);
  });

  test("does not mark another user's alerts", async () => {
    await sendTestAlert();
    const input = { createdUntilMs: Number.MAX_SAFE_INTEGER };
    await backend.callFunction(await backend.createUser(), 'markAlertsRead', input);
    expect(await isAlertRead('event1')).toBe(false);
  });
});

test('deleteOldAlerts deletes only the alerts older than the retention period', async () => {
  await sendTestAlert({ id: 'expired' });
  backend.advanceTime(SECOND);
  await sendTestAlert({ id: 'retained', content: OFFER });
  backend.advanceTime(ALERT_LIMITS.retentionDays * DAY);
  await backend.runJobs('deleteOldAlerts');
  expect(await readAlerts(backend, user)).toEqual([OFFER]);
});
