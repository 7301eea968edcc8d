import type { Condition } from '../listings/types';
import { DAY } from '../time/durations';
import { compareReferences } from './compareReferences';
import { accessoryGap, yearGap } from './differences';
import type { Comparable, Watch } from './estimate';
import type { IndexedWatch } from './indexComparables';

export interface Ranked<C extends Comparable = Comparable> {
  comparable: C;
  code: string;
  /** 0 for the same watch today. Each unit divides its weight by e. */
  distance: number;
}

/** What each difference adds to the distance. */
const COST = {
  reference: 7.5,
  variant: 1,
  year: 0.3,
  unknownYear: 0.9,
  accessory: 0.2,
};
/** The distance between two conditions is the difference between their values. */
const CONDITION_SCALE: Record<Condition, number> = {
  new: 0,
  unworn: 0,
  excellent: 1,
  good: 1.5,
  fair: 2,
};
/** Multiplies the variant, year, condition and accessory distances if `subject.code` is empty. */
const UNKNOWN_REFERENCE_SCALE = 1.6;
const HALF_LIFE = 180 * DAY;

function yearDistance(a: Watch, b: Watch): number {
  if (a.year && b.year) return COST.year * Math.abs(yearGap(a, b));
  return a.year || b.year ? COST.unknownYear : 0;
}

function stateDistance(a: Watch, b: Watch): number {
  const conditionDistance = Math.abs(CONDITION_SCALE[a.condition] - CONDITION_SCALE[b.condition]);
  const accessories =
    Math.abs(accessoryGap(a.box, b.box)) + Math.abs(accessoryGap(a.papers, b.papers));
  return conditionDistance + COST.accessory * accessories;
}

const staleness = ({ at }: Comparable, now: number): number =>
  at && at.getTime() < now ? (Math.LN2 * (now - at.getTime())) / HALF_LIFE : 0;

/** Breaks ties the same way in any input order, favouring neither cheap nor dear. */
const lot = ({ comparable }: Ranked): number => Math.imul(comparable.price, 0x9e3779b1);

/** The candidates, most like the subject first. */
export function rankCandidates<C extends Comparable>(
  subject: IndexedWatch<Watch>,
  candidates: IndexedWatch<C>[],
  now: number,
): Ranked<C>[] {
  const gapTo = compareReferences(
    subject.code,
    candidates.map(({ code }) => code),
  );
  const attributeScale = subject.code ? 1 : UNKNOWN_REFERENCE_SCALE;
  return candidates
    .map(({ watch: comparable, code, name }) => {
      const attributeDistance =
        (name === subject.name || (code && code === subject.code) ? 0 : COST.variant) +
        yearDistance(subject.watch, comparable) +
        stateDistance(subject.watch, comparable);
      const distance =
        COST.reference * gapTo(code) +
        attributeScale * attributeDistance +
        staleness(comparable, now);
      return { comparable, code, distance };
    })
    .sort((a, b) => a.distance - b.distance || lot(a) - lot(b));
}
