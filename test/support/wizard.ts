import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { randomPhoto } from '@/dev/pictures/randomPhoto';
import { generateId } from '@/dev/seed/generateId';
import { getButton } from './getButton';

export const UPLOAD_URL_PATTERN = '**/media/users/*/photos/*';

interface UploadFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const buildJpegFile = (buffer: Buffer): UploadFile => ({
  name: `${generateId()}.jpg`,
  mimeType: 'image/jpeg',
  buffer,
});

export const generatePhotoFiles = (count: number): Promise<UploadFile[]> =>
  Promise.all(
    Array.from({ length: count }, async () => buildJpegFile(await randomPhoto(generateId(), 480))),
  );

export const getField = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

export async function chooseFiles(page: Page, files: UploadFile[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add photos').click();
  await (await fileChooser).setFiles(files);
}

export const createImage = (width: number, height: number, background = 'navy') =>
  sharp({ create: { width, height, channels: 4, background } });

/** Tests identify each photo by its pixel width. */
export const readTileWidths = (page: Page) =>
  page
    .getByTestId('photo-tile')
    .locator('img')
    .evaluateAll((images: HTMLImageElement[]) => images.map((image) => image.naturalWidth));

export async function choosePhotosByWidth(page: Page, widths: number[]) {
  const buffers = await Promise.all(
    widths.map((width) => createImage(width, 300).jpeg().toBuffer()),
  );
  await chooseFiles(page, buffers.map(buildJpegFile));
  await expect.poll(() => readTileWidths(page)).toEqual(widths);
}

/** Fills the Watch and Price steps, starting on Photos and ending on Review. */
export async function fillDetails(
  page: Page,
  { reference = '', description = 'Full set, never polished.' } = {},
): Promise<void> {
  await getButton(page, 'Continue').click();
  await page.getByRole('combobox', { name: 'Brand' }).selectOption('Rolex');
  await getButton(page, 'Submariner').click();
  await getField(page, 'Reference').fill(reference);
  await getField(page, 'Year').fill('2021');
  await page.getByRole('radio', { name: 'Excellent' }).click();
  await page.getByRole('switch', { name: 'Box' }).click();
  await getButton(page, 'Continue').click();
  await getField(page, 'Price').fill('45,000');
  await getField(page, 'Description').fill(description);
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('heading', { name: 'One last look' })).toBeVisible();
}

export async function publishListing(page: Page): Promise<void> {
  await getButton(page, 'Publish').click();
  await expect(page).toHaveURL(/my-listings/);
}
