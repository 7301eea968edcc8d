import type { PriceRange } from './estimate';

const PRECISION_ILS = 100;

/** Rounds `low` down and `high` up, so that the range does not imply false precision. */
export const roundRange = <Range extends PriceRange>(range: Range): Range => ({
  ...range,
  low: Math.floor(range.low / PRECISION_ILS) * PRECISION_ILS,
  high: Math.ceil(range.high / PRECISION_ILS) * PRECISION_ILS,
});
