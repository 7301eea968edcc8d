import type { Estimate } from './estimate';

type Verdict = 'below' | 'within' | 'above';

/** Where a price stands against the fair range, whose ends are within it. Null on thin evidence. */
export function verdictFor(
  price: number,
  estimate: Pick<Estimate, 'low' | 'high' | 'thin'> | null,
): Verdict | null {
  if (!estimate || estimate.thin || !(price > 0)) return null;
  if (price < estimate.low) return 'below';
  return price > estimate.high ? 'above' : 'within';
}
