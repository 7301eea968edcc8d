import type { Backdrop } from '../pictures/backdrops';
import { CARTIER } from './watches/cartier';
import type { DemoWatch } from './watches/modelLine';
import { OMEGA } from './watches/omega';
import { OTHER_MAKERS } from './watches/otherMakers';
import { ROLEX } from './watches/rolex';
import { TUDOR } from './watches/tudor';

/** Pale and dark in turn, so that neighbouring cards differ. */
const BACKDROP_CYCLE: Backdrop[] = [
  'pearl',
  'charcoal',
  'linen',
  'navy',
  'mist',
  'stone',
  'forest',
  'white',
  'slate',
  'blush',
  'walnut',
  'pearl',
  'sage',
  'charcoal',
  'linen',
  'wine',
  'stone',
];

/** Spreads each maker's watches evenly along the list. */
const interleave = <T>(lists: T[][]) =>
  lists
    .flatMap((list) => list.map((item, index) => ({ item, place: (index * 0.618) % 1 })))
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item);

export const DEMO_WATCHES: DemoWatch[] = interleave([
  ROLEX,
  OTHER_MAKERS,
  CARTIER,
  OMEGA,
  TUDOR,
]).map(({ style, ...content }, index) => ({
  ...content,
  design: {
    ...style,
    backdrop: BACKDROP_CYCLE[index % BACKDROP_CYCLE.length] ?? 'pearl',
    seed: `${content.reference} ${content.year}`,
  },
}));
