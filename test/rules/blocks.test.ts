import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { getDoc, getDocs } from 'firebase/firestore';
import { MAX_BLOCK_COUNT } from '@/domain/blocks/limits';
import { blockUser, getBlockRef, queryBlocks, unblockUser } from '@/services/blocks/blockDocuments';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const FORBIDDEN = { code: 'common.errors.forbidden' };

const backend = setUpIsolatedBackend();
let blocker, blocked, blockerDb, blockedDb;

beforeEach(async () => {
  [blocker, blocked] = await Promise.all([backend.createUser(), backend.createUser()]);
  blockerDb = backend.getClient(blocker);
  blockedDb = backend.getClient(blocked);
  await blockUser(blockerDb, blocker.id, blocked.id);
});

test('the blocker lists their blocks', async () => {
  const { docs } = await getDocs(queryBlocks(blockerDb, blocker.id));
  expect(docs.map((snapshot) => snapshot.get('blockedId'))).toEqual([blocked.id]);
});

test("the blocked user cannot list the blocker's blocks", async () => {
  await assertFails(getDocs(queryBlocks(blockedDb, blocker.id)));
});

test('the blocked user can get the block', async () => {
  await assertSucceeds(getDoc(getBlockRef(blockedDb, blocker.id, blocked.id)));
});

test('a third party cannot get the block', async () => {
  const db = backend.getClient(await backend.createUser());
  await assertFails(getDoc(getBlockRef(db, blocker.id, blocked.id)));
});

test('blocking again keeps one block', async () => {
  await blockUser(blockerDb, blocker.id, blocked.id);
  expect(await backend.readCollection('blocks')).toHaveLength(1);
});

test('the block after the limit is denied with the limit', async () => {
  const [lastUser, excessUser] = await Promise.all([backend.createUser(), backend.createUser()]);
  await backend.db.doc(`users/${blocker.id}/quotas/blocks`).update({ count: MAX_BLOCK_COUNT - 1 });
  await blockUser(blockerDb, blocker.id, lastUser.id);
  await expect(blockUser(blockerDb, blocker.id, excessUser.id)).rejects.toMatchObject({
    code: 'blocks.errors.limit',
    values: { max: MAX_BLOCK_COUNT },
  });
});

test('a block of a deleted account stops counting toward the limit', async () => {
  await backend.callFunction(blocked, 'deleteAccount', { userId: blocked.id });
  await backend.deliverTriggers();
  expect(await backend.readDocument(`users/${blocker.id}/quotas/blocks`)).toMatchObject({
    count: 0,
  });
});

test('the blocker can unblock', async () => {
  await unblockUser(blockerDb, blocker.id, blocked.id);
  expect(await backend.readCollection('blocks')).toEqual([]);
});

test('the blocked user cannot remove the block', async () => {
  await expect(unblockUser(blockedDb, blocker.id, blocked.id)).rejects.toMatchObject(FORBIDDEN);
});

test.each([
  ['on behalf of another user', () => [blocked.id, blocker.id]],
  ['of oneself', () => [blocker.id, blocker.id]],
  ['of a missing user', () => [blocker.id, 'missing']],
])('a block %s is denied', async (_description, getIds) => {
  await expect(blockUser(blockerDb, ...getIds())).rejects.toMatchObject(FORBIDDEN);
});
