import {
  around,
  conic,
  cos,
  disc,
  faded,
  group,
  line,
  linear,
  path,
  polar,
  repeat,
  ring,
  stroked,
} from '../../scripts/artwork/svg';
import { chance } from './chance';
import { handMetalOf, type WatchDesign } from './design';
import { lettering } from './lettering';
import { inkOn, shade, tone } from './metals';
import { box, softEdge } from './outlines';
import { shapeOf } from './shapes';

export function drawCounters(design: WatchDesign): string {
  const { counters = [], counterColour = design.dial } = design;
  const { between } = chance(`${design.seed}:counters`);
  const { opening } = shapeOf(design);
  const metal = handMetalOf(design);
  const ink = inkOn(counterColour);

  const counter = (hour: number) =>
    group(
      `translate(${polar(opening(hour * 30) * 0.47, hour * 30)}) scale(${opening(90) / 200})`,
      disc(51, counterColour),
      conic(0, 51, 40, (degrees) => shade(counterColour, 0.1 * cos(2 * degrees - 80))),
      repeat(7, (groove) => ring(6 + groove * 4.5, '#000000', 0.8, 0.12)),
      ring(52, '#000000', 3, 0.35),
      ring(51, tone(metal, 0.75), 1.5),
      around(30, (tick) => line(tick % 5 ? 'M0 -48v5' : 'M0 -48v9', ink, tick % 5 ? 1 : 1.8)),
      repeat(3, (third) =>
        group(
          `translate(${polar(29, third * 120 + 120)})`,
          lettering((third + 1) * (hour === 3 ? 10 : 20), 9, ink, 1.7),
        ),
      ),
      group(`rotate(${between(0, 360)})`, path('M-1 -44H1L3 10H-3Z', ink)),
      disc(5, tone(metal, 0.8), stroked(tone(metal, 0.2), 1)),
    );
  return counters.map(counter).join('');
}

export const dateHour = ({ date }: WatchDesign) => date && (date === 'six' ? 6 : 3);

export function drawDate(design: WatchDesign): string {
  const hour = dateHour(design);
  if (!hour) return '';
  const day = Math.floor(chance(`${design.seed}:day`).between(1, 32));
  const reach = shapeOf(design).opening(hour * 30);
  const window =
    path(box(-21, -15, 42, 30, 2), '#f7f6f1', stroked(tone(handMetalOf(design), 0.5), 2)) +
    path('M-20 -14h40v4h-37v24h-3Z', '#000000', faded(0.2)) +
    lettering(day, 17, '#17181b', 2.1, 1);
  if (design.date !== 'lens') return group(`translate(${polar(reach - 44, hour * 30)})`, window);

  const lens = box(-42, -34, 84, 68, 26);
  return group(
    `translate(${reach - 58})`,
    linear(
      'lens',
      [0.5, 1],
      [0, '#ffffff', 0.55],
      [0.35, '#ffffff', 0.05],
      [0.8, '#ffffff', 0.02],
      [1, '#ffffff', 0.3],
    ),
    group('translate(1 3)', softEdge(lens, 3, 0.3, 2)),
    group('scale(1.42)', window),
    path(lens, 'url(#lens)', stroked('#ffffff', 1.2, 0.45)),
  );
}
