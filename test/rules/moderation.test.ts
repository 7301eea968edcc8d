import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc, updateDoc } from 'firebase/firestore';
import { createModerationService } from '@/services/moderation/createModerationService';
import { decideCase, DECISION_REASON, fileReport, toUserTarget } from '../support/moderation';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
let reporter, reportedUser, moderator;

beforeEach(async () => {
  [reporter, reportedUser, moderator] = await Promise.all([
    backend.createUser(),
    backend.createUser(),
    backend.createUser({ role: 'moderator' }),
  ]);
});

describe('a report about a moderator', () => {
  let report;

  function readQueueIds(user) {
    const service = createModerationService({ db: backend.getClient(user) });
    return new Promise((resolve, reject) => {
      const unsubscribe = service.watchQueue(user.id, 10, {
        next(reports) {
          unsubscribe();
          resolve(reports.map(({ id }) => id));
        },
        error: reject,
      });
    });
  }

  beforeEach(async () => {
    report = await fileReport(backend, reporter, toUserTarget(moderator));
  });

  test("is missing from that moderator's queue", async () => {
    const otherReport = await fileReport(backend, reporter, toUserTarget(reportedUser));
    expect(await readQueueIds(moderator)).toEqual([otherReport.id]);
  });

  test("is in another moderator's queue", async () => {
    expect(await readQueueIds(await backend.createUser({ role: 'moderator' }))).toEqual([
      report.id,
    ]);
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
