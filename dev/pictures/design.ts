import type { Backdrop } from './backdrops';
import type { HandStyle } from './hands';
import type { Metal } from './metals';
import type { Shape } from './shapes';

/** Colours are six-digit hex. */
export interface WatchDesign {
  shape: Shape;
  metal: Metal;
  /** A two-tone watch's bezel, crown and centre links. */
  trim?: Metal;
  bezel:
    | 'dive'
    | 'gmt'
    | 'tachymeter'
    | 'slideRule'
    | 'fluted'
    | 'smooth'
    | 'thin'
    | 'brushed'
    | 'screwed';
  /** The colour under the bezel's scale, which is otherwise cut into the metal. */
  insert?: string;
  lowerInsert?: string;
  dial: string;
  finish: 'sunburst' | 'lacquer' | 'tapisserie' | 'stripes' | 'waves';
  indices: 'baton' | 'needle' | 'dots' | 'roman' | 'arabic' | 'quarters';
  /** The hours at which sub-dials sit. Two or more make a chronograph. */
  counters?: number[];
  counterColour?: string;
  date?: 'three' | 'six' | 'lens';
  hands: HandStyle;
  handMetal?: Metal;
  lume?: string;
  /** The colour of the 24-hour hand if there is one, or else of the second hand. */
  accent?: string;
  strap:
    | 'threeLink'
    | 'fiveLink'
    | 'integrated'
    | 'hLink'
    | 'riveted'
    | 'leather'
    | 'alligator'
    | 'rubber';
  strapColour?: string;
  backdrop: Backdrop;
  /** Decides the pose, the time and the date. */
  seed: string;
}

export const SHOTS = ['front', 'angled', 'dial'] as const;
export type Shot = (typeof SHOTS)[number];

export const trimOf = (design: WatchDesign) => design.trim ?? design.metal;
export const handMetalOf = (design: WatchDesign) => design.handMetal ?? trimOf(design);
export const lumeOf = (design: WatchDesign) => design.lume ?? '#f1f4ec';
export const isChronograph = ({ counters = [] }: WatchDesign) => counters.length > 1;
