import { after, DAY } from '@/domain/time/durations';
import { createSalesService } from '@/services/sales/createSalesService';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();

async function createSoldListing(id, ageDays, overrides = {}) {
  const soldAt = after(new Date(), -ageDays * DAY);
  await backend.createListing(
    { id: 'seller' },
    { id, status: 'sold', soldAt, photoUrls: [], ...overrides },
  );
}

async function readRecentlySoldIds() {
  const service = createSalesService({ db: backend.getClient(null) });
  let unsubscribe;
  const listings = await new Promise((next, error) => {
    unsubscribe = service.watchRecentlySold(10, { next, error });
  });
  unsubscribe();
  return listings.map(({ id }) => id);
}

test('lists the sales of the last 90 days, newest first', async () => {
  await createSoldListing('day89', 89);
  await createSoldListing('day1', 1);
  await createSoldListing('day91', 91);
  expect(await readRecentlySoldIds()).toEqual(['day1', 'day89']);
});

test.each([{ hidden: true }, { status: 'removed' }])(
  'omits a listing with %j',
  async (overrides) => {
    await createSoldListing('omitted', 1, overrides);
    expect(await readRecentlySoldIds()).toEqual([]);
  },
);
