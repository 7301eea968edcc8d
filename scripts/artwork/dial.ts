import { drawJewel, RUBY } from './jewel';
import {
  around,
  canvas,
  conic,
  cos,
  disc,
  faded,
  group,
  line,
  mix,
  path,
  polar,
  radial,
  repeat,
  ring,
  tag,
} from './svg';

const sheen = (dark: string, light: string, towards: number, focus: number) => (degrees: number) =>
  mix(dark, light, Math.abs(cos(degrees - towards)) ** focus);

const watchCase = [
  disc(497, '#060607'),
  conic(484, 495, 360, sheen('#17181c', '#8d929e', -40, 6)),
  conic(462, 483, 360, sheen('#0d0e11', '#4b4e58', -32, 3)),
  conic(455, 461, 360, sheen('#1b1c21', '#d5d9e2', 130, 8)),
].join('');

const sunburst =
  conic(0, 452, 720, sheen('#09090c', '#30333d', -38, 5)) +
  around(540, (ray) =>
    line('M0 -250V-452', ray % 2 ? '#000000' : '#ffffff', 0.9, ray % 2 ? 0.22 : 0.035),
  );

/** Each ring's waves sit a little on from the last, as a rose engine cuts them. */
const guilloche = repeat(25, (cut) => {
  const r = 26 + cut * 9;
  const wave = `M${repeat(480, (step) => `${polar(r + r * 0.02 * cos(step * 18 + cut * 45), step * 0.75)} `)}Z`;
  return (
    group('translate(1 1.6)', line(wave, '#000000', 3, 0.6)) + line(wave, '#c5ccdd', 1.2, 0.17)
  );
});

const minuteTrack = [
  ring(440, '#c9cdd6', 1, 0.4),
  ring(418, '#c9cdd6', 1, 0.4),
  around(240, (tick) => {
    if (tick % 20 === 0) return disc(5.5, RUBY, { cy: -429 });
    return tick % 4 ? line('M0 -440v8', '#c9cdd6', 1, 0.45) : line('M0 -440v22', '#e6e9ef', 2, 0.8);
  }),
].join('');

const baton = (degrees: number) =>
  [
    path('M-13 -405H13L10 -298L0 -286L-10 -298Z', '#000000', faded(0.55)),
    path('M-10 -402H0V-291L-7 -300Z', mix('#464a55', '#ffffff', (1 + cos(degrees - 50)) / 2)),
    path('M10 -402H0V-291L7 -300Z', mix('#464a55', '#ffffff', (1 - cos(degrees - 50)) / 2)),
    path('M-10 -402H10L0 -393Z', '#d9dde5'),
  ].join('');

const indices = around(12, (hour, degrees) =>
  hour ? baton(degrees) : group('translate(-14)', baton(0)) + group('translate(14)', baton(0)),
);

export const drawFace = (side: number) =>
  canvas(
    side,
    radial('depth', {}, [0.9, '#000000', 0], [1, '#000000', 0.6]),
    watchCase,
    sunburst,
    guilloche,
    ring(256, '#000000', 7, 0.7),
    conic(259, 262, 240, sheen('#2a2c33', '#b4b9c5', -40, 4)),
    ring(270, RUBY, 1.5, 0.75),
    disc(453, 'url(#depth)'),
    minuteTrack,
    indices,
  );

/** Its shadow falls evenly all round, so that it stays right as the hand turns. */
function dauphine(length: number, width: number): string {
  const half = (x: number) => `M0 ${-length}L${x} -34L0 66Z`;
  return [
    tag('filter', { id: 'soft', x: -1, width: 3 }, tag('feGaussianBlur', { stdDeviation: 7 })),
    path(half(-width - 6) + half(width + 6), '#000000', { filter: 'url(#soft)', ...faded(0.8) }),
    path(half(-width), '#f6f7fa'),
    path(half(width), '#8f95a3'),
    disc(width + 4, '#c9cdd6'),
  ].join('');
}

export const drawHourHand = (side: number) => canvas(side, dauphine(272, 25));

export const drawMinuteHand = (side: number) => canvas(side, dauphine(412, 20));

export const drawSecondHand = (side: number) =>
  canvas(
    side,
    path('M-1.3 -438H1.3L3.4 84H-3.4Z', '#e23a66'),
    group('translate(0 98)', ring(14, '#e23a66', 5)),
    disc(23, '#f3f5f9'),
    disc(19.5, '#2a0410'),
    drawJewel(18),
  );
