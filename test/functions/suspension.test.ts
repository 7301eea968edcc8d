import { addConversation } from '@/dev/seed/addConversation';
import { addOffer } from '@/dev/seed/addOffer';
import { requestAccountDeletion } from '@/functions/src/privacy/requestAccountDeletion';
import { callables } from '@/functions/src/registry';
import {
  decideCase,
  decideReport,
  DECISION_REASON,
  fileReport,
  readReport,
  reverseDecision,
  toUserTarget,
} from '../support/moderation';
import { readAlerts } from '../support/readAlerts';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
let buyer, seller, moderator, listing;

beforeEach(async () => {
  [buyer, seller, moderator] = await Promise.all([
    backend.createUser(),
    backend.createUser(),
    backend.createUser({ role: 'moderator' }),
  ]);
  listing = await backend.createListing(seller, { photoUrls: [] });
});

afterEach(() => jest.restoreAllMocks());

const suspendSeller = () => decideCase(backend, moderator, 'suspendUser', toUserTarget(seller));
const isAuthDisabled = async () => (await backend.server.auth.getUser(seller.id)).disabled;
const isListingHidden = async () => (await backend.readDocument(`listings/${listing.id}`)).hidden;
const readSuspensionReason = async () =>
  (await backend.readDocument(`users/${seller.id}/private/account`)).suspensionReason;

describe('a suspension', () => {
  test('disables the Auth account', async () => {
    await suspendSeller();
    expect(await isAuthDisabled()).toBe(true);
  });

  test('revokes the refresh tokens', async () => {
    const revokeSpy = jest.spyOn(backend.server.auth, 'revokeRefreshTokens');
    await suspendSeller();
    expect(revokeSpy).toHaveBeenCalledWith(seller.id);
  });

  test('hides the listings', async () => {
    await suspendSeller();
    expect(await isListingHidden()).toBe(true);
  });

  test('closes pending offers', async () => {
    const conversation = await addConversation(backend.server, listing, buyer.id);
    const offer = await addOffer(backend.server, conversation, 30_000);
    await suspendSeller();
    expect((await backend.readDocument(`offers/${offer.id}`)).status).toBe('declined');
  });

  test('stores the reason in the private account document', async () => {
    await suspendSeller();
    expect(await readSuspensionReason()).toBe(DECISION_REASON);
  });

  test('pushes the reason once', async () => {
    await suspendSeller();
    await backend.runJobs('retryDecisionEffects');
    expect(await backend.readPushes(seller)).toMatchObject([{ body: DECISION_REASON }]);
  });

  test('makes every member callable reject a stale token', async () => {
    await suspendSeller();
    const names = Object.keys(callables).filter((name) => callables[name].access === 'member');
    expect(names).toContain('fileReport');
    for (const name of names)
      await expect(backend.callFunction(seller, name, null)).rejects.toThrow(
        'common.errors.suspended',
      );
  });

  test('is completed by the job after an interruption', async () => {
    jest.spyOn(backend.server.auth, 'updateUser').mockRejectedValueOnce(new Error('Auth timeout'));
    await expect(suspendSeller()).rejects.toThrow('Auth timeout');
    await backend.runJobs('retryDecisionEffects');
    expect(await isAuthDisabled()).toBe(true);
    expect(await isListingHidden()).toBe(true);
  });

  test('is completed by the job even if an earlier entry keeps failing', async () => {
    await backend.server.auth.deleteUser(buyer.id);
    // The id '0' sorts first in the job's query.
    await expect(
      decideCase(backend, moderator, 'suspendUser', toUserTarget(buyer), { id: '0' }),
    ).rejects.toThrow();
    jest.spyOn(backend.server.auth, 'updateUser').mockRejectedValueOnce(new Error('Auth timeout'));
    await expect(suspendSeller()).rejects.toThrow('Auth timeout');
    await expect(backend.runJobs('retryDecisionEffects')).rejects.toThrow(AggregateError);
    expect(await isAuthDisabled()).toBe(true);
  });

  test('of a deleted account resolves the report without recreating the profile', async () => {
    const report = await fileReport(backend, buyer, toUserTarget(seller));
    await requestAccountDeletion(backend.server, seller.id);
    await decideReport(backend, moderator, 'suspendUser', report);
    expect((await readReport(backend, report)).status).toBe('actioned');
    expect(await backend.readDocument(`users/${seller.id}`)).toBeNull();
  });

  test('leaves Auth enabled if it is reversed while its effects are running', async () => {
    const { auth } = backend.server;
    jest.spyOn(auth, 'updateUser').mockImplementationOnce(async (userId, changes) => {
      const [entry] = await backend.readCollection('moderationLog');
      await reverseDecision(backend, moderator, entry.id);
      return auth.updateUser(userId, changes);
    });
    await suspendSeller();
    expect(await isAuthDisabled()).toBe(false);
  });
});

describe('lifting a suspension', () => {
  beforeEach(async () => {
    await reverseDecision(backend, moderator, await suspendSeller());
  });

  test('enables the Auth account', async () => {
    expect(await isAuthDisabled()).toBe(false);
  });

  test('shows the listings again', async () => {
    expect(await isListingHidden()).toBe(false);
  });

  test('clears the reason', async () => {
    expect(await readSuspensionReason()).toBeNull();
  });

  test('alerts the user', async () => {
    expect(await readAlerts(backend, seller)).toEqual([{ kind: 'accountRestored' }]);
  });
});
