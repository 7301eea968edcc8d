import type { WatchDesign } from './design';
import { circle, inset, type Outline, rounded } from './outlines';

interface CaseShape {
  body: Outline;
  bezel: Outline;
  /** The dial's edge, where it doesn't simply follow the bezel. */
  opening?: Outline;
  /** The top right lug, and its polished edge. */
  lug: string;
  lugEdge: string;
  strapWidth: number;
}

const oblong = (halfWidth: number, halfHeight: number, power: number) =>
  rounded(power, [90, halfWidth], [0, halfHeight]);

const octagon = (across: number, corner: number, power: number) =>
  rounded(power, [0, across], [90, across], [45, corner], [135, corner]);

const lugs = (lugEdge: string, rest: string) => ({ lugEdge, lug: `${lugEdge}${rest}Z` });

const SHAPES = {
  round: {
    body: circle(250),
    bezel: circle(246),
    strapWidth: 250,
    ...lugs('M243 -58C226 -150 178 -212 158 -306', 'Q142 -314 126 -310V-150'),
  },
  cushion: {
    body: oblong(248, 246, 3.3),
    bezel: circle(232),
    strapWidth: 268,
    ...lugs('M186 -190Q170 -250 164 -314', 'Q150 -322 135 -316V-190'),
  },
  octagon: {
    body: oblong(252, 250, 2.4),
    bezel: octagon(238, 238, 34),
    opening: circle(184),
    strapWidth: 304,
    ...lugs('M246 -84Q222 -190 160 -292', 'H-1V-84'),
  },
  porthole: {
    body: oblong(266, 226, 2.6),
    bezel: octagon(240, 256, 9),
    opening: octagon(190, 201, 8),
    strapWidth: 286,
    ...lugs('M232 -120Q176 -210 150 -280', 'H-1V-120'),
  },
  square: {
    body: oblong(226, 226, 6),
    bezel: oblong(208, 210, 7),
    opening: oblong(168, 170, 7),
    strapWidth: 246,
    ...lugs('M220 -160C200 -230 166 -236 156 -298', 'Q140 -304 124 -300V-160'),
  },
  rectangle: {
    body: oblong(182, 222, 14),
    bezel: oblong(178, 218, 14),
    opening: oblong(142, 186, 16),
    strapWidth: 276,
    ...lugs('M186 1V-240Q186 -290 166 -296', 'Q140 -298 139 -270V1'),
  },
  deco: {
    body: oblong(172, 208, 18),
    bezel: oblong(170, 204, 18),
    opening: oblong(144, 186, 20),
    strapWidth: 256,
    ...lugs('M174 1V-256L150 -318', 'H129V-258H-1V1'),
  },
  tonneau: {
    body: rounded(7, [0, 272], [78, 232], [102, 232]),
    bezel: rounded(7, [0, 264], [78, 224], [102, 224]),
    strapWidth: 236,
    ...lugs('M178 -190Q164 -260 146 -306', 'H119V-190'),
  },
} satisfies Record<string, CaseShape>;

export type Shape = keyof typeof SHAPES;

const BEZEL_WIDTHS: Record<WatchDesign['bezel'], number> = {
  dive: 58,
  gmt: 58,
  tachymeter: 48,
  slideRule: 56,
  fluted: 42,
  smooth: 36,
  thin: 19,
  brushed: 38,
  screwed: 50,
};

export function shapeOf(design: WatchDesign): Required<CaseShape> {
  const shape: CaseShape = SHAPES[design.shape];
  return { opening: inset(shape.bezel, BEZEL_WIDTHS[design.bezel]), ...shape };
}
