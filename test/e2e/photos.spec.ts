import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { PHOTO_LIMITS } from '@/domain/media/limits';
import { getUserDirectory } from '@/domain/media/paths';
import { expect, test } from '../support/browser';
import { getButton } from '../support/getButton';
import type { TestBackend } from '../support/TestBackend';
import {
  buildJpegFile,
  chooseFiles,
  choosePhotosByWidth,
  createImage,
  generatePhotoFiles,
  readTileWidths,
  UPLOAD_URL_PATTERN,
} from '../support/wizard';

const EXIF_ROTATE_90_CLOCKWISE = 6;

/** Waits until `seller` has exactly one stored file, and returns it as an image. */
async function waitForUpload({ server: { media } }: TestBackend, seller: { id: string }) {
  const listFiles = () => media.list(getUserDirectory(seller.id));
  await expect.poll(listFiles).toHaveLength(1);
  const [{ path }] = await listFiles();
  return sharp(await media.read(path));
}

async function dragTile(page: Page, fromIndex: number, toIndex: number) {
  const source = page.getByTestId('photo-tile').nth(fromIndex);
  const target = await page.getByTestId('photo-tile').nth(toIndex).boundingBox();
  await source.hover();
  await page.mouse.down();
  // The tile scales up once the long press has activated the drag.
  await expect
    .poll(async () => (await source.boundingBox()).width)
    .toBeGreaterThan(target.width + 1);
  await page.mouse.move(target.x + target.width / 3, target.y + target.height / 2, { steps: 20 });
  await page.mouse.up();
}

test('re-encoding applies the EXIF orientation and drops the GPS tags', async ({
  backend,
  openPage,
}) => {
  const seller = await backend.createUser();
  const page = await openPage(seller, '/sell');
  const rotatedJpeg = await createImage(3000, 1500)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '32/1 5/1 0/1' } })
    .withMetadata({ orientation: EXIF_ROTATE_90_CLOCKWISE })
    .jpeg()
    .toBuffer();

  await chooseFiles(page, [buildJpegFile(rotatedJpeg)]);

  const { width, height, exif } = await (await waitForUpload(backend, seller)).metadata();
  expect([width, height]).toEqual([PHOTO_LIMITS.storedSide / 2, PHOTO_LIMITS.storedSide]);
  expect(exif).toBeUndefined();
});

test('a transparent PNG is stored on white', async ({ backend, openPage }) => {
  const seller = await backend.createUser();
  const page = await openPage(seller, '/sell');
  const buffer = await createImage(400, 400, 'transparent').png().toBuffer();

  await chooseFiles(page, [{ name: 'cutout.png', mimeType: 'image/png', buffer }]);

  const { channels } = await (await waitForUpload(backend, seller)).stats();
  expect(channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});

test('each invalid file gets its own message, and valid files are still added', async ({
  backend,
  openPage,
}) => {
  const page = await openPage(await backend.createUser(), '/sell');
  const buffer = Buffer.from('not an image');

  await chooseFiles(page, [
    { name: 'warranty.pdf', mimeType: 'application/pdf', buffer },
    { name: 'renamed.jpg', mimeType: 'image/jpeg', buffer },
    { name: 'IMG_0412.heic', mimeType: 'image/heic', buffer },
    { name: 'blank.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(0) },
    ...(await generatePhotoFiles(1)),
  ]);

  await expect(page.getByRole('alert')).toContainText([
    /warranty\.pdf.*isn't an image/,
    /renamed\.jpg.*damaged/,
    /IMG_0412\.heic.*HEIC/,
    /blank\.jpg.*empty/,
  ]);
  await expect(page.getByTestId('photo-tile')).toHaveCount(1);
});

test('Retry uploads a photo whose upload failed', async ({ backend, openPage }) => {
  const seller = await backend.createUser();
  const page = await openPage(seller, '/sell');
  await page.route(UPLOAD_URL_PATTERN, (route) => route.abort());
  await chooseFiles(page, await generatePhotoFiles(1));
  await expect(page.getByRole('alert')).toContainText("A photo didn't upload");

  await page.unroute(UPLOAD_URL_PATTERN);
  await getButton(page, 'Retry photo 1').click();

  await waitForUpload(backend, seller);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('photos are reordered by dragging', async ({ backend, openPage }) => {
  const page = await openPage(await backend.createUser(), '/sell');
  await choosePhotosByWidth(page, [301, 302, 303]);

  await dragTile(page, 2, 0);
  await expect.poll(() => readTileWidths(page)).toEqual([303, 301, 302]);
});

test('photos are reordered with buttons', async ({ backend, openPage }) => {
  const page = await openPage(await backend.createUser(), '/sell');
  await choosePhotosByWidth(page, [301, 302, 303]);

  await getButton(page, 'Photo 1 of 3').click();
  await getButton(page, 'Move later').click();

  await expect.poll(() => readTileWidths(page)).toEqual([302, 301, 303]);
});

test('the camera adds a photo', async ({ backend, openPage }) => {
  const page = await openPage(await backend.createUser(), '/sell', { permissions: ['camera'] });

  await getButton(page, 'Take a photo').click();
  await getButton(page, 'Capture').click();

  await expect(page.getByTestId('photo-tile')).toHaveCount(1);
});
