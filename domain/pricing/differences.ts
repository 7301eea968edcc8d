import type { Watch } from './estimate';

/** 1 if only `a` has the accessory, -1 if only `b` has, 0 if they agree or either is unknown. */
export const accessoryGap = (a: Watch['box'], b: Watch['box']): number =>
  typeof a === 'boolean' && typeof b === 'boolean' ? Number(a) - Number(b) : 0;

/** How much newer `a` is, on a scale where each further year matters less. 0 if either is unknown. */
export function yearGap(a: Watch, b: Watch): number {
  const years = a.year && b.year ? a.year - b.year : 0;
  return Math.sign(years) * Math.log1p(Math.abs(years));
}

/** 1 if only `a` has a `year`, -1 if only `b` has one, and otherwise 0. */
export const getKnownYearGap = (a: Watch, b: Watch): number => (a.year ? 1 : 0) - (b.year ? 1 : 0);
