import { adjustPrices } from './adjustPrices';
import type { Comparable, Estimate, Watch } from './estimate';
import type { Ranked } from './rankCandidates';
import { middleOf, sumOf, type Weighted } from './weighted';
import { weighNearest } from './weighNearest';

/** Turns a mean deviation into a range that holds four prices in five. */
const DEVIATIONS = 1.8;
/** One absurd price widens the range no more than one of double or half the middle. */
const MAX_DEVIATION = Math.LN2;
/** The deviation to expect before looking at prices, which grows when nothing is near. */
const DOUBT = { least: 0.11, perDistance: 0.055, weight: 1.5 };
/** A range whose top is more than this many times its bottom can't judge a price. */
const MAX_USEFUL_SPAN = 2.5;

/** Half the range, in log price. Few neighbours can agree by luck, so a doubt is averaged in. */
function halfRange(prices: Weighted[], centre: number, nearestDistance: number): number {
  const scatter = sumOf(
    prices,
    ({ value, weight }) => weight * Math.min(MAX_DEVIATION, Math.abs(value - centre)),
  );
  const doubt = Math.min(MAX_DEVIATION, DOUBT.least + DOUBT.perDistance * nearestDistance);
  return (
    (DEVIATIONS * (scatter + DOUBT.weight * doubt)) /
    (sumOf(prices, ({ weight }) => weight) + DOUBT.weight)
  );
}

/** The estimate that the nearest of the ranked comparables give; null when there are none. */
export function estimateFrom<C extends Comparable>(
  watch: Watch,
  ranked: Ranked<C>[],
): Estimate<C> | null {
  const [nearest] = ranked;
  if (!nearest) return null;

  const { neighbours, corroborated } = weighNearest(ranked);
  const prices = adjustPrices(watch, neighbours);
  const centre = middleOf(prices);
  const half = halfRange(prices, centre, nearest.distance);
  const low = Math.round(Math.exp(centre - half));
  const high = Math.round(Math.exp(centre + half));

  const comparables = neighbours.map(({ comparable }) => comparable);
  const saleCount = comparables.filter(({ kind }) => kind === 'sale').length;
  return {
    low,
    mid: Math.round(Math.exp(centre)),
    high,
    comparables,
    saleCount,
    askingCount: comparables.length - saleCount,
    thin: !corroborated || high > MAX_USEFUL_SPAN * low,
  };
}
