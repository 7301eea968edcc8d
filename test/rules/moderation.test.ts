import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import {
  decideCase,
  decideReport,
  DECISION_REASON,
  fileReport,
  toUserTarget,
} from '../support/moderation';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
let reporter, reportedUser, moderator, documentIds;

beforeEach(async () => {
  [reporter, reportedUser, moderator] = await Promise.all([
    backend.createUser(),
    backend.createUser(),
    backend.createUser({ role: 'moderator' }),
  ]);
  const report = await fileReport(backend, reporter, toUserTarget(reportedUser));
  documentIds = {
    reports: report.id,
    moderationLog: await decideReport(backend, moderator, 'dismiss', report),
  };
});

describe.each(['reports', 'moderationLog'])('%s', (name) => {
  const getDocumentRef = (user) => doc(backend.getClient(user), name, documentIds[name]);
  const listDocuments = (user) => getDocs(collection(backend.getClient(user), name));

  test('is readable by a moderator', async () => {
    expect((await listDocuments(moderator)).size).toBe(1);
  });

  test.each([
    ['the reporter', () => reporter],
    ['the reported user', () => reportedUser],
    ['a signed-out client', () => null],
    ['a moderator whose token lacks the claim', () => ({ ...moderator, role: 'user' })],
  ])('is not readable by %s', async (_name, getUser) => {
    await assertFails(getDoc(getDocumentRef(getUser())));
    await assertFails(listDocuments(getUser()));
  });

  test.each([
    ['demoted', { role: 'user' }],
    ['suspended', { suspended: true }],
  ])('is not readable with the stale token of a %s moderator', async (_name, changes) => {
    await backend.db.doc(`users/${moderator.id}`).update(changes);
    await assertFails(listDocuments(moderator));
  });

  test('is not writable by any client', async () => {
    for (const user of [reporter, reportedUser, moderator]) {
      await assertFails(setDoc(doc(backend.getClient(user), name, 'new'), { reporterId: user.id }));
      await assertFails(updateDoc(getDocumentRef(user), { reason: 'other' }));
      await assertFails(deleteDoc(getDocumentRef(user)));
    }
  });
});

describe('suspension', () => {
  const suspendUser = () =>
    decideCase(backend, moderator, 'suspendUser', toUserTarget(reportedUser));
  const getPrivateRef = (user, id) =>
    doc(backend.getClient(user), `users/${reportedUser.id}/private/${id}`);

  test('revokes write access from a token issued earlier', async () => {
    const settingsRef = getPrivateRef(reportedUser, 'settings');
    await assertSucceeds(updateDoc(settingsRef, { language: 'he' }));
    await suspendUser();
    await assertFails(updateDoc(settingsRef, { language: 'en' }));
  });

  test('has a reason that only the suspended user can read', async () => {
    await suspendUser();
    const account = await getDoc(getPrivateRef(reportedUser, 'account'));
    expect(account.get('suspensionReason')).toBe(DECISION_REASON);
    await assertFails(getDoc(getPrivateRef(reporter, 'account')));
  });
});
