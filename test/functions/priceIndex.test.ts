import { addSales } from '@/dev/seed/addSales';
import { deleteListingData } from '@/functions/src/listings/deleteListing';
import { setEuroRate } from '@/functions/src/pricing/setEuroRate';
import { indexSale } from '@/functions/src/pricing/updateIndex';
import { anonymizeSalesOfUser } from '@/functions/src/sales/anonymizeSalesOfUser';
import { countDocumentReads } from '../support/countDocumentReads';
import { SUBMARINER } from '../support/samples';
import { sellListing } from '../support/sales';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
let seller;

beforeEach(async () => {
  backend.setTime('2026-03-15T10:00:00Z');
  seller = await backend.createUser();
});

const readModel = () => backend.readDocument('indexModels/rolex--submariner');

const addSalesAt = (soldAt, prices, overrides = {}) =>
  addSales(
    backend.server,
    prices.map((priceIls) => ({ ...SUBMARINER, ...overrides, priceIls, soldAt: new Date(soldAt) })),
  );

async function serializePublicIndex() {
  const paths = ['indexModels', 'indexEntries', 'indexSales', 'indexNames'];
  return JSON.stringify(await Promise.all(paths.map((path) => backend.readCollection(path))));
}

test('spellings of one model share an index row', async () => {
  await sellListing(backend, seller, 40_000, { brand: 'ROLEX', model: 'submariner' });
  await sellListing(backend, seller, 44_000, { model: 'Submariner 41' });
  await sellListing(backend, seller, 51_000, { brand: 'רולקס' });
  await backend.deliverTriggers();
  expect(await backend.readCollection('indexModels')).toMatchObject([
    {
      brand: 'Rolex',
      model: 'Submariner',
      latestQualifyingMonth: { month: '2026-03', avgPriceIls: 45_000 },
    },
  ]);
});

test('a month with two sales does not replace the latest qualifying month', async () => {
  await addSalesAt('2026-01-10', [40_000, 41_000, 42_000]);
  await addSalesAt('2026-03-10', [50_000, 51_000]);
  expect((await readModel()).latestQualifyingMonth).toEqual({
    month: '2026-01',
    avgPriceIls: 41_000,
    salesCount: 3,
  });
});

test('the job indexes a sale whose event was lost', async () => {
  await sellListing(backend, seller, 40_000);
  await backend.runJobs('indexPendingSales');
  expect(await readModel()).toMatchObject({ salesCount: 1 });
});

test('the trend changes on a day with no sale', async () => {
  await addSalesAt('2026-02-14T10:00:00Z', [39_000, 40_000, 41_000]);
  await addSalesAt('2026-03-10T10:00:00Z', [43_000, 44_000, 45_000]);
  expect((await readModel()).trend.changePct30d).toBeNull();

  backend.setTime('2026-03-15T22:05:00Z');
  await backend.runJobs('refreshTrends');
  expect((await readModel()).trend.changePct30d).toBe(10);
});

test.each(['refreshTrends', 'indexPendingSales'])(
  '%s skips a model with only old, indexed sales',
  async (jobName) => {
    await addSalesAt('2025-06-10', [40_000, 41_000, 42_000]);
    backend.setTime('2026-03-16T10:00:00Z');
    expect(await countDocumentReads(() => backend.runJobs(jobName))).toBe(1);
  },
);

test("indexing a sale reads no other model's sales", async () => {
  async function countIndexingReads(model) {
    const { id } = await sellListing(backend, seller, 40_000, { model });
    return countDocumentReads(() => indexSale.run(backend.server, { id }));
  }
  const baselineReadCount = await countIndexingReads('Explorer');
  await addSalesAt('2026-03-10', Array(50).fill(100_000), { model: 'Daytona' });
  expect(await countIndexingReads('Datejust')).toBe(baselineReadCount);
});

test('undoing the only sale removes the model from the index', async () => {
  const { id } = await sellListing(backend, seller, 40_000);
  await backend.deliverTriggers();
  await backend.callFunction(seller, 'undoSale', { listingId: id });
  await backend.deliverTriggers();
  expect(await serializePublicIndex()).not.toContain('submariner');
});

test('models with the same initial share a names shard', async () => {
  await addSalesAt('2026-03-10', [40_000]);
  await addSalesAt('2026-03-10', [100_000], { model: 'Daytona' });
  const { names } = await backend.readDocument('indexNames/r');
  expect(Object.keys(names).sort()).toEqual(['rolex--daytona', 'rolex--submariner']);
});

test('public documents do not contain the seller id', async () => {
  await sellListing(backend, seller, 40_000);
  await backend.deliverTriggers();
  const publicIndex = await serializePublicIndex();
  expect(publicIndex).toContain('40000');
  expect(publicIndex).not.toContain(seller.id);
});

test("one seller's sales share a seller number", async () => {
  await addSalesAt('2026-03-12', [40_000, 41_000], { sellerId: 'first' });
  await addSalesAt('2026-03-10', [42_000], { sellerId: 'second' });
  const { sales } = await backend.readDocument('indexSales/rolex--submariner');
  expect(sales.map(({ sellerNumber }) => sellerNumber)).toEqual([0, 0, 1]);
});

test('anonymization removes only that seller from the ledger', async () => {
  await addSalesAt('2026-03-10', [40_000], { sellerId: seller.id });
  await addSalesAt('2026-03-10', [42_000], { sellerId: 'other' });
  await anonymizeSalesOfUser(backend.server, seller.id);
  const sellerIds = (await backend.readCollection('sales')).map(({ sellerId }) => sellerId);
  expect(new Set(sellerIds)).toEqual(new Set([null, 'other']));
});

test('a sale stays in the index after its listing and seller are deleted', async () => {
  const { id } = await sellListing(backend, seller, 40_000);
  await deleteListingData(backend.server, id);
  await anonymizeSalesOfUser(backend.server, seller.id);
  await backend.deliverTriggers();
  expect(await readModel()).toMatchObject({ salesCount: 1 });
});

test('setEuroRate stores a dated rate', async () => {
  await setEuroRate(backend.server, 3.85);
  expect(await backend.readDocument('rates/EUR')).toMatchObject({
    ilsPerEuro: 3.85,
    updatedAt: backend.server.now(),
  });
});

test.each([0.26, 385, NaN])('setEuroRate rejects %d', async (ilsPerEuro) => {
  await expect(setEuroRate(backend.server, ilsPerEuro)).rejects.toThrow(RangeError);
});
