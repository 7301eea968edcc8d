import { cos, group, line, linear, path, repeat } from '../../scripts/artwork/svg';
import type { WatchDesign } from './design';
import { drawCrown, turned } from './fittings';
import { satin, tone } from './metals';
import { band, bevel, box, inset, softEdge, trace } from './outlines';
import { atDepth } from './pose';
import { shapeOf } from './shapes';

/** How steeply the lugs' tops fall towards the wrist. */
const LUG_SLOPE = 0.13;

/** Everything below the bezel. Its thickness is a stack of its own silhouette. */
export function drawCase(design: WatchDesign, yaw: number): string {
  const { metal } = design;
  const { body, bezel, lug, lugEdge } = shapeOf(design);
  const outline = trace(body);
  const fourWays = (part: string, slope = LUG_SLOPE) =>
    repeat(4, (corner) =>
      group(
        `matrix(${corner % 2 ? -1 : 1} 0 ${-slope * cos(yaw - 90)} ${corner < 2 ? 1 : -1} 0 0)`,
        part,
      ),
    );
  const slices = Math.ceil(yaw / 2.5);
  const gadroons = repeat(3, (rib) => path(box(-1, -256 + rib * 16, 172, 15), 'url(#flank)'));

  return [
    turned('flank', metal),
    linear(
      'lug',
      [0.25, 1],
      [0, tone(metal, 0.3)],
      [0.12, tone(metal, 0.6)],
      [0.34, tone(metal, 0.88)],
      [0.7, tone(metal, 0.45)],
      [1, tone(metal, 0.7)],
    ),
    repeat(slices, (slice) => {
      const share = slice / slices;
      const paint = tone(metal, 0.16 + 0.72 * Math.sin(share * 2.7) ** 4);
      return atDepth(
        yaw,
        84 - share * 64,
        fourWays(path(lug, paint), LUG_SLOPE * share),
        path(outline, paint),
      );
    }),
    atDepth(yaw, 52, drawCrown(design)),
    atDepth(
      yaw,
      20,
      fourWays(line(lug, tone(metal, 0.08), 3, 0.8)),
      fourWays(path(lug, 'url(#lug)') + group('translate(-4 1)', line(lugEdge, 'url(#flank)', 7))),
      design.shape === 'deco' ? fourWays(gadroons) : '',
      band(body, inset(bezel, 8), (facing) => tone(metal, satin(facing))),
      design.shape === 'round' || design.shape === 'octagon'
        ? ''
        : bevel(body, 7, metal, 25) + line(outline, tone(metal, 0.2), 1, 0.6),
      group('translate(1 4)', softEdge(trace(bezel), 6, 0.5, 3)),
    ),
  ].join('');
}
