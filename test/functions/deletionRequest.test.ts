import { doc, increment, serverTimestamp, setDoc, updateDoc, writeBatch } from 'firebase/firestore';
import { addConversation } from '@/dev/seed/addConversation';
import { addOffer } from '@/dev/seed/addOffer';
import { addSavedSearch, buildSavedWatch } from '@/dev/seed/addSaved';
import { buildTextMessage } from '@/domain/chat/message';
import { buildTransitionUpdate } from '@/domain/offers/lifecycle';
import { MAX_SIGN_IN_AGE_MS } from '@/domain/privacy/limits';
import { after } from '@/domain/time/durations';
import { callables } from '@/functions/src/registry';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
let user;

beforeEach(async () => {
  backend.setTime(new Date());
  user = await backend.createUser();
});

function deleteAccount({ signInAgeMs = 0, userId = user.id } = {}) {
  const signedInAt = after(backend.server.now(), -signInAgeMs);
  return backend.callFunction({ ...user, signedInAt }, 'deleteAccount', { userId });
}

describe('deleteAccount', () => {
  test('accepts a sign-in at the age limit', async () => {
    await deleteAccount({ signInAgeMs: MAX_SIGN_IN_AGE_MS });
    expect(await backend.readDocument(`users/${user.id}`)).toBeNull();
  });

  test.each([
    ['an older sign-in', { signInAgeMs: MAX_SIGN_IN_AGE_MS + 1 }],
    ["a userId other than the caller's", { userId: 'otherUser' }],
  ])('rejects %s', async (_description, options) => {
    await expect(deleteAccount(options)).rejects.toThrow('privacy.errors.signInAgain');
    expect(await backend.readCollection('deletions')).toEqual([]);
  });

  test('rejects a suspended user', async () => {
    user = await backend.createUser({ suspended: true });
    await expect(deleteAccount()).rejects.toThrow('common.errors.suspended');
  });

  test('ignores a repeated request', async () => {
    const requestedAt = backend.server.now();
    await deleteAccount();
    backend.advanceTime(1_000);
    await deleteAccount();
    expect(await backend.readCollection('deletions')).toMatchObject([{ requestedAt }]);
  });

  test('deletes an Auth user that has no profile', async () => {
    const { uid, email } = await backend.server.auth.createUser({ email: 'new@mahog.test' });
    user = { id: uid, email };
    await deleteAccount();
    await backend.deliverTriggers();
    await expect(backend.server.auth.getUser(uid)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });
});

describe('a token issued before the deletion', () => {
  test('is rejected by every callable that requires a profile', async () => {
    user = await backend.createUser({ role: 'moderator' });
    await deleteAccount();
    const names = Object.keys(callables).filter(
      (name) => !['createProfile', 'deleteAccount'].includes(name),
    );
    for (const name of names)
      await expect(backend.callFunction(user, name, null)).rejects.toThrow(
        'common.errors.signedOut',
      );
  });

  test('cannot recreate the profile', async () => {
    await deleteAccount();
    await backend.deliverTriggers();
    const input = { displayName: 'Negev Time', language: 'en', acceptsTerms: true };
    await expect(backend.callFunction(user, 'createProfile', input)).rejects.toThrow(
      'common.errors.signedOut',
    );
  });

  /** Returns one valid client write of `account` per collection. */
  async function prepareClientWrites(account) {
    const { server } = backend;
    const db = backend.getClient(account);
    const [seller, blockedUser] = await Promise.all([backend.createUser(), backend.createUser()]);
    const listing = await backend.createListing(seller, { photoUrls: [] });
    const conversation = await addConversation(server, listing, account.id);
    const offer = await addOffer(server, conversation, 30_000);
    const search = await addSavedSearch(server, account.id, {});
    const time = serverTimestamp();
    const blockId = `${account.id}_${blockedUser.id}`;
    const block = { blockerId: account.id, blockedId: blockedUser.id, createdAt: time };
    const { id: watchId, ...watch } = buildSavedWatch(account.id, listing, time);
    const { id: messageId, ...message } = buildTextMessage({
      id: 'first',
      conversationId: conversation.id,
      senderId: account.id,
      text: 'Hello',
    });
    const writeWithQuota = (path, data, quotaName, quota) =>
      writeBatch(db)
        .set(doc(db, path), data)
        .set(doc(db, `users/${account.id}/quotas/${quotaName}`), {
          count: increment(1),
          usedAt: time,
          ...quota,
        })
        .commit();
    return {
      settings: () =>
        updateDoc(doc(db, `users/${account.id}/private/settings`), { pushToken: 'new' }),
      savedWatches: () =>
        writeWithQuota(`savedWatches/${watchId}`, watch, 'savedWatches', { usedFor: watchId }),
      savedSearches: () => updateDoc(doc(db, 'savedSearches', search.id), { name: 'Divers' }),
      blocks: () => writeWithQuota(`blocks/${blockId}`, block, 'blocks', { usedFor: blockId }),
      conversations: () =>
        setDoc(doc(db, 'conversations', conversation.id), { buyerId: account.id }, { merge: true }),
      messages: () =>
        writeWithQuota(
          `conversations/${conversation.id}/messages/${messageId}`,
          { ...message, sentAt: time },
          'messages',
          { windowStart: time, usedFor: `${conversation.id}_${messageId}` },
        ),
      offers: () =>
        updateDoc(doc(db, 'offers', offer.id), buildTransitionUpdate('withdraw', 'buyer')),
    };
  }

  test.each([
    'settings',
    'savedWatches',
    'savedSearches',
    'blocks',
    'conversations',
    'messages',
    'offers',
  ])('cannot make a write to %s that an active user can make', async (name) => {
    const activeUserWrites = await prepareClientWrites(await backend.createUser());
    const deletedUserWrites = await prepareClientWrites(user);
    await deleteAccount();
    await activeUserWrites[name]();
    await expect(deletedUserWrites[name]()).rejects.toMatchObject({ code: 'permission-denied' });
  });
});
