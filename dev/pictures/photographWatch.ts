import sharp from 'sharp';
import type { Shot, WatchDesign } from './design';
import { drawWatch } from './drawWatch';

/** The drawing as a JPEG. */
export const photographWatch = (design: WatchDesign, shot: Shot, side?: number): Promise<Buffer> =>
  sharp(Buffer.from(drawWatch(design, shot, side)))
    .jpeg({ quality: 88 })
    .toBuffer();
