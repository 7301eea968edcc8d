import { disc, faded, group, path, stroked } from '../../scripts/artwork/svg';
import { chance } from './chance';
import { handMetalOf, lumeOf, type WatchDesign } from './design';
import { isPale, tone } from './metals';
import { shapeOf } from './shapes';

/** The right half of a hand that points at twelve: its metal, and its luminous paint. */
type Half = (length: number) => [string, string?];

const baton =
  (w: number): Half =>
  (l) => [`M0 18H${w}V${8 - l}L0 ${-l}Z`, `M0 -34H${w * 0.5}V${14 - l}H0Z`];
const pencil: Half = (l) => [
  `M0 24H5L8 -20V${22 - l}L0 ${-l}Z`,
  `M0 -26H4.6V${24 - l}L0 ${11 - l}Z`,
];
const sword =
  (w: number): Half =>
  (l) => [`M0 20H4L${w} ${-l * 0.7}L0 ${-l}Z`, `M0 -28H3L${w - 3.5} ${-l * 0.7}L0 ${12 - l}Z`];
const epee =
  (w: number): Half =>
  (l) => [`M0 16H2L${w} ${-l * 0.68}L0 ${-l}Z`];
const dauphine =
  (w: number): Half =>
  (l) => [`M0 28L${w} -10L0 ${-l}Z`];
const leaf =
  (w: number): Half =>
  (l) => [`M0 14H2C2 -30 ${w * 2} ${-l * 0.4} 0 ${-l}Z`];

const roundel: Half = (l) => [
  `M0 22H5L8 ${62 - l}A18 18 0 0 0 8 ${29 - l}L0 ${-l}Z`,
  `M0 -22H4V${64 - l}H0ZM0 ${59 - l}A13.5 13.5 0 0 0 0 ${32 - l}ZM0 ${26 - l}H4L0 ${10 - l}Z`,
];
const snowflake: Half = (l) => [
  `M0 22H8V${58 - l}L24 ${40 - l}L6 ${19 - l}L0 ${-l}Z`,
  `M0 -22H4.5V${56 - l}L19 ${40 - l}L3 ${21 - l}L0 ${10 - l}Z`,
];
const arrow: Half = (l) => [`M0 24H8L5 ${42 - l}H20L0 ${-l}Z`, `M0 ${38 - l}H13L0 ${9 - l}Z`];

const HANDS = {
  baton: [baton(7.5), baton(6)],
  roundel: [roundel, pencil],
  snowflake: [snowflake, pencil],
  arrow: [arrow, sword(9)],
  sword: [sword(13), sword(10)],
  epee: [epee(8), epee(6.5)],
  dauphine: [dauphine(14), dauphine(11)],
  leaf: [leaf(10), leaf(7.5)],
} satisfies Record<string, [Half, Half]>;

export type HandStyle = keyof typeof HANDS;

const mirrored = (part: string) => group('scale(-1 1)', part);

export function drawHands(design: WatchDesign): string {
  const { between } = chance(`${design.seed}:time`);
  const { opening } = shapeOf(design);
  const reach = opening(90);
  const metal = handMetalOf(design);
  // Polished hands look dark against a pale dial and bright against a dark one.
  const [lit, unlit] = isPale(design.dial) ? [0.72, 0.2] : [0.86, 0.5];

  function hand(
    [body, lume = '']: ReturnType<Half>,
    degrees: number,
    lift: number,
    paint?: string,
  ): string {
    const shadow = path(body, '#000000', { ...faded(0.2), ...stroked('#000000', 4, 0.07) });
    const edge = path(body, 'none', stroked(tone(metal, 0.1), 1.2, 0.7));
    const glow = path(lume, lumeOf(design), stroked(lumeOf(design), 0.6));
    return (
      group(`translate(${lift / 2} ${lift}) rotate(${degrees})`, shadow, mirrored(shadow)) +
      group(
        `rotate(${degrees})`,
        edge,
        mirrored(edge),
        path(body, paint ?? tone(metal, unlit)),
        mirrored(path(body, paint ?? tone(metal, lit))),
        glow,
        mirrored(glow),
      )
    );
  }

  const minutes = between(7, 11.5);
  const [hourHand, minuteHand] = HANDS[design.hands];
  const isGmt = design.bezel === 'gmt';
  const hasCentreSeconds = design.counters?.length !== 1 && design.shape !== 'rectangle';
  const pip = (r: number) =>
    design.indices === 'dots' ? `M0 ${r - reach * 0.58}a${r} ${r} 0 0 0 0 ${-2 * r}Z` : '';

  return [
    isGmt
      ? hand(
          [`M0 0H2.4V${48 - reach}H14L0 ${18 - reach}Z`, `M0 ${44 - reach}H8L0 ${27 - reach}Z`],
          between(140, 175),
          3,
          design.accent,
        )
      : '',
    hand(hourHand(reach * 0.62), 300 + minutes / 2, 5),
    hand(minuteHand(reach * 0.9), minutes * 6, 7),
    disc(13, tone(metal, 0.7), stroked(tone(metal, 0.2), 1)),
    hasCentreSeconds
      ? hand(
          [`M0 50H3.2L1.5 0L.8 ${12 - reach}H0Z${pip(9.5)}`, pip(6.5)],
          between(195, 250),
          9,
          isGmt ? undefined : design.accent,
        )
      : '',
    disc(7.5, tone(metal, 0.95), stroked(tone(metal, 0.3), 1)),
    disc(2.6, tone(metal, 0.15)),
  ].join('');
}
