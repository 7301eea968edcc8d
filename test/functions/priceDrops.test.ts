import { addBlock } from '@/dev/seed/addBlock';
import { addSavedWatch } from '@/dev/seed/addSaved';
import { updateListing } from '@/dev/seed/updateListing';
import { ALERT_LIMITS } from '@/domain/alerts/limits';
import { DAY, MINUTE } from '@/domain/time/durations';
import { alertListingChange } from '@/functions/src/alerts/processListingChange';
import { countDocumentReads } from '../support/countDocumentReads';
import { createFailingServer } from '../support/createFailingServer';
import { readAlerts } from '../support/readAlerts';
import { DELIVERY_MODES, setUpAlertFixture } from '../support/setUpAlertFixture';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
const { server } = backend;
let listing;

describe.each(DELIVERY_MODES)('with triggers %s', (_mode, reorderEvents) => {
  const { users, publishListing, editListing, submitEdit, runCommand } = setUpAlertFixture(
    backend,
    reorderEvents,
  );
  const setPrice = (priceIls) => editListing(listing, { priceIls });
  const readPushedChanges = () =>
    backend.readPushes(users.buyer).map(({ body }) => /[\d,]+ → [\d,]+/.exec(body)[0]);

  beforeEach(async () => {
    listing = await publishListing({ priceIls: 40_000 });
    await addSavedWatch(server, users.buyer.id, listing);
  });

  test('each new low is pushed once', async () => {
    for (const priceIls of [36_000, 38_000, 36_000, 34_000]) await setPrice(priceIls);
    expect(readPushedChanges()).toEqual(['40,000 → 36,000', '40,000 → 34,000']);
  });

  test('a cut that does not go below the saved price is not pushed', async () => {
    for (const priceIls of [44_000, 40_000]) await setPrice(priceIls);
    expect(readPushedChanges()).toEqual([]);
  });

  test('a cut is not pushed before its safety check', async () => {
    await submitEdit(listing, { priceIls: 36_000 });
    await backend.runJobs('retryMissedAlerts');
    expect(readPushedChanges()).toEqual([]);
  });

  test('a cut that fails its safety check is not pushed', async () => {
    await editListing(listing, { priceIls: 36_000, description: 'Call 052-555-1234' });
    expect(readPushedChanges()).toEqual([]);
  });

  test('a cut made while paused is pushed on resuming', async () => {
    await runCommand(listing, 'pause');
    await setPrice(36_000);
    expect(readPushedChanges()).toEqual([]);
    await runCommand(listing, 'resume');
    expect(readPushedChanges()).toEqual(['40,000 → 36,000']);
  });

  test("a blocked seller's cut creates no alert", async () => {
    await addBlock(server, users.buyer.id, users.seller.id);
    await setPrice(36_000);
    expect(await readAlerts(backend, users.buyer)).toEqual([]);
  });

  test('a seller is not alerted to their own cut', async () => {
    await addSavedWatch(server, users.seller.id, listing);
    await setPrice(36_000);
    const kinds = (await readAlerts(backend, users.seller)).map(({ kind }) => kind);
    expect(kinds).not.toContain('priceDrop');
  });

  test('saving the watch again restarts the series of lows', async () => {
    for (const priceIls of [36_000, 38_000]) await setPrice(priceIls);
    await addSavedWatch(server, users.buyer.id, { ...listing, priceIls: 38_000 });
    await setPrice(36_000);
    expect(readPushedChanges()).toEqual(['40,000 → 36,000', '38,000 → 36,000']);
  });

  test('a low is not repeated after its alert has been deleted', async () => {
    await setPrice(36_000);
    backend.advanceTime((ALERT_LIMITS.retentionDays + 1) * DAY);
    await backend.runJobs('deleteOldAlerts');
    for (const command of ['pause', 'resume']) await runCommand(listing, command);
    expect(readPushedChanges()).toEqual(['40,000 → 36,000']);
  });
});

describe('recovery', () => {
  const { publishListing } = setUpAlertFixture(backend);
  let savers;
  const readPushCounts = () => savers.map((saver) => backend.readPushes(saver).length);

  beforeEach(async () => {
    listing = await publishListing({ priceIls: 40_000 });
    savers = await Promise.all([1, 2, 3].map(() => backend.createUser()));
    await Promise.all(savers.map(({ id }) => addSavedWatch(server, id, listing)));
    await updateListing(server, listing.id, { priceIls: 36_000 });
  });

  test('the job sends a drop whose trigger was lost', async () => {
    await backend.runJobs('retryMissedAlerts');
    expect(readPushCounts()).toEqual([1, 1, 1]);
  });

  test('the job alerts only the remaining savers of an interrupted run', async () => {
    const interruptedRun = alertListingChange.run(createFailingServer(server, 1), listing);
    await expect(interruptedRun).rejects.toThrow();
    expect(readPushCounts().sort()).toEqual([0, 0, 1]);
    await backend.runJobs('retryMissedAlerts');
    expect(readPushCounts()).toEqual([1, 1, 1]);
  });

  test('concurrent runs alert each saver once', async () => {
    await Promise.all([1, 2].map(() => alertListingChange.run(server, listing)));
    expect(readPushCounts()).toEqual([1, 1, 1]);
  });

  test('an idle job reads only its two cursors and two empty queries', async () => {
    backend.advanceTime(5 * MINUTE);
    await backend.runJobs('retryMissedAlerts');
    expect(await countDocumentReads(() => backend.runJobs('retryMissedAlerts'))).toBe(4);
  });
});
