import {
  faded,
  group,
  line,
  linear,
  path,
  polar,
  repeat,
  stroked,
} from '../../scripts/artwork/svg';
import { dateHour } from './complications';
import { handMetalOf, lumeOf, type WatchDesign } from './design';
import { lettering, romanHour } from './lettering';
import { inkOn, isPale, polished, tone } from './metals';
import { box, inset, trace } from './outlines';
import { shapeOf } from './shapes';

export function drawMinuteTrack(design: WatchDesign): string {
  const { opening } = shapeOf(design);
  const [outer, inner] = [inset(opening, 7), inset(opening, 16)];
  const ticks = repeat(
    60,
    (minute) => `M${polar(outer(minute * 6), minute * 6)} ${polar(inner(minute * 6), minute * 6)}`,
  );
  const rails =
    design.indices === 'roman' || design.indices === 'arabic' ? trace(outer) + trace(inner) : '';
  return line(ticks + rails, inkOn(design.dial), 1.3, 0.8);
}

/** Hangs from the origin, towards the dial's centre. */
function markerShape(design: WatchDesign, hour: number): string {
  if (design.indices === 'dots') {
    if (hour === 0) return 'M-18 0H18L0 50Z';
    return hour % 3 ? 'M0 1a14 14 0 0 1 0 28a14 14 0 0 1 0 -28Z' : box(-9, 0, 18, 44, 1);
  }
  const length = design.counters?.includes(hour) ? 20 : 44;
  const width = design.indices === 'needle' ? 7 : 10;
  const baton = (x: number) => box(x - width / 2, 0, width, length, 1);
  return hour ? baton(0) : baton(-width * 0.85) + baton(width * 0.85);
}

export function drawIndices(design: WatchDesign): string {
  const { indices } = design;
  const { opening } = shapeOf(design);
  const metal = handMetalOf(design);
  const ink = inkOn(design.dial);
  const size = opening(90) / 200;

  function drawIndex(hour: number): string {
    const degrees = hour * 30;
    const at = (depth: number) => `translate(${polar(inset(opening, depth)(degrees), degrees)})`;
    const isCrowded = design.counters?.includes(hour);

    if (hour === dateHour(design) || (isCrowded && indices === 'dots')) return '';
    if (indices === 'roman')
      return isCrowded ? '' : group(`${at(45)} rotate(${degrees})`, romanHour(hour, 42, ink));
    if (indices === 'arabic') {
      const colour = tone(metal, isPale(design.dial) ? 0.3 : 0.88);
      return isCrowded
        ? ''
        : group(at(20 + 24 * size), lettering(hour || 12, 27 * size, colour, 1.8, 0.95));
    }
    if (indices === 'quarters' && hour % 3 === 0 && !isCrowded) {
      return group(at(50), lettering(hour || 12, 46, lumeOf(design), 2.3, 0.95));
    }

    const shape = markerShape(design, hour);
    const place = `${at(22)} rotate(${degrees})`;
    return (
      group(
        `translate(1.5 3) ${place}`,
        path(shape, '#000000', { ...faded(0.25), ...stroked('#000000', 6, 0.2) }),
      ) +
      group(
        place,
        line(shape, tone(metal, 0.15), indices === 'needle' ? 2 : 5.6),
        indices === 'needle'
          ? path(shape, 'url(#facets)')
          : path(shape, lumeOf(design), stroked(tone(metal, 0.35 + polished(degrees) * 0.4), 3.8)),
      )
    );
  }

  return (
    linear('facets', [1, 0], [0.48, tone(metal, 0.95)], [0.52, tone(metal, 0.35)]) +
    repeat(12, drawIndex)
  );
}
