import { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { addSavedSearch } from '@/dev/seed/addSaved';
import { getUserDirectory } from '@/domain/media/paths';
import { EVIDENCE_RETENTION_MS } from '@/domain/moderation/limits';
import { DELETION_RECHECK_PERIOD_MS } from '@/domain/privacy/limits';
import { openSystemReport } from '@/functions/src/moderation/openSystemReport';
import { DATA_INVENTORY } from '@/functions/src/privacy/dataInventory';
import { createActiveAccount } from '../support/createActiveAccount';
import { duplicateAndReverse } from '../support/IsolatedBackend';
import {
  findPathsContaining,
  getCollectionName,
  readAllFiles,
  readAllStoredData,
} from '../support/readAllStoredData';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
const retainedCollections = DATA_INVENTORY.filter(({ onDeletion }) => onDeletion === 'retain').map(
  ({ collection }) => collection,
);
let fixture, user, personalValues;

beforeEach(async () => {
  fixture = await createActiveAccount(backend);
  user = fixture.user;
  const { pushToken } = await backend.readDocument(`users/${user.id}/private/settings`);
  const directory = getUserDirectory(user.id);
  const photoHashes = (await readAllFiles(backend, directory)).map(({ content }) => content);
  personalValues = [user.email, user.displayName, pushToken, directory, ...photoHashes];
});

afterEach(() => jest.restoreAllMocks());

const requestDeletion = (account = user) =>
  backend.callFunction(account, 'deleteAccount', { userId: account.id });

async function deleteAccount(account = user) {
  await requestDeletion(account);
  await backend.deliverTriggers(duplicateAndReverse);
  await backend.runJobs('foldCatalogue');
}

/** Returns the paths that hold personal data, or the user's id outside a retained collection. */
async function findRemainingPaths() {
  const items = await readAllStoredData(backend);
  const idPaths = findPathsContaining(items, [user.id]).filter(
    (path) => !retainedCollections.includes(getCollectionName(path)),
  );
  return [...findPathsContaining(items, personalValues), ...idPaths];
}

async function expectOnlyEvidenceRemains() {
  const { id } = fixture.report;
  expect(await findRemainingPaths()).toEqual([
    `reports/${id}`,
    expect.stringContaining(`evidence/${id}/`),
  ]);
}

/** Simulates a crash after the next document write, writing transaction or file removal. */
function failAfterNextWrite() {
  let firstOperation;
  for (const [target, methodName] of [
    [DocumentReference.prototype, 'update'],
    [DocumentReference.prototype, 'delete'],
    [Transaction.prototype, 'update'],
    [Transaction.prototype, 'delete'],
    [backend.server.media, 'remove'],
  ]) {
    const originalMethod = target[methodName];
    jest.spyOn(target, methodName).mockImplementation(function (...args) {
      const operation = this instanceof Transaction ? this : Symbol(methodName);
      firstOperation ??= operation;
      if (operation !== firstOperation) throw new Error('Simulated write failure.');
      return originalMethod.apply(this, args);
    });
  }
}

describe('a scan of all stored data', () => {
  test('finds the user in every store before the deletion', async () => {
    expect(await findRemainingPaths()).toEqual(
      expect.arrayContaining([
        `users/${user.id}/private/account`,
        `auth/${user.id}`,
        expect.stringMatching(/\.webp$/),
        'snapshot/full',
        'snapshot/firstPage',
      ]),
    );
  });

  test('finds only report evidence after the deletion', async () => {
    await deleteAccount();
    await expectOnlyEvidenceRemains();
  });

  test('finds only report evidence when the job crashes after every write', async () => {
    await requestDeletion();
    backend.advanceTime(DELETION_RECHECK_PERIOD_MS);
    let crashCount = 0;
    while (!(await backend.readDocument(`deletions/${user.id}`)).finishedAt) {
      failAfterNextWrite();
      await backend.runJobs('finishAccountDeletions').catch(() => crashCount++);
      jest.restoreAllMocks();
      expect(crashCount).toBeLessThan(100);
    }
    await backend.runJobs('foldCatalogue');
    expect(crashCount).toBeGreaterThan(20);
    await expectOnlyEvidenceRemains();
  });

  test('finds only report evidence after writes that followed the first run', async () => {
    await deleteAccount();
    await addSavedSearch(backend.server, user.id, {});
    await backend.uploadPhoto(user);
    backend.advanceTime(DELETION_RECHECK_PERIOD_MS);
    await backend.runJobs('finishAccountDeletions');
    await expectOnlyEvidenceRemains();
  });

  test('finds nothing after the evidence retention period', async () => {
    await deleteAccount();
    backend.advanceTime(EVIDENCE_RETENTION_MS);
    await backend.runJobs();
    expect(await findRemainingPaths()).toEqual([]);
  });
});

test('deletes more documents than fit in one batch', async () => {
  const batch = backend.db.batch();
  for (let index = 0; index < 450; index++)
    batch.set(backend.db.doc(`searchMatches/match${index}`), { userId: user.id });
  await batch.commit();
  await deleteAccount();
  expect(await backend.readCollection('searchMatches')).toEqual([]);
});

test('copies pending evidence photos before it deletes the originals', async () => {
  const finding = { kind: 'heldSale', saleId: 'sale', priceIls: 1, minPriceIls: 9, maxPriceIls: 9 };
  await backend.db.runTransaction(async (tx) =>
    openSystemReport(backend.server, tx, fixture.listing, finding),
  );
  await requestDeletion();
  await backend.runJobs('finishAccountDeletions');
  expect(await readAllFiles(backend, 'evidence/')).toHaveLength(2);
});

test.each([
  ['sentOffer', 'withdrawn'],
  ['receivedOffer', 'declined'],
  ['completedOffer', 'accepted'],
])('leaves %s with the status %s', async (offerName, status) => {
  await deleteAccount();
  expect(await backend.readDocument(`offers/${fixture[offerName].id}`)).toMatchObject({ status });
});

test('keeps sent messages for the other party', async () => {
  await deleteAccount();
  const messages = await backend.readCollection(`conversations/${fixture.sellingChat.id}/messages`);
  expect(messages.map(({ text }) => text)).toContain('It is.');
});

test.each([
  ['sellingChat', null],
  ['buyingChat', 'Rolex Submariner'],
])('leaves %s with the listingTitle %s', async (chatName, listingTitle) => {
  await deleteAccount();
  expect(await backend.readDocument(`conversations/${fixture[chatName].id}`)).toMatchObject({
    listingTitle,
  });
});

test('deletes conversations, messages and offers when both parties are deleted', async () => {
  await deleteAccount();
  await deleteAccount(fixture.counterpart);
  for (const name of ['conversations', 'messages', 'offers'])
    expect((await backend.db.collectionGroup(name).get()).size).toBe(0);
});

test('keeps sales in the price index', async () => {
  await deleteAccount();
  expect(await backend.readCollection('indexEntries')).toMatchObject([{ avgPriceIls: 40_000 }]);
});

test('keeps the promotion document that marks a receipt as redeemed', async () => {
  const [{ id }] = await backend.readCollection('promotions');
  await deleteAccount();
  expect(await backend.readDocument(`promotions/${id}`)).toMatchObject({ tier: 'gold' });
});

test("keeps the other party's documents and files", async () => {
  const findPaths = async ({ id }) => findPathsContaining(await readAllStoredData(backend), [id]);
  const [userPaths, counterpartPaths] = await Promise.all([
    findPaths(user),
    findPaths(fixture.counterpart),
  ]);
  const expectedPaths = counterpartPaths.filter((path) => !userPaths.includes(path));
  await deleteAccount();
  expect(await findPaths(fixture.counterpart)).toEqual(expect.arrayContaining(expectedPaths));
});
