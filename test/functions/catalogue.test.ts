import { randomBytes } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import fc from 'fast-check';
import { emptyCatalogue, mergeRows } from '@/domain/catalogue/catalogue';
import { decodeSnapshot } from '@/domain/catalogue/decodeSnapshot';
import { TOMBSTONE_TTL_MS } from '@/domain/catalogue/freshness';
import { homeListings } from '@/domain/catalogue/homeListings';
import { catalogueSummary } from '@/domain/catalogue/row';
import { after, HOUR } from '@/domain/time/durations';
import { readSnapshot, writeSnapshot } from '@/functions/src/catalogue/snapshotStore';
import { readListing } from '@/functions/src/listings/readListing';
import { writeListing } from '@/functions/src/listings/writeListing';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
const runFoldJob = () => backend.runJobs('foldCatalogue');
const indexById = (items) =>
  Object.fromEntries(items.filter(Boolean).map((item) => [item.id, item]));

const updateListing = (id, changes) =>
  backend.db.runTransaction(async (tx) => {
    const before = await readListing(backend.db, id, tx);
    if (before) writeListing(backend.server, tx, before, changes && { ...before, ...changes });
  });

async function readClientCatalogue() {
  const stored = await readSnapshot(backend.db);
  const snapshot = stored ? decodeSnapshot(gunzipSync(stored.bytes).toString()) : emptyCatalogue();
  const catalogue = mergeRows(snapshot, await backend.readCollection('catalogueRows'));
  return indexById(homeListings(catalogue, { now: new Date(), limit: Infinity }));
}

test('the snapshot plus later rows equals the database after any sequence of changes', async () => {
  const edit = fc.oneof(
    fc.record({ status: fc.constantFrom('active', 'paused', 'sold') }),
    fc.record({ priceIls: fc.integer({ min: 1000, max: 90_000 }) }),
    fc.record({ hidden: fc.boolean() }),
    fc.constant(null),
  );
  const step = fc.oneof(fc.constantFrom('add', 'fold'), fc.tuple(fc.nat(), edit));

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 16 }), async (steps) => {
      await backend.reset();
      const addListing = async () =>
        (await backend.createListing({ id: 'seller' }, { photoUrls: [] })).id;
      const ids = [await addListing(), await addListing()];
      for (const next of steps) {
        if (next === 'add') ids.push(await addListing());
        else if (next === 'fold') await runFoldJob();
        else await updateListing(ids[next[0] % ids.length], next[1]);
      }
      expect(await readClientCatalogue()).toEqual(
        indexById((await backend.readCollection('listings')).map(catalogueSummary)),
      );
    }),
    { seed: 11, numRuns: 8 },
  );
});

test('a fold without changed rows keeps the snapshot', async () => {
  await backend.createListing(await backend.createUser());
  await runFoldJob();
  const first = await backend.readDocument('catalogueSnapshots/current');
  await runFoldJob();
  expect(await backend.readDocument('catalogueSnapshots/current')).toEqual(first);
});

describe('a snapshot above the document size limit', () => {
  const full = randomBytes(2_000_000).toString('base64');
  const readSnapshotText = async () =>
    gunzipSync((await readSnapshot(backend.db)).bytes).toString();

  async function writeSnapshotsOutOfOrder() {
    await writeSnapshot(backend.db, new Date(3000), { full: 'newer', firstPage: '' });
    await writeSnapshot(backend.db, new Date(2000), { full: 'stale', firstPage: '' });
  }

  beforeEach(() => writeSnapshot(backend.db, new Date(1000), { full, firstPage: '' }));

  test('is stored in parts', async () => {
    expect(await backend.readCollection('catalogueParts')).toHaveLength(3);
  });

  test('is read back unchanged', async () => {
    // Compared as a boolean, so that a failure does not print megabytes of text.
    expect((await readSnapshotText()) === full).toBe(true);
  });

  test('is replaced by the newest snapshot, regardless of the write order', async () => {
    await writeSnapshotsOutOfOrder();
    expect(await readSnapshotText()).toBe('newer');
  });

  test('has its parts deleted once it is superseded', async () => {
    await writeSnapshotsOutOfOrder();
    expect(await backend.readCollection('catalogueParts')).toHaveLength(1);
  });
});

test('a fold deletes only the tombstones older than TOMBSTONE_TTL_MS', async () => {
  const writeTombstone = (id, ageMs) =>
    backend.db
      .doc(`catalogueRows/${id}`)
      .set({ version: 2, summary: null, changedAt: after(new Date(), -ageMs) });
  await writeTombstone('old', TOMBSTONE_TTL_MS + HOUR);
  await writeTombstone('recent', TOMBSTONE_TTL_MS - HOUR);
  await runFoldJob();
  expect(await backend.readCollection('catalogueRows')).toMatchObject([{ id: 'recent' }]);
});
