import { addSavedSearch } from '@/dev/seed/addSaved';
import { getUserDirectory } from '@/domain/media/paths';
import { DAY } from '@/domain/time/durations';
import { deleteListingData } from '@/functions/src/listings/deleteListing';
import { requestAccountDeletion } from '@/functions/src/privacy/requestAccountDeletion';
import { countDocumentReads } from '../support/countDocumentReads';
import { duplicateAndReverse } from '../support/IsolatedBackend';
import { SellerDriver } from '../support/SellerDriver';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
let seller;

beforeEach(async () => {
  seller = new SellerDriver(backend, await backend.createUser());
});

async function publishListing() {
  const id = await seller.submitListing();
  await backend.deliverTriggers();
  return (await seller.readListing(id)).listing;
}

async function listFileUrls() {
  const { media } = backend.server;
  const files = await media.list(getUserDirectory(seller.account.id));
  return files.map(({ path }) => media.getUrl(path)).sort();
}

async function readRemainingData(id) {
  const paths = ['listings', `listings/${id}/sellerOnly`, 'priceHistory', 'photoFingerprints'];
  const documents = await Promise.all(paths.map((path) => backend.readCollection(path)));
  return [...documents.flat(), ...(await listFileUrls())];
}

test('deleting a listing removes its documents and files', async () => {
  const { id } = await publishListing();
  await seller.runCommand(id, 'delete');
  await backend.deliverTriggers(duplicateAndReverse);
  expect(await readRemainingData(id)).toEqual([]);
});

test('the retry job finishes a deletion whose trigger was lost', async () => {
  const { id } = await publishListing();
  await seller.runCommand(id, 'delete');
  await backend.runJobs('retryListingCleanups');
  expect(await readRemainingData(id)).toEqual([]);
});

test.each(['searchMatches', 'listingCheckpoints'])(
  'the retry job deletes the %s of a deleted listing',
  async (collectionName) => {
    await addSavedSearch(backend.server, (await backend.createUser()).id, { query: 'rolex' });
    const { id } = await publishListing();
    expect(await backend.readCollection(collectionName)).toHaveLength(1);
    await seller.runCommand(id, 'delete');
    await backend.runJobs('retryListingCleanups');
    expect(await backend.readCollection(collectionName)).toEqual([]);
  },
);

test('deleteListingData resumes after a storage failure', async () => {
  const { id } = await publishListing();
  jest.spyOn(backend.server.media, 'remove').mockRejectedValueOnce(new Error('Storage timeout'));
  await expect(deleteListingData(backend.server, id)).rejects.toThrow('Storage timeout');
  await deleteListingData(backend.server, id);
  expect(await readRemainingData(id)).toEqual([]);
});

test('the final tombstone does not identify the seller', async () => {
  const { id } = await publishListing();
  await deleteListingData(backend.server, id);
  expect(await backend.readDocument(`deletedListings/${id}`)).toEqual({
    id,
    deletedAt: expect.anything(),
    pendingCleanup: null,
  });
});

test('the id of a deleted listing cannot be reused', async () => {
  const { id } = await backend.createListing(seller.account);
  await seller.runCommand(id, 'delete');
  const input = {
    id,
    content: await backend.buildListingContent(seller.account),
    stockNumber: null,
  };
  await expect(backend.callFunction(seller.account, 'submitListing', input)).rejects.toMatchObject({
    code: 'listings.errors.deleted',
  });
});

test("deletion keeps a photo that another listing's unchecked edit uses", async () => {
  const { id, photoUrls } = await publishListing();
  const otherListing = await backend.createListing(seller.account);
  await seller.editListing(otherListing.id, { photoUrls });
  await deleteListingData(backend.server, id);
  expect(await listFileUrls()).toContain(photoUrls[0]);
});

test("during an account deletion, a cleanup does not read the seller's other listings", async () => {
  const listings = await Promise.all([1, 2, 3].map(() => backend.createListing(seller.account)));
  await requestAccountDeletion(backend.server, seller.account.id);
  const readCounts = [];
  for (const { id } of listings)
    readCounts.push(await countDocumentReads(() => deleteListingData(backend.server, id)));
  expect(readCounts.at(0)).toBe(readCounts.at(-1));
});

describe('deleteUnusedPhotos', () => {
  test('keeps an unused upload for 29 days', async () => {
    const draftUrl = await backend.uploadPhoto(seller.account);
    backend.advanceTime(29 * DAY);
    await backend.runJobs('deleteUnusedPhotos');
    expect(await listFileUrls()).toEqual([draftUrl]);
  });

  test('keeps only the current photo and thumbnail after 31 days', async () => {
    const { id } = await publishListing();
    await seller.editListing(id, { photoUrls: [await backend.uploadPhoto(seller.account)] });
    await backend.deliverTriggers();
    backend.advanceTime(31 * DAY);
    await backend.runJobs('deleteUnusedPhotos');
    const { listing } = await seller.readListing(id);
    expect(await listFileUrls()).toEqual([...listing.photoUrls, listing.thumbUrl]);
  });
});
