import { updateListing } from '@/dev/seed/updateListing';
import { HOUR } from '@/domain/time/durations';
import { processReview } from '@/functions/src/listings/processReview';
import { duplicateAndReverse } from '../support/IsolatedBackend';
import { SUBMARINER } from '../support/samples';
import { SellerDriver } from '../support/SellerDriver';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
let seller;

beforeEach(async () => {
  seller = new SellerDriver(backend, await backend.createUser());
});

const INVALID_EDIT = { description: 'Call 054-765-4321' };

async function editAndCheck(id, changes) {
  await seller.editListing(id, changes);
  await backend.deliverTriggers(duplicateAndReverse);
  return (await seller.readListing(id)).listing;
}

test.each(['active', 'paused'])(
  'an unchecked edit leaves the %s listing unchanged',
  async (status) => {
    const listing = await backend.createListing(seller.account, { status });
    await seller.editListing(listing.id, { description: 'Serviced.' });
    expect((await seller.readListing(listing.id)).listing).toMatchObject({
      status,
      description: SUBMARINER.description,
    });
  },
);

test.each(['active', 'paused'])('an approved edit keeps the listing %s', async (status) => {
  const { id } = await backend.createListing(seller.account, { status });
  expect(await editAndCheck(id, { description: 'Serviced.' })).toMatchObject({
    status,
    description: 'Serviced.',
  });
});

test('an edit keeps createdAt and publishedAt', async () => {
  const { id, createdAt, publishedAt } = await backend.createListing(seller.account);
  backend.advanceTime(HOUR);
  expect(await editAndCheck(id, { priceIls: 40_000 })).toMatchObject({ createdAt, publishedAt });
});

test('previousPriceIls survives an edit that keeps the price', async () => {
  const { id } = await backend.createListing(seller.account, { priceIls: 40_000 });
  await editAndCheck(id, { priceIls: 36_000 });
  expect((await editAndCheck(id, { description: 'Serviced.' })).previousPriceIls).toBe(40_000);
});

test('the price history has one entry per approved price', async () => {
  const id = await seller.submitListing({ priceIls: 40_000 });
  await backend.deliverTriggers(duplicateAndReverse);
  await editAndCheck(id, { priceIls: 36_000 });
  await editAndCheck(id, { description: 'Serviced.' });
  await editAndCheck(id, { priceIls: 5 });
  expect(await backend.readCollection('priceHistory')).toMatchObject([
    { listingId: id, priceIls: 40_000 },
    { listingId: id, priceIls: 36_000 },
  ]);
});

test('a failed edit rejects the listing and keeps its approved content', async () => {
  const { id } = await backend.createListing(seller.account);
  expect(await editAndCheck(id, INVALID_EDIT)).toMatchObject({
    status: 'rejected',
    description: SUBMARINER.description,
  });
});

test.each(['active', 'paused'])(
  'a fix after two failed edits returns the listing to %s',
  async (status) => {
    const { id } = await backend.createListing(seller.account, { status });
    await editAndCheck(id, INVALID_EDIT);
    await editAndCheck(id, { priceIls: 40_000 });
    expect((await editAndCheck(id, { description: 'Serviced.' })).status).toBe(status);
  },
);

test.each(['active', 'paused'])(
  'restoring the approved revision returns the listing to %s',
  async (status) => {
    const { id } = await backend.createListing(seller.account, { status });
    await editAndCheck(id, INVALID_EDIT);
    await seller.runCommand(id, 'restoreApproved');
    expect(await seller.readListing(id)).toMatchObject({
      listing: { status },
      review: {
        verdict: 'approved',
        rejections: [],
        content: { description: SUBMARINER.description },
      },
    });
  },
);

test.each(['restoreApproved', 'resume'])(
  '%s cannot publish a listing that was never approved',
  async (command) => {
    const id = await seller.submitListing(INVALID_EDIT);
    await backend.deliverTriggers();
    await expect(seller.runCommand(id, command)).rejects.toMatchObject({
      code: 'listings.errors.status.rejected',
    });
  },
);

test('a verdict is discarded when a newer revision arrives during the check', async () => {
  const id = await seller.submitListing();
  const { media } = backend.server;
  jest.spyOn(media, 'read').mockImplementationOnce(async (path) => {
    await seller.editListing(id, INVALID_EDIT);
    return media.read(path);
  });
  await processReview(backend.server, id);
  expect(await seller.readListing(id)).toMatchObject({
    listing: { status: 'pending' },
    review: { revision: 2, verdict: 'unchecked' },
  });
});

test('an edit is cancelled when the listing is sold before its check', async () => {
  const { id } = await backend.createListing(seller.account, { priceIls: 40_000 });
  await seller.editListing(id, { priceIls: 36_000 });
  await updateListing(backend.server, id, { status: 'sold' });
  await processReview(backend.server, id);
  expect(await seller.readListing(id)).toMatchObject({
    listing: { status: 'sold', priceIls: 40_000 },
    review: { verdict: 'cancelled' },
  });
});

test('pausing removes the listing from the catalogue', async () => {
  const { id } = await backend.createListing(seller.account);
  await seller.runCommand(id, 'pause');
  expect(await backend.readDocument(`catalogueRows/${id}`)).toMatchObject({ summary: null });
});

test('resuming keeps createdAt', async () => {
  const { id, createdAt } = await backend.createListing(seller.account, { status: 'paused' });
  backend.advanceTime(HOUR);
  await seller.runCommand(id, 'resume');
  expect((await seller.readListing(id)).listing).toMatchObject({ status: 'active', createdAt });
});

test('a repeated pause writes nothing', async () => {
  const { id } = await backend.createListing(seller.account, { status: 'paused' });
  await seller.runCommand(id, 'pause');
  expect((await seller.readListing(id)).listing.version).toBe(1);
});

test.each(['pause', 'resume', 'restoreApproved', 'delete'])(
  "a user cannot %s another user's listing",
  async (command) => {
    const { id } = await backend.createListing(await backend.createUser());
    await expect(seller.runCommand(id, command)).rejects.toMatchObject({
      code: 'common.errors.notFound',
    });
  },
);
