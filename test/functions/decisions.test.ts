import { generateId } from '@/dev/seed/generateId';
import { MAX_DECISION_REASON_LENGTH } from '@/domain/moderation/limits';
import {
  decideCase,
  decideReport,
  DECISION_REASON,
  fileReport,
  readReport,
  reverseDecision,
  toListingTarget,
  toUserTarget,
} from '../support/moderation';
import { readAlerts } from '../support/readAlerts';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
let reporter, seller, moderator, otherModerator, listing, target, report;

beforeEach(async () => {
  [reporter, seller, moderator, otherModerator] = await Promise.all([
    backend.createUser(),
    backend.createUser(),
    backend.createUser({ role: 'moderator' }),
    backend.createUser({ role: 'moderator' }),
  ]);
  listing = await backend.createListing(seller, { photoUrls: [] });
  target = toListingTarget(listing);
  report = await fileReport(backend, reporter, target);
});

const readListingStatus = async () => (await backend.readDocument(`listings/${listing.id}`)).status;
const readLog = () => backend.readCollection('moderationLog');
const removeListing = () => decideReport(backend, moderator, 'removeListing', report);

describe('decideCase', () => {
  describe.each([
    ['dismiss', 'dismissed'],
    ['removeListing', 'actioned'],
    ['suspendUser', 'actioned'],
  ])('%s', (action, outcome) => {
    beforeEach(() => decideReport(backend, moderator, action, report));

    test(`resolves the report as ${outcome}`, async () => {
      expect((await readReport(backend, report)).status).toBe(outcome);
    });

    test('alerts the reporter', async () => {
      expect(await readAlerts(backend, reporter)).toEqual([{ kind: 'reportReviewed', outcome }]);
    });

    test('is logged with its moderator and reason', async () => {
      expect(await readLog()).toMatchObject([
        { action, moderatorId: moderator.id, reason: DECISION_REASON, reportIds: [report.id] },
      ]);
    });
  });

  test.each([
    ['dismiss', 'active'],
    ['removeListing', 'removed'],
  ])('%s leaves the listing %s', async (action, expectedStatus) => {
    await decideReport(backend, moderator, action, report);
    expect(await readListingStatus()).toBe(expectedStatus);
  });

  test('tells the seller the reason for a removal and nothing about the reporter', async () => {
    await removeListing();
    expect(await readAlerts(backend, seller)).toEqual([
      { kind: 'listingRemoved', listingId: listing.id, reason: DECISION_REASON },
    ]);
  });

  test('logs no display name', async () => {
    await removeListing();
    const logJson = JSON.stringify(await readLog());
    for (const user of [reporter, seller, moderator])
      expect(logJson).not.toContain(user.displayName);
  });

  test('removes a listing without a report', async () => {
    await decideCase(backend, moderator, 'removeListing', target);
    expect(await readListingStatus()).toBe('removed');
  });

  test('logs the title of a removed listing', async () => {
    await decideCase(backend, moderator, 'removeListing', target);
    expect(await readLog()).toMatchObject([{ listingTitle: 'Rolex Submariner' }]);
  });

  test('rejects a second removal that resolves no report', async () => {
    await removeListing();
    await expect(decideCase(backend, otherModerator, 'removeListing', target)).rejects.toThrow(
      'moderation.errors.nothingToChange',
    );
  });

  test('leaves a report open if the moderator did not see it', async () => {
    const laterReport = await fileReport(backend, otherModerator, target);
    await decideReport(backend, moderator, 'dismiss', report);
    expect((await readReport(backend, laterReport)).status).toBe('open');
  });

  test('suspends the seller of a listing that was deleted after the report', async () => {
    await backend.callFunction(seller, 'runListingCommand', { id: listing.id, command: 'delete' });
    await decideReport(backend, moderator, 'suspendUser', report);
    expect((await backend.readDocument(`users/${seller.id}`)).suspended).toBe(true);
  });

  test('logs a retried request once', async () => {
    const overrides = { id: generateId(), reportIds: [report.id] };
    await decideCase(backend, moderator, 'removeListing', target, overrides);
    await decideCase(backend, moderator, 'removeListing', target, overrides);
    expect(await readLog()).toHaveLength(1);
  });

  test('applies exactly one of two concurrent decisions', async () => {
    const [dismissal, removal] = await Promise.allSettled([
      decideReport(backend, otherModerator, 'dismiss', report),
      removeListing(),
    ]);
    const isRemoved = removal.status === 'fulfilled';
    expect((isRemoved ? dismissal : removal).reason.code).toBe('moderation.errors.alreadyDecided');
    expect(await readLog()).toMatchObject([{ action: isRemoved ? 'removeListing' : 'dismiss' }]);
    expect(await readListingStatus()).toBe(isRemoved ? 'removed' : 'active');
  });

  test.each([
    ['a blank reason', ' \n\u200f', 'moderation.errors.decisionReasonMissing'],
    ['a long reason', 'a'.repeat(MAX_DECISION_REASON_LENGTH + 1), 'moderation.errors.textTooLong'],
  ])('rejects %s', async (_name, reason, expectedCode) => {
    await expect(
      decideCase(backend, moderator, 'removeListing', target, { reason }),
    ).rejects.toThrow(expectedCode);
  });

  test('rejects a report that belongs to another case', async () => {
    await expect(
      decideCase(backend, moderator, 'dismiss', toUserTarget(seller), { reportIds: [report.id] }),
    ).rejects.toThrow('common.errors.notFound');
  });

  test('rejects a listing action on a user', async () => {
    await expect(
      decideCase(backend, moderator, 'removeListing', toUserTarget(seller)),
    ).rejects.toThrow('common.errors.invalid');
  });

  test('rejects a case about the moderator', async () => {
    const ownReport = await fileReport(backend, reporter, toUserTarget(moderator));
    await expect(decideReport(backend, moderator, 'dismiss', ownReport)).rejects.toThrow(
      'moderation.errors.ownCase',
    );
  });

  test('rejects a caller without the moderator role', async () => {
    await expect(decideReport(backend, reporter, 'removeListing', report)).rejects.toThrow(
      'common.errors.forbidden',
    );
  });

  test('rejects the stale token of a demoted moderator', async () => {
    await backend.db.doc(`users/${moderator.id}`).update({ role: 'user' });
    await expect(removeListing()).rejects.toThrow('common.errors.forbidden');
  });
});

describe('reverseDecision', () => {
  test('restores a removed listing', async () => {
    await reverseDecision(backend, moderator, await removeListing());
    expect(await readListingStatus()).toBe('active');
  });

  test('alerts the seller', async () => {
    await reverseDecision(backend, moderator, await removeListing());
    expect(await readAlerts(backend, seller)).toContainEqual({
      kind: 'listingRestored',
      listingId: listing.id,
    });
  });

  test('does not let a reversed entry undo a later removal', async () => {
    const logEntryId = await removeListing();
    await reverseDecision(backend, moderator, logEntryId);
    await decideCase(backend, moderator, 'removeListing', target);
    await expect(reverseDecision(backend, otherModerator, logEntryId)).rejects.toThrow(
      'moderation.errors.nothingToChange',
    );
  });

  test('rejects a dismissal', async () => {
    const logEntryId = await decideReport(backend, moderator, 'dismiss', report);
    await expect(reverseDecision(backend, moderator, logEntryId)).rejects.toThrow(
      'moderation.errors.nothingToChange',
    );
  });

  test("rejects the removal of the moderator's own listing", async () => {
    const ownTarget = toListingTarget(await backend.createListing(moderator));
    const logEntryId = await decideCase(backend, otherModerator, 'removeListing', ownTarget);
    await expect(reverseDecision(backend, moderator, logEntryId)).rejects.toThrow(
      'moderation.errors.ownCase',
    );
  });

  test('rejects a caller without the moderator role', async () => {
    await expect(reverseDecision(backend, seller, await removeListing())).rejects.toThrow(
      'common.errors.forbidden',
    );
  });
});
