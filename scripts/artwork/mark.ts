import { drawJewel, INK } from './jewel';
import { around, canvas, disc, group, line, path, radial, tag } from './svg';

const hand = group(
  'rotate(45)',
  path('M0 -690L-92 -60L-44 150L-62 236L0 280Z', '#ffffff'),
  path('M0 -690L92 -60L44 150L62 236L0 280Z', '#aeb4c1'),
);

const mark = hand + disc(158, '#f3f5f9') + disc(124, INK) + drawJewel(114);

/** With no dial around it, the hand is centred on its length rather than on its pivot. */
const alone = (scale: number) => group(`scale(${scale}) translate(-135 135)`, mark);

const hours = around(12, (hour) =>
  line('M0 -420V-378', '#ffffff', hour % 3 ? 8 : 14, hour % 3 ? 0.22 : 0.45),
);

const dial = hours + group('scale(0.72)', mark);

const ground = (rx: number) =>
  radial('ground', { cx: 0.3, cy: 0.2, r: 0.9 }, [0, '#26272e'], [1, INK]) +
  tag('rect', { x: -500, y: -500, width: 1000, height: 1000, rx, fill: 'url(#ground)' });

export const drawMark = (side: number) => canvas(side, alone(1.4));

/** Android shows the splash through a circle. */
export const drawSplash = (side: number) => canvas(side, alone(0.94));

export const drawIcon = (side: number) => canvas(side, ground(0), dial);

/** Android's launchers may mask all but the middle 61%. */
export const drawAdaptiveIcon = (side: number) => canvas(side, group('scale(0.62)', dial));

export const drawFavicon = (side: number) => canvas(side, ground(220), alone(1.15));
