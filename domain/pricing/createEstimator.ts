import type { Comparable, Estimate, Watch } from './estimate';
import { estimateFrom } from './estimateFrom';
import { indexComparables } from './indexComparables';
import { rankCandidates } from './rankCandidates';

const ENOUGH_SALES = 5;
/** Sales this much further off than the nearest comparable are of another watch, or too old. */
const SALES_REACH = 3;

/**
 * Estimates a watch's fair price, or gives null when nothing is comparable. Sales alone are used
 * once there are enough like the watch; until then asking prices join them. Ages are counted
 * from `now`, or from the newest comparable. docs/fair-price.md explains the method.
 */
export function createEstimator<C extends Comparable>(
  comparables: readonly C[],
  now?: Date,
): (watch: Watch) => Estimate<C> | null {
  const priced = comparables.filter(({ price }) => Number.isFinite(price) && price > 0);
  const time =
    now?.getTime() ?? priced.reduce((latest, { at }) => Math.max(latest, at?.getTime() || 0), 0);
  const findCandidates = indexComparables(priced);

  return (watch) => {
    const { subject, candidates } = findCandidates(watch);
    const ranked = rankCandidates(subject, candidates, time);
    const reach = (ranked[0]?.distance ?? 0) + SALES_REACH;
    const sales = ranked.filter(({ comparable }) => comparable.kind === 'sale');
    const enough = sales.filter(({ distance }) => distance <= reach).length >= ENOUGH_SALES;
    const fromSales = enough ? estimateFrom(watch, sales) : null;
    return fromSales && !fromSales.thin ? fromSales : estimateFrom(watch, ranked);
  };
}
