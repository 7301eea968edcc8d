import { canvas, clipped, cos, group, linear, path } from '../../scripts/artwork/svg';
import { drawBackdrop, floorShadow } from './backdrops';
import { drawBezel, drawBezelWall } from './bezel';
import { chance } from './chance';
import type { Shot, WatchDesign } from './design';
import { drawDial } from './dial';
import { drawHands } from './hands';
import { softEdge, trace } from './outlines';
import { atDepth, poseFor } from './pose';
import { shapeOf } from './shapes';
import { drawStrap } from './strap';
import { drawCase } from './watchCase';

const crystalGlare = (degrees: number) =>
  linear('glare', [1, 0], [0.1, '#e6efff', 0.2], [0.5, '#e6efff', 0.07], [0.9, '#e6efff', 0]) +
  group(`rotate(${degrees})`, path('M-260 -260H260V-40Q0 -120 -260 -10Z', 'url(#glare)'));

/** A square studio picture of the watch, as SVG. */
export function drawWatch(design: WatchDesign, shot: Shot, side = 1100): string {
  const { yaw, roll, zoom } = poseFor(design.seed, shot);
  const { between } = chance(`${design.seed}:${shot}:light`);
  const opening = trace(shapeOf(design).opening);

  // The dial is drawn inside the bezel's plane, so its depth shows as a sideways shift.
  const sunk = (depth: number, part: string) =>
    group(`translate(${(depth * cos(yaw - 90)) / cos(yaw)})`, part);
  const underCrystal = clipped(
    'crystal',
    opening,
    sunk(8, drawDial(design)),
    group('translate(2 4)', softEdge(opening, 12, 0.42)),
    sunk(2, drawHands(design)),
    crystalGlare(between(-50, -15)),
  );

  return canvas(
    side,
    drawBackdrop(design.backdrop, between(0, 0.5)),
    group(
      `scale(${zoom}) rotate(${roll})`,
      roll ? '' : floorShadow,
      group(
        `translate(${-(shot === 'dial' ? 20 : 130) * cos(yaw - 90) - 6} -6)`,
        drawStrap(design, yaw),
        drawCase(design, yaw),
        drawBezelWall(design, yaw),
        atDepth(yaw, 0, underCrystal, drawBezel(design)),
      ),
    ),
  );
}
