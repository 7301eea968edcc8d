import sharp from 'sharp';
import { randomPhoto } from '@/dev/pictures/randomPhoto';
import { PHOTO_LIMITS } from '@/domain/media/limits';
import { getPhotoPath } from '@/domain/media/paths';
import { duplicateAndReverse } from '../support/IsolatedBackend';
import { SellerDriver } from '../support/SellerDriver';
import { setUpIsolatedBackend } from '../support/setUpIsolatedBackend';

const backend = setUpIsolatedBackend();
let seller;

beforeEach(async () => {
  seller = new SellerDriver(backend, await backend.createUser());
});

const createImage = (width = 64) =>
  sharp({ create: { width, height: 64, channels: 3, background: 'navy' } });

async function checkPhotoUrl(driver, photoUrl) {
  const id = await driver.submitListing({ photoUrls: [photoUrl] });
  await backend.deliverTriggers(duplicateAndReverse);
  return driver.readListing(id);
}

const checkPhoto = async (driver, bytes) =>
  checkPhotoUrl(driver, await backend.uploadPhoto(driver.account, bytes));

const GPS_EXIF = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '32/1 4/1 0/1' } };
const GPS_XMP =
  '<x:xmpmeta xmlns:x="adobe:ns:meta/"><exif:GPSLatitude>32,4N</exif:GPSLatitude></x:xmpmeta>';

test.each([
  ['a text file', 'photoUnreadable', async () => Buffer.from('not an image')],
  ['an empty file', 'photoUnreadable', async () => Buffer.alloc(0)],
  [
    'an SVG',
    'photoUnreadable',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  [
    'a truncated JPEG',
    'photoUnreadable',
    async () => (await randomPhoto('truncated', 480)).subarray(0, 3_000),
  ],
  [
    'a file over the byte limit',
    'photoTooLarge',
    async () => Buffer.alloc(PHOTO_LIMITS.maxBytes + 1),
  ],
  [
    'an image over the pixel limit',
    'photoTooLarge',
    () =>
      createImage(PHOTO_LIMITS.maxSide + 1)
        .jpeg()
        .toBuffer(),
  ],
  [
    'a photo with EXIF coordinates',
    'photoHasGps',
    () => createImage().withExif(GPS_EXIF).jpeg().toBuffer(),
  ],
  [
    'a photo with XMP coordinates',
    'photoHasGps',
    () => createImage().withXmp(GPS_XMP).jpeg().toBuffer(),
  ],
])('%s is rejected as %s', async (_, reason, createBytes) => {
  const { review } = await checkPhoto(seller, await createBytes());
  expect(review.rejections).toEqual([{ reason, photoIndex: 0 }]);
});

test('a photo with EXIF but no coordinates passes', async () => {
  const bytes = await createImage()
    .withExif({ IFD0: { Make: 'Camera' } })
    .jpeg()
    .toBuffer();
  expect((await checkPhoto(seller, bytes)).listing.status).toBe('active');
});

test.each([
  ['a URL that the store did not issue', async () => 'unknown:photo.jpg'],
  ["another user's upload", async () => backend.uploadPhoto(await backend.createUser())],
  [
    'a path without a file',
    async () => backend.server.media.getUrl(getPhotoPath(seller.account.id, 'missing')),
  ],
])('%s is rejected as photoMissing', async (_, createUrl) => {
  const { review } = await checkPhotoUrl(seller, await createUrl());
  expect(review.rejections).toEqual([{ reason: 'photoMissing', photoIndex: 0 }]);
});

test('approval stores a thumbnail of the cover', async () => {
  const { media } = backend.server;
  const { listing } = await checkPhoto(seller, await randomPhoto('cover', 900));
  const thumbnail = await media.read(media.parsePath(listing.thumbUrl));
  expect(await sharp(thumbnail).metadata()).toMatchObject({
    format: 'webp',
    width: PHOTO_LIMITS.thumbnailSide,
  });
});

test('reordering the photos replaces the thumbnail', async () => {
  const [first, second] = [
    await backend.uploadPhoto(seller.account),
    await backend.uploadPhoto(seller.account),
  ];
  const { id } = await backend.createListing(seller.account, { photoUrls: [first, second] });
  await seller.editListing(id, { photoUrls: [second, first] });
  await backend.deliverTriggers();
  const expectedUrl = second.replace('/photos/', '/thumbs/').replace('.jpg', '.webp');
  expect((await seller.readListing(id)).listing.thumbUrl).toBe(expectedUrl);
});

test('a price edit reads no photo', async () => {
  const { id } = await backend.createListing(seller.account);
  const readFile = jest.spyOn(backend.server.media, 'read');
  await seller.editListing(id, { priceIls: 40_000 });
  await backend.deliverTriggers();
  expect((await seller.readListing(id)).listing.priceIls).toBe(40_000);
  expect(readFile).not.toHaveBeenCalled();
});

describe('after a photo is approved', () => {
  let otherSeller, originalBytes, copyBytes, original;

  beforeAll(async () => {
    originalBytes = await randomPhoto('original', 900);
    copyBytes = await sharp(originalBytes).resize(500).jpeg({ quality: 50 }).toBuffer();
  });

  beforeEach(async () => {
    otherSeller = new SellerDriver(backend, await backend.createUser());
    original = (await checkPhoto(seller, originalBytes)).listing;
  });

  test("another account's resized and recompressed copy is held", async () => {
    expect(await checkPhoto(otherSeller, copyBytes)).toMatchObject({
      listing: { status: 'pending' },
      review: { verdict: 'held' },
    });
  });

  test("the report on a copy identifies the original's seller", async () => {
    await checkPhoto(otherSeller, copyBytes);
    const duplicatePhotos = [{ originalSellerId: seller.account.id }];
    expect(await backend.readCollection('reports')).toMatchObject([
      { evidence: { finding: { duplicatePhotos } } },
    ]);
  });

  test('a listing edited to include a copy stays visible as approved', async () => {
    const { id, photoUrls } = await backend.createListing(otherSeller.account);
    await otherSeller.editListing(id, {
      photoUrls: [await backend.uploadPhoto(otherSeller.account, copyBytes)],
    });
    await backend.deliverTriggers();
    expect(await otherSeller.readListing(id)).toMatchObject({
      listing: { status: 'active', photoUrls },
      review: { verdict: 'held' },
    });
  });

  test("another account's distinct photo passes", async () => {
    expect((await checkPhoto(otherSeller, await randomPhoto('distinct', 900))).listing.status).toBe(
      'active',
    );
  });

  test('its owner can reuse it while a copy is held', async () => {
    await checkPhoto(otherSeller, copyBytes);
    expect((await checkPhoto(seller, originalBytes)).listing.status).toBe('active');
  });

  test('replacing it deletes its fingerprint', async () => {
    const photoUrl = await backend.uploadPhoto(seller.account);
    await seller.editListing(original.id, { photoUrls: [photoUrl] });
    await backend.deliverTriggers();
    expect(await backend.readCollection('photoFingerprints')).toMatchObject([{ photoUrl }]);
  });
});
