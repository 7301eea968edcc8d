import { CONDITIONS } from '../listings/types';
import { DAY } from '../time/durations';
import { compareReferences } from './compareReferences';
import { accessoryGap, yearGap } from './differences';
import type { Comparable, Watch } from './estimate';
import type { Filed } from './fileComparables';

export interface Ranked<C extends Comparable = Comparable> {
  comparable: C;
  code: string;
  /** 0 for the same watch today. Each unit divides its weight by e. */
  distance: number;
}

/** What each difference adds to the distance. */
const COST = {
  reference: 5.5,
  variant: 0.5,
  conditionGrade: 0.45,
  year: 0.3,
  unknownYear: 0.7,
  accessory: 0.2,
};
const HALF_LIFE = 180 * DAY;

function yearDistance(a: Watch, b: Watch): number {
  if (a.year && b.year) return COST.year * Math.abs(yearGap(a, b));
  return a.year || b.year ? COST.unknownYear : 0;
}

function stateDistance(a: Watch, b: Watch): number {
  const grades = Math.abs(CONDITIONS.indexOf(a.condition) - CONDITIONS.indexOf(b.condition));
  const accessories =
    Math.abs(accessoryGap(a.box, b.box)) + Math.abs(accessoryGap(a.papers, b.papers));
  return COST.conditionGrade * grades + COST.accessory * accessories;
}

const staleness = ({ at }: Comparable, now: number): number =>
  at && at.getTime() < now ? (Math.LN2 * (now - at.getTime())) / HALF_LIFE : 0;

/** Breaks ties the same way in any input order, favouring neither cheap nor dear. */
const lot = ({ comparable }: Ranked): number => Math.imul(comparable.price, 0x9e3779b1);

/** The candidates, most like the subject first. */
export function rankCandidates<C extends Comparable>(
  subject: Filed<Watch>,
  candidates: Filed<C>[],
  now: number,
): Ranked<C>[] {
  const gapTo = compareReferences(
    subject.code,
    candidates.map(({ code }) => code),
  );
  return candidates
    .map(({ watch: comparable, code, name }) => ({
      comparable,
      code,
      distance:
        COST.reference * gapTo(code) +
        (name === subject.name || (code && code === subject.code) ? 0 : COST.variant) +
        yearDistance(subject.watch, comparable) +
        stateDistance(subject.watch, comparable) +
        staleness(comparable, now),
    }))
    .sort((a, b) => a.distance - b.distance || lot(a) - lot(b));
}
