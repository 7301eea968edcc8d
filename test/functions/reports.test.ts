import { generateId } from '@/dev/seed/generateId';
import { MAX_REPORT_TEXT_LENGTH, REPORT_RATE_LIMIT } from '@/domain/moderation/limits';
import { HOUR } from '@/domain/time/durations';
import { decideReport, fileReport, toListingTarget, toUserTarget } from '../support/moderation';
import { readAlerts } from '../support/readAlerts';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
let reporter, seller, moderator, listing;

beforeEach(async () => {
  backend.setTime('2027-01-10T08:00:00Z');
  [reporter, seller, moderator] = await Promise.all([
    backend.createUser(),
    backend.createUser(),
    backend.createUser({ role: 'moderator' }),
  ]);
  listing = await backend.createListing(seller, { photoUrls: [] });
});

const reportListing = (overrides = {}) =>
  fileReport(backend, reporter, toListingTarget(listing), overrides);

describe('fileReport', () => {
  test('opens a report that is due 24 hours later', async () => {
    expect(await reportListing()).toMatchObject({
      status: 'open',
      reporterId: reporter.id,
      targetUserId: seller.id,
      createdAt: new Date('2027-01-10T08:00:00Z'),
      dueAt: new Date('2027-01-11T08:00:00Z'),
    });
  });

  test('leaves the listing unchanged', async () => {
    await reportListing();
    expect(await backend.readDocument(`listings/${listing.id}`)).toEqual(listing);
  });

  test('stores a retried request once', async () => {
    const id = generateId();
    await reportListing({ id });
    await reportListing({ id });
    expect(await backend.readCollection('reports')).toHaveLength(1);
  });

  test("rejects the id of another reporter's report", async () => {
    const { id } = await fileReport(backend, moderator, toListingTarget(listing));
    await expect(reportListing({ id })).rejects.toThrow('common.errors.invalid');
  });

  test('rejects a second open report by one reporter on one target', async () => {
    await reportListing();
    await expect(reportListing()).rejects.toThrow('moderation.errors.alreadyReported');
  });

  test('stores one of two concurrent reports by one reporter', async () => {
    await Promise.allSettled([reportListing(), reportListing()]);
    expect(await backend.readCollection('reports')).toHaveLength(1);
  });

  test('accepts a new report after the previous one is resolved', async () => {
    await decideReport(backend, moderator, 'dismiss', await reportListing());
    expect((await reportListing()).status).toBe('open');
  });

  test.each(['a', 'א', '😡'])(
    'accepts the maximum length of "%s" characters',
    async (character) => {
      const text = character.repeat(MAX_REPORT_TEXT_LENGTH);
      expect((await reportListing({ text })).evidence.reporterText).toBe(text);
    },
  );

  test('rejects text above the maximum length', async () => {
    await expect(reportListing({ text: 'a'.repeat(501) })).rejects.toMatchObject({
      code: 'moderation.errors.textTooLong',
      values: { max: 500, length: 501 },
    });
  });

  test('rejects a reason that is reserved for system reports', async () => {
    await expect(reportListing({ reason: 'heldSale' })).rejects.toThrow('common.errors.invalid');
  });

  test('requires sign-in', async () => {
    await expect(fileReport(backend, null, toListingTarget(listing))).rejects.toThrow(
      'common.errors.signedOut',
    );
  });

  test.each([
    ['listing', () => toListingTarget(listing)],
    ['account', () => toUserTarget(seller)],
  ])("rejects the reporter's own %s", async (_name, getTarget) => {
    await expect(fileReport(backend, seller, getTarget())).rejects.toThrow(
      'moderation.errors.selfReport',
    );
  });

  test.each(['listing', 'user'])('rejects a missing %s', async (type) => {
    await expect(fileReport(backend, reporter, { type, id: 'missing' })).rejects.toThrow(
      'common.errors.notFound',
    );
  });

  test('rejects a listing that was never published', async () => {
    listing = await backend.createListing(seller, { status: 'pending', publishedAt: null });
    await expect(reportListing()).rejects.toThrow('common.errors.notFound');
  });

  test('rejects the first report above the daily limit', async () => {
    await backend.db
      .doc(`users/${reporter.id}/quotas/${REPORT_RATE_LIMIT.name}`)
      .set({ windowStart: backend.server.now(), count: REPORT_RATE_LIMIT.max - 1 });
    await fileReport(backend, reporter, toUserTarget(seller));
    await expect(reportListing()).rejects.toThrow('moderation.errors.tooManyReports');
  });
});

describe('alertDueReports', () => {
  async function runJobAfter(elapsedMs) {
    backend.advanceTime(elapsedMs);
    await backend.runJobs('alertDueReports');
  }

  test('sends nothing while more than four hours remain', async () => {
    await reportListing();
    await runJobAfter(20 * HOUR - 1);
    expect(await backend.readCollection('alerts')).toEqual([]);
  });

  test('alerts a moderator once when four hours remain', async () => {
    const report = await reportListing();
    await runJobAfter(20 * HOUR);
    await runJobAfter(0);
    expect(await readAlerts(backend, moderator)).toEqual([
      { kind: 'reportDue', reportId: report.id },
    ]);
  });

  test('skips a resolved report', async () => {
    await decideReport(backend, moderator, 'dismiss', await reportListing());
    await runJobAfter(20 * HOUR);
    expect(await readAlerts(backend, moderator)).toEqual([]);
  });

  test('skips the moderator whom the report is about', async () => {
    await fileReport(backend, reporter, toUserTarget(moderator));
    await runJobAfter(20 * HOUR);
    expect(await backend.readCollection('alerts')).toEqual([]);
  });
});
