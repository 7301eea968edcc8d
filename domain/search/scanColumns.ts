import { HAS_BOX, HAS_PAPERS, type Columns } from '../catalogue/columns';
import { oncePer } from '../catalogue/oncePer';
import { flagsFor, type Segment } from '../catalogue/segments';
import { CONDITIONS } from '../listings/types';
import type { SearchFilters } from './criteria';
import type { FilterGroup } from './filterGroups';

const HIGHEST = 2 ** 30 - 1;
const EXTRAS = [0, HAS_BOX, HAS_PAPERS, HAS_BOX | HAS_PAPERS];

/** Every mix of condition, box and papers. They are few, so each is judged and counted as one. */
export const STATES = CONDITIONS.flatMap((condition) =>
  EXTRAS.map((has) => ({ condition, box: (has & HAS_BOX) > 0, papers: (has & HAS_PAPERS) > 0 })),
);

/** Each listing's brand and state, which the snapshot holds only indirectly. */
export const filterColumns = oncePer(({ listings, watches, names }: Columns) => ({
  brand: listings.watch.map((watch) => names.brand[watches.name[watch] ?? 0] ?? 0),
  state: listings.extras.map((has, at) => (listings.condition[at] ?? 0) * EXTRAS.length + has),
}));

export const excludes = (chosen: readonly string[], option: string) =>
  chosen.length > 0 && !chosen.includes(option);

function failedBy(filters: SearchFilters, state: (typeof STATES)[number]) {
  const failed: FilterGroup[] = (['box', 'papers'] as const).filter((f) => filters[f] && !state[f]);
  if (excludes(filters.conditions, state.condition)) failed.push('conditions');
  return failed.length > 1 ? ('several' as const) : failed[0];
}

export type Scan = ReturnType<typeof scanColumns>;

/**
 * The positions of the listings that pass every filter, among those whose watch has a quality.
 * The same pass counts each filter's options as if that filter were unset. It runs on every
 * keystroke in an interpreter, so the loop makes no calls.
 */
export function scanColumns(
  { columns, replaced }: Pick<Segment, 'columns' | 'replaced'>,
  qualities: Uint8Array,
  filters: SearchFilters,
  hiddenSellers: Iterable<string> = [],
) {
  const { watch, seller, city, price, year } = columns.listings;
  const { brand, state } = filterColumns(columns);
  const hidden = flagsFor(columns.sellers, hiddenSellers);
  const brandFails = columns.brands.map((option) => excludes(filters.brands, option));
  const cityFails = columns.cities.map((option) => excludes(filters.cities, option));
  const stateFails = STATES.map((option) => failedBy(filters, option));
  const [minPrice, maxPrice] = [filters.minPrice ?? 0, filters.maxPrice ?? HIGHEST];
  // A missing year is stored as 0, which any year filter leaves out.
  const [minYear, maxYear] = [Math.max(1, filters.minYear ?? 1), filters.maxYear ?? HIGHEST];

  const anyHidden = hidden.includes(1);
  const [byBrand, byCity] = [filters.brands.length > 0, filters.cities.length > 0];
  const byPrice = filters.minPrice !== null || filters.maxPrice !== null;
  const byYear = filters.minYear !== null || filters.maxYear !== null;

  const brands = columns.brands.map(() => 0);
  const cities = columns.cities.map(() => 0);
  const states = STATES.map(() => 0);
  /** How many listings each filter alone keeps out. */
  const keptOut = { brands: 0, cities: 0, conditions: 0, price: 0, year: 0, box: 0, papers: 0 };
  const positions = new Int32Array(watch.length);
  let total = 0;

  for (let at = 0, count = watch.length; at < count; at++) {
    if (qualities[watch[at] ?? 0] === 0 || replaced[at]) continue;
    if (anyHidden && hidden[seller[at] ?? 0]) continue;

    const itsState = state[at] ?? 0;
    let failed = stateFails[itsState];
    if (failed === 'several') continue;
    if (byPrice) {
      const itsPrice = price[at] ?? 0;
      if (itsPrice < minPrice || itsPrice > maxPrice) {
        if (failed) continue;
        failed = 'price';
      }
    }
    if (byYear) {
      const itsYear = year[at] ?? 0;
      if (itsYear < minYear || itsYear > maxYear) {
        if (failed) continue;
        failed = 'year';
      }
    }
    const itsCity = city[at] ?? 0;
    if (byCity && cityFails[itsCity]) {
      if (failed) continue;
      failed = 'cities';
    }
    const itsBrand = brand[at] ?? 0;
    if (byBrand && brandFails[itsBrand]) {
      if (failed) continue;
      failed = 'brands';
    }

    if (failed) keptOut[failed]++;
    else positions[total++] = at;
    if (!failed || failed === 'brands') brands[itsBrand] = (brands[itsBrand] ?? 0) + 1;
    if (!failed || failed === 'cities') cities[itsCity] = (cities[itsCity] ?? 0) + 1;
    if (!failed || failed === 'conditions') states[itsState] = (states[itsState] ?? 0) + 1;
  }
  return { positions: positions.subarray(0, total), brands, cities, states, keptOut };
}
