import sharp from 'sharp';
import { DEMO_WATCHES } from '@/dev/demo/watches';
import { photographWatch } from '@/dev/pictures/photographWatch';
import { randomPhoto } from '@/dev/pictures/randomPhoto';
import { COLOURS, STYLES } from '@/dev/pictures/styles';
import { fingerprintPhoto, isSamePhoto, lookupKeys } from './fingerprint';

const shareAKey = (a, b) => a.some((key) => b.includes(key));

const pairsOf = (items) => items.flatMap((a, index) => items.slice(index + 1).map((b) => [a, b]));

describe('a copy of a photo', () => {
  let originals;
  beforeAll(async () => {
    const photos = await Promise.all(['one', 'two', 'three'].map((seed) => randomPhoto(seed)));
    photos.push(await sharp(photos[0]).resize(825, 1100).toBuffer());
    originals = await Promise.all(
      photos.map(async (bytes) => ({ bytes, print: await fingerprintPhoto(bytes) })),
    );
  });

  test.each([
    [
      'shrunk to 400 px at JPEG quality 40',
      (photo) => photo.resize({ height: 400 }).jpeg({ quality: 40 }),
    ],
    ['enlarged', (photo) => photo.resize(1500).jpeg()],
    ['saved as PNG', (photo) => photo.resize(613).ensureAlpha().png()],
    ['saved as WebP', (photo) => photo.resize(480).webp({ quality: 50 })],
    ['stored on its side', (photo) => photo.rotate(270).withMetadata({ orientation: 6 })],
  ])('is found and recognised when %s', async (_, alter) => {
    for (const { bytes, print } of originals) {
      const copy = await fingerprintPhoto(await alter(sharp(bytes)).toBuffer());
      expect(shareAKey(lookupKeys(print), lookupKeys(copy))).toBe(true);
      expect(isSamePhoto(print, copy)).toBe(true);
    }
  });
});

describe('the same case, posed identically on white', () => {
  const printOf = async (looks) =>
    fingerprintPhoto(
      await photographWatch(
        { ...STYLES.diver, backdrop: 'white', seed: 'studio', ...looks },
        'front',
        500,
      ),
    );

  test.each([
    ['a navy dial', { dial: COLOURS.navy }],
    ['a dark grey dial', { dial: COLOURS.graphite }],
    ['a green bezel', { insert: COLOURS.green }],
    ['a half-brown bezel', { lowerInsert: COLOURS.brown }],
    ['a date window', { date: 'three' }],
    ['gilt hands', { handMetal: 'gold' }],
  ])('is another photo with %s', async (_, looks) => {
    expect(isSamePhoto(await printOf({}), await printOf(looks))).toBe(false);
  });
});

test('no two demo covers are the same photo, and hardly any share a key', async () => {
  const prints = await Promise.all(
    DEMO_WATCHES.map(async ({ design }) =>
      fingerprintPhoto(await photographWatch(design, 'front', 240)),
    ),
  );
  expect(pairsOf(prints).filter(([a, b]) => isSamePhoto(a, b))).toHaveLength(0);
  expect(pairsOf(prints.map(lookupKeys)).filter(([a, b]) => shareAKey(a, b)).length).toBeLessThan(
    3,
  );
});

test('even a one-pixel grey image gives a small fingerprint and keys for one query', async () => {
  const pixel = sharp({ create: { width: 1, height: 1, channels: 4, background: 'grey' } });
  const print = await fingerprintPhoto(await pixel.toColourspace('b-w').png().toBuffer());
  expect(JSON.stringify(print).length).toBeLessThan(4_000);
  expect(new Set(lookupKeys(print)).size).toBe(30);
});
