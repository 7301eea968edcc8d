import type { WatchDesign } from './design';

/** A watch, before it is put in front of a camera. */
export type WatchStyle = Omit<WatchDesign, 'backdrop' | 'seed'>;

export const COLOURS = {
  black: '#111215',
  graphite: '#33373d',
  silver: '#dadcde',
  white: '#f5f5f2',
  ivory: '#f0eadb',
  champagne: '#d9bb79',
  blue: '#1b3f82',
  navy: '#1a2f57',
  ice: '#b3d2e2',
  turquoise: '#74cfcb',
  green: '#12603a',
  olive: '#46552f',
  red: '#b01f30',
  burgundy: '#6b1825',
  orange: '#e8681c',
  salmon: '#e0a58d',
  brown: '#55301d',
  tan: '#9a5f30',
  cream: '#ead7a8',
};

const { black, blue, brown, cream, ivory, navy, red, silver, tan, white } = COLOURS;

const everyday: WatchStyle = {
  shape: 'round',
  metal: 'steel',
  bezel: 'smooth',
  dial: black,
  finish: 'lacquer',
  indices: 'baton',
  hands: 'baton',
  strap: 'threeLink',
};
const diver: WatchStyle = {
  ...everyday,
  bezel: 'dive',
  insert: black,
  indices: 'dots',
  hands: 'roundel',
};
const dress: WatchStyle = {
  ...everyday,
  bezel: 'thin',
  dial: silver,
  finish: 'sunburst',
  indices: 'needle',
  hands: 'dauphine',
  strap: 'alligator',
};
const parisian: WatchStyle = {
  ...dress,
  bezel: 'smooth',
  dial: ivory,
  finish: 'lacquer',
  indices: 'roman',
  hands: 'epee',
  handMetal: 'blued',
};
const sporting: WatchStyle = { ...everyday, dial: navy, date: 'three' };

export const STYLES = {
  everyday,
  diver,
  dress,
  parisian,
  vintageDiver: { ...diver, hands: 'snowflake', handMetal: 'gold', lume: ivory },
  waveDiver: { ...diver, finish: 'waves', hands: 'sword', date: 'six', strap: 'fiveLink' },
  traveller: { ...diver, bezel: 'gmt', date: 'lens', accent: red, strap: 'fiveLink' },
  fluted: {
    ...everyday,
    bezel: 'fluted',
    dial: blue,
    finish: 'sunburst',
    date: 'lens',
    strap: 'fiveLink',
  },
  racing: { ...everyday, bezel: 'tachymeter', insert: black, counters: [3, 6, 9] },
  navigator: {
    ...dress,
    bezel: 'slideRule',
    insert: white,
    dial: black,
    counters: [3, 6, 9],
    counterColour: white,
    hands: 'baton',
    accent: red,
    strap: 'leather',
  },
  pilot: {
    ...everyday,
    bezel: 'thin',
    indices: 'arabic',
    hands: 'sword',
    date: 'three',
    strap: 'leather',
    strapColour: brown,
  },
  regatta: { ...dress, indices: 'arabic', hands: 'leaf', counters: [0, 6] },
  cushion: {
    ...everyday,
    shape: 'cushion',
    indices: 'quarters',
    hands: 'sword',
    counters: [9],
    lume: cream,
    strap: 'leather',
    strapColour: tan,
  },
  octagon: {
    ...sporting,
    shape: 'octagon',
    bezel: 'screwed',
    finish: 'tapisserie',
    strap: 'integrated',
  },
  porthole: { ...sporting, shape: 'porthole', bezel: 'brushed', finish: 'stripes', strap: 'hLink' },
  square: { ...parisian, shape: 'square', bezel: 'screwed', dial: white, strap: 'riveted' },
  rectangle: { ...parisian, shape: 'rectangle' },
  deco: { ...dress, shape: 'deco', counters: [6] },
  tonneau: {
    ...dress,
    shape: 'tonneau',
    bezel: 'smooth',
    indices: 'arabic',
    hands: 'leaf',
    handMetal: 'blued',
  },
} satisfies Record<string, WatchStyle>;
