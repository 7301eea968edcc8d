import { cos, group } from '../../scripts/artwork/svg';
import { bracelet } from './bracelets';
import type { WatchDesign } from './design';
import { hide } from './hides';
import { shapeOf } from './shapes';

/** One flat slice of the closed loop. Its y axis runs away from the case. */
export interface Row {
  id: string;
  index: number;
  width: number;
  /** How much light, from 0 to 1, reaches a surface bent this many degrees from the row's. */
  light: (bend: number) => number;
}

export interface StrapMaterial {
  pitch: number;
  face: (row: Row) => string;
  /** The row's edge, drawn with its thickness along x. */
  edge: (row: Row) => string;
}

const LOOP = { height: 440, depth: 285, start: 28 };

const sin = (degrees: number) => cos(degrees - 90);
const toDegrees = (radians: number) => (radians * 180) / Math.PI;

/** A soft box above the camera, a reflector below it, and a little spill inside the loop. */
function lightAt(slope: number): number {
  const lamp = (centre: number, spread: number) => Math.exp(-(((slope - centre) / spread) ** 2));
  return 0.17 + 0.72 * lamp(-28, 25) + 0.6 * lamp(31, 21) + 0.32 * (lamp(150, 45) + lamp(-170, 40));
}

export function drawStrap(design: WatchDesign, yaw: number): string {
  const { strap } = design;
  const material =
    strap === 'leather' || strap === 'alligator' || strap === 'rubber'
      ? hide(design)
      : bracelet(design, strap);
  const { strapWidth } = shapeOf(design);
  const rows: string[] = [];
  // Seen straight on, the front of the loop hides its back.
  const end = yaw ? 184 : 96;

  const stride = (at: number) =>
    toDegrees(material.pitch / Math.hypot(LOOP.height * cos(at), LOOP.depth * sin(at)));

  for (let at = LOOP.start, index = 0; at < end; at += stride(at + stride(at) / 2), index++) {
    const slope = toDegrees(Math.atan2(LOOP.depth * sin(at), LOOP.height * cos(at)));
    const width = strapWidth * (1 - 0.2 * Math.tanh(Math.max(at - 40, 0) / 40));
    const x = (LOOP.depth * (1 - cos(at)) - 32) * sin(yaw);
    for (const half of [-1, 1]) {
      const row = {
        id: `row${rows.length}`,
        index,
        width,
        light: (bend: number) => lightAt(half * (slope + bend)),
      };
      const y = half * LOOP.height * sin(at);
      const along = `${sin(slope) * sin(yaw)} ${half * cos(slope)}`;
      const inwards = `${cos(slope) * sin(yaw)} ${-half * sin(slope)}`;
      rows.unshift(
        group(`matrix(${cos(yaw)} 0 ${along} ${x} ${y})`, material.face(row)) +
          group(
            `matrix(${inwards} ${along} ${x + (width / 2 - 1) * cos(yaw)} ${y})`,
            material.edge(row),
          ),
      );
    }
  }
  return rows.join('');
}
