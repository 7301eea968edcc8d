import { createHash } from 'node:crypto';
import sharp from 'sharp';

/** A photo shrunk to three small square planes (Y, Cb and Cr), in base64: about 3 kB in all. */
export interface Fingerprint {
  light: string;
  blue: string;
  red: string;
}

const SAMPLE_SIDE = 160;
const LIGHT_SIDE = 40;
/** Coarser, because JPEG keeps colour at half the resolution. */
const COLOUR_SIDE = 20;

/** How far, out of 255, resizing and recompressing may move one cell, and all cells on average. */
const TOLERANCE = { lightCell: 16, colourCell: 8, mean: 2.5 };

/** The most values that one `array-contains-any` query takes. */
const KEY_COUNT = 30;
const KEY_STEP = 20;

/** Averages a square plane down to `side` cells a side. */
function shrink(plane: ArrayLike<number>, side: number): number[] {
  const width = Math.sqrt(plane.length);
  const span = width / side;
  return Array.from({ length: side * side }, (_, cell) => {
    const corner = (Math.floor(cell / side) * width + (cell % side)) * span;
    let sum = 0;
    for (let y = 0; y < span; y++) {
      for (let x = 0; x < span; x++) sum += plane[corner + y * width + x] ?? 0;
    }
    return sum / span ** 2;
  });
}

const decode = (plane: string) => Buffer.from(plane, 'base64');

export async function fingerprintPhoto(bytes: Uint8Array): Promise<Fingerprint> {
  const rgb = await sharp(bytes)
    .autoOrient()
    .flatten({ background: 'white' })
    // The fast path shifts edges by an amount that depends on the photo's size.
    .resize(SAMPLE_SIDE, SAMPLE_SIDE, { fit: 'fill', fastShrinkOnLoad: false })
    .toColourspace('srgb')
    .raw()
    .toBuffer();

  const plane = (side: number, convert: (r: number, g: number, b: number) => number) => {
    const samples = Uint8ClampedArray.from({ length: SAMPLE_SIDE ** 2 }, (_, at) =>
      convert(rgb.readUInt8(at * 3), rgb.readUInt8(at * 3 + 1), rgb.readUInt8(at * 3 + 2)),
    );
    return Buffer.from(shrink(samples, side).map(Math.round)).toString('base64');
  };

  return {
    light: plane(LIGHT_SIDE, (r, g, b) => 0.299 * r + 0.587 * g + 0.114 * b),
    blue: plane(COLOUR_SIDE, (r, g, b) => 128 - 0.169 * r - 0.331 * g + 0.5 * b),
    red: plane(COLOUR_SIDE, (r, g, b) => 128 + 0.5 * r - 0.419 * g - 0.081 * b),
  };
}

function planesAgree(a: string, b: string, cellTolerance: number): boolean {
  const other = decode(b);
  const gaps = decode(a).map((value, cell) => Math.abs(value - other.readUInt8(cell)));
  const mean = gaps.reduce((sum, gap) => sum + gap, 0) / gaps.length;
  return mean <= TOLERANCE.mean && gaps.every((gap) => gap <= cellTolerance);
}

/**
 * Every cell has to agree. Studio photos of two watches are alike nearly everywhere, so a distance
 * over the whole picture would miss another dial or bezel.
 */
export const isSamePhoto = (a: Fingerprint, b: Fingerprint): boolean =>
  planesAgree(a.blue, b.blue, TOLERANCE.colourCell) &&
  planesAgree(a.red, b.red, TOLERANCE.colourCell) &&
  planesAgree(a.light, b.light, TOLERANCE.lightCell);

/** A plane's regions, less the outer ring, where every studio photo shows the same backdrop. */
function innerRegions(plane: string, side: number): number[] {
  const isInner = (place: number) => place > 0 && place < side - 1;
  return shrink(decode(plane), side).filter(
    (_, cell) => isInner(cell % side) && isInner(Math.floor(cell / side)),
  );
}

const digest = (text: string) => createHash('sha512').update(text).digest();

/**
 * Locality-sensitive hashes, of which a copy nearly always shares one. Each rounds the averages of
 * the photo's regions at its own boundaries, so a value that drifts over one spoils only a few keys.
 */
export function lookupKeys({ light, blue, red }: Fingerprint): string[] {
  const regions = [...innerRegions(light, 8), ...innerRegions(blue, 4), ...innerRegions(red, 4)];
  return Array.from({ length: KEY_COUNT }, (_, key) => {
    const offsets = digest(String(key));
    const steps = regions.map((value, at) =>
      Math.floor(value / KEY_STEP + offsets.readUInt8(at) / 256),
    );
    return digest(`${key}:${steps.join()}`).toString('base64url', 0, 9);
  });
}
