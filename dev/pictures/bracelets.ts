import {
  cos,
  disc,
  group,
  line,
  linear,
  path,
  repeat,
  type Stop,
  stroked,
} from '../../scripts/artwork/svg';
import { trimOf, type WatchDesign } from './design';
import { drawScrew } from './fittings';
import { type Metal, tone } from './metals';
import { box } from './outlines';
import type { Row, StrapMaterial } from './strap';

/** The polished links lie over a brushed row: their centres and breadth are shares of its width. */
const BRACELETS = {
  threeLink: { pitch: 66, centres: [0], breadth: 0.44, length: 1, corner: 4 },
  fiveLink: { pitch: 42, centres: [-0.16, 0, 0.16], breadth: 0.16, length: 1, corner: 12 },
  integrated: { pitch: 50, centres: [-0.23, 0.23], breadth: 0.12, length: 0.66, corner: 4 },
  hLink: { pitch: 60, centres: [0], breadth: 0.44, length: 0.6, corner: 13 },
  riveted: { pitch: 52, centres: [], breadth: 0, length: 0, corner: 0 },
};

const THICKNESS = 30;
/** Brushing is slow to render, and shows only on this much of each half. */
const FRONT_LENGTH = 280;

export function bracelet(design: WatchDesign, style: keyof typeof BRACELETS): StrapMaterial {
  const { pitch, centres, breadth, length, corner } = BRACELETS[style];
  const { metal } = design;
  const gap = stroked(tone(metal, 0.04), 1.7, 0.75);

  const curved = (id: string, of: Metal, light: (along: number) => number) =>
    linear(
      id,
      [0, 1],
      [0, tone(of, light(0) + 0.3)],
      ...[0.08, 0.25, 0.42, 0.58, 0.75, 0.9].map((at): Stop => [at, tone(of, light(at))]),
      [1, tone(of, light(1) - 0.3)],
    );

  const brushing = (width: number, phase: number) =>
    repeat(
      26,
      (stroke) =>
        `M${(((((stroke + phase) ** 2 * 0.618) % 1) - 0.5) * (width - 8)).toFixed(1)} ${2 - pitch / 2}v${pitch - 4}`,
    );

  const face = ({ id, index, width, light }: Row) =>
    [
      curved(`${id}b`, metal, (at) => light((at - 0.5) * 26) * 0.86 + 0.1 - at * 0.1),
      curved(
        `${id}p`,
        trimOf(design),
        (at) => light((at - 0.5) * 40) * 0.85 + 0.1 + 0.27 * cos(at * 340 - 90),
      ),
      path(box(-width / 2, -pitch / 2, width, pitch, 5), `url(#${id}b)`, gap),
      index * pitch < FRONT_LENGTH
        ? line(brushing(width, 0), '#000000', 0.8, 0.08) +
          line(brushing(width, 0.4), '#ffffff', 0.8, 0.12)
        : '',
      line(`M${4 - width / 2} ${3 - pitch / 2}v${pitch - 6}`, tone(metal, light(0) + 0.3), 4),
      line(`M${width / 2 - 4} ${3 - pitch / 2}v${pitch - 6}`, tone(metal, light(0) - 0.3), 5),
      ...centres.map((centre, column) => {
        const stagger = style === 'fiveLink' && column === 1 ? 0 : pitch / 2;
        return path(
          box(
            (centre - breadth / 2) * width,
            stagger - (pitch * length) / 2,
            breadth * width,
            pitch * length,
            corner,
          ),
          `url(#${id}p)`,
          gap,
        );
      }),
      style === 'riveted'
        ? repeat(2, (side) =>
            group(`translate(${(side - 0.5) * width * 0.66})`, drawScrew(9, trimOf(design))),
          )
        : '',
    ].join('');

  const edge = ({ light }: Row) =>
    path(box(0, -pitch / 2, THICKNESS, pitch, 9), tone(metal, 0.25 + light(-25) * 0.6), gap) +
    line(`M5 ${7 - pitch / 2}v${pitch - 14}`, tone(metal, 0.92), 4, 0.7) +
    disc(4.5, tone(metal, 0.15), { cx: THICKNESS / 2 + 2 });

  return { pitch, face, edge };
}
