import type { Condition } from '../listings/types';
import { accessoryGap, getKnownYearGap, yearGap } from './differences';
import type { Watch } from './estimate';
import type { Weighted } from './weighted';
import type { Neighbour } from './weighNearest';

// Usual effects on the logarithm of a price, so 0.05 is about 5%.
const CONDITION: Record<Condition, number> = {
  new: 0,
  unworn: -0.01,
  excellent: -0.13,
  good: -0.2,
  fair: -0.3,
};
const YEAR = 0.03;
const KNOWN_YEAR = 0.04;
const BOX = 0.02;
const PAPERS = 0.05;

/** Holds wear to the usual loss, about as firmly as five pairs of a new and a worn watch would. */
const TRUST_IN_USUAL_WEAR = 0.1;
const MAX_PAIR_GAP = 0.3;

interface Adjusted extends Weighted {
  code: string;
  /** What its condition usually adds, against the watch's. */
  premium: number;
}

/**
 * Some models lose far more than others once worn. Pairs with one reference show by how much:
 * 0 is the usual loss, 1 is double and -1 is none.
 */
function extraWear(prices: Adjusted[]): number {
  let pull = 0;
  let mass = TRUST_IN_USUAL_WEAR;
  for (const one of prices) {
    const twins = prices.filter(({ code }) => code && code === one.code);
    for (const twin of twins) {
      const premium = one.premium - twin.premium;
      const unexplained = Math.max(-MAX_PAIR_GAP, Math.min(MAX_PAIR_GAP, one.value - twin.value));
      pull += (premium * unexplained) / twins.length;
      mass += premium ** 2 / twins.length;
    }
  }
  return Math.max(-1, pull / mass);
}

/** The logarithm of each neighbour's price, had it the watch's condition, year, box and papers. */
export function adjustPrices(watch: Watch, neighbours: Neighbour[]): Weighted[] {
  const prices = neighbours.map(({ comparable, code, weight }) => {
    const premium = CONDITION[comparable.condition] - CONDITION[watch.condition];
    const value =
      Math.log(comparable.price) -
      premium -
      YEAR * yearGap(comparable, watch) -
      KNOWN_YEAR * getKnownYearGap(comparable, watch) -
      BOX * accessoryGap(comparable.box, watch.box) -
      PAPERS * accessoryGap(comparable.papers, watch.papers);
    return { value, weight, code, premium };
  });
  const extra = extraWear(prices);
  return prices.map(({ value, weight, premium }) => ({ value: value - extra * premium, weight }));
}
