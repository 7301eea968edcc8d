import {
  around,
  conic,
  cos,
  faded,
  group,
  line,
  linear,
  path,
  repeat,
} from '../../scripts/artwork/svg';
import { drawCounters, drawDate } from './complications';
import { isChronograph, type WatchDesign } from './design';
import { drawIndices, drawMinuteTrack } from './indices';
import { lettering } from './lettering';
import { expose, inkOn, isPale, shade } from './metals';
import { box } from './outlines';
import { shapeOf } from './shapes';

const ENGRAVINGS = {
  tapisserie: repeat(29, (cut) => `M-220 ${cut * 15 - 217}h440M${cut * 15 - 217} -220v440`),
  stripes: repeat(23, (cut) => `M-230 ${cut * 20 - 220}h460`),
  waves: repeat(
    19,
    (cut) => `M${-270 - (cut % 2) * 20} ${cut * 23 - 207}q22 -13 45 0${'t45 0'.repeat(11)}`,
  ),
};

function drawFinish({ dial, finish }: WatchDesign): string {
  const pale = isPale(dial);
  if (finish === 'lacquer') {
    return (
      linear(
        'lacquer',
        [0, 1],
        [0.1, shade(dial, 0.04)],
        [0.9, shade(dial, pale ? -0.08 : -0.35)],
      ) + path(box(-240, -240, 480, 480), 'url(#lacquer)')
    );
  }
  const [least, most] = pale ? [0.8, 1.1] : [0.45, 1.65];
  const rays = conic(0, 270, 144, (degrees) =>
    expose(dial, least + (most - least) * Math.abs(cos(degrees + 40)) ** 3),
  );
  if (finish === 'sunburst')
    return (
      rays +
      around(3, () =>
        line(
          repeat(71, (ray) => `M0 0L${270 * Math.sin(ray ** 2)} ${270 * Math.cos(ray ** 2)}`),
          '#000000',
          0.6,
          0.05,
        ),
      )
    );
  const cuts = ENGRAVINGS[finish];
  return (
    rays +
    group('translate(1.8 2.2)', line(cuts, '#ffffff', 1.4, pale ? 0.6 : 0.13)) +
    line(cuts, '#000000', 3.2, pale ? 0.14 : 0.42)
  );
}

function drawSignature(design: WatchDesign): string {
  if (design.shape === 'rectangle' || design.shape === 'deco') return '';
  const reach = shapeOf(design).opening(0);
  const ink = inkOn(design.dial);
  const print = (y: number, text: string, height: number) =>
    group(`translate(0 ${y})`, lettering(text, height, ink, 1.6));
  const top = -reach * (design.indices === 'roman' ? 0.33 : 0.43);
  const isFree = (hour: number) => !design.counters?.includes(hour);
  const kind = isChronograph(design) ? 'CHRONOGRAPH' : 'CHRONOMETER';
  return [
    isFree(0) ? print(top, kind, 9) + path(box(-14, top + 13, 28, 1), ink, faded(0.7)) : '',
    isFree(6) ? print(reach * 0.36, 'AUTOMATIC', 7) : '',
    isFree(6) && design.bezel === 'dive' ? print(reach * 0.36 + 15, '300 M', 7) : '',
  ].join('');
}

export const drawDial = (design: WatchDesign) =>
  [drawFinish, drawMinuteTrack, drawSignature, drawIndices, drawCounters, drawDate]
    .map((draw) => draw(design))
    .join('');
