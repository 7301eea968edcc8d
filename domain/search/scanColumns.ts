import { HAS_BOX, HAS_PAPERS, type Columns } from '../catalogue/columns';
import { oncePer } from '../catalogue/oncePer';
import { flagsFor, type Segment } from '../catalogue/segments';
import { CONDITIONS } from '../listings/types';
import type { SearchFilters } from './criteria';
import type { FilterGroup } from './filterGroups';

const MAX_BOUND = 2 ** 30 - 1;
const EXTRAS = [0, HAS_BOX, HAS_PAPERS, HAS_BOX | HAS_PAPERS];

/** A listing's failure mask has the bit of each filter that excludes it. */
export const FILTER_BITS: Record<FilterGroup, number> = {
  brands: 1,
  conditions: 2,
  box: 4,
  papers: 8,
  price: 16,
  year: 32,
  cities: 64,
};
const MASK_COUNT = 128;

/** Every combination of condition, box and papers. */
export const STATES = CONDITIONS.flatMap((condition) =>
  EXTRAS.map((extras) => ({
    condition,
    box: (extras & HAS_BOX) > 0,
    papers: (extras & HAS_PAPERS) > 0,
  })),
);

/**
 * Returns typed copies of the filtered columns. `group` identifies a listing's brand and state
 * together, so that one lookup filters and counts both.
 */
export const getFilterColumns = oncePer(({ listings, watches, names }: Columns) => {
  const group = listings.watch.map((watch, index) => {
    const brand = names.brand[watches.name[watch] ?? 0] ?? 0;
    const state = (listings.condition[index] ?? 0) * EXTRAS.length + (listings.extras[index] ?? 0);
    return brand * STATES.length + state;
  });
  return {
    group: new Int32Array(group),
    watch: new Int32Array(listings.watch),
    seller: new Int32Array(listings.seller),
    city: new Int32Array(listings.city),
    price: new Int32Array(listings.price),
    year: new Int32Array(listings.year),
  };
});

export const isExcluded = (selectedOptions: readonly string[], option: string) =>
  selectedOptions.length > 0 && !selectedOptions.includes(option);

function buildGroupMasks(brands: string[], filters: SearchFilters): Uint8Array {
  const stateMasks = STATES.map(
    ({ condition, box, papers }) =>
      (isExcluded(filters.conditions, condition) ? FILTER_BITS.conditions : 0) |
      (filters.box && !box ? FILTER_BITS.box : 0) |
      (filters.papers && !papers ? FILTER_BITS.papers : 0),
  );
  const excludedBrandMasks = stateMasks.map((mask) => mask | FILTER_BITS.brands);
  const groupMasks = new Uint8Array(brands.length * STATES.length);
  brands.forEach((brand, index) =>
    groupMasks.set(
      isExcluded(filters.brands, brand) ? excludedBrandMasks : stateMasks,
      index * STATES.length,
    ),
  );
  return groupMasks;
}

/** Sums `groupCounts` by brand and by state, each ignoring the filter that it is shown in. */
function splitGroupCounts(groupCounts: Int32Array, groupMasks: Uint8Array) {
  const brands = new Array<number>(groupCounts.length / STATES.length).fill(0);
  const states = STATES.map(() => 0);
  for (let group = 0; group < groupCounts.length; group++) {
    const count = groupCounts[group];
    if (!count) continue;
    const mask = groupMasks[group];
    const brand = Math.floor(group / STATES.length);
    const state = group % STATES.length;
    if (mask === 0 || mask === FILTER_BITS.brands) brands[brand] = (brands[brand] ?? 0) + count;
    if (mask === 0 || mask === FILTER_BITS.conditions) states[state] = (states[state] ?? 0) + count;
  }
  return { brands, states };
}

export type Scan = ReturnType<typeof scanColumns>;

/**
 * Returns the positions of the listings that pass `filters` and whose watch has a non-zero entry in
 * `qualities`. Also counts each filter's options as if that filter were unset, and the excluded
 * listings by failure mask. It runs on every keystroke without a JIT, so the loop makes no calls.
 */
export function scanColumns(
  { columns, replaced }: Pick<Segment, 'columns' | 'replaced'>,
  qualities: Uint8Array,
  filters: SearchFilters,
  hiddenSellers: Iterable<string> = [],
) {
  const { group, watch, seller, city, price, year } = getFilterColumns(columns);
  const hiddenFlags = flagsFor(columns.sellers, hiddenSellers);
  const cityFlags = flagsFor(columns.cities, filters.cities);
  const groupMasks = buildGroupMasks(columns.brands, filters);
  const [minPrice, maxPrice] = [filters.minPrice ?? 0, filters.maxPrice ?? MAX_BOUND];
  // A missing year is stored as 0, which any year filter excludes.
  const [minYear, maxYear] = [Math.max(1, filters.minYear ?? 1), filters.maxYear ?? MAX_BOUND];

  const hasHiddenSellers = hiddenFlags.includes(1);
  const hasCityFilter = filters.cities.length > 0;
  const hasPriceFilter = filters.minPrice !== null || filters.maxPrice !== null;
  const hasYearFilter = filters.minYear !== null || filters.maxYear !== null;
  const { price: priceBit, year: yearBit, cities: cityBit } = FILTER_BITS;

  const groupCounts = new Int32Array(groupMasks.length);
  const cityCounts = new Int32Array(columns.cities.length);
  const countsByMask = new Int32Array(MASK_COUNT);
  const positions = new Int32Array(watch.length);
  let matchCount = 0;

  for (let index = 0, listingCount = watch.length; index < listingCount; index++) {
    if (qualities[watch[index] ?? 0] === 0 || replaced[index]) continue;
    if (hasHiddenSellers && hiddenFlags[seller[index] ?? 0]) continue;

    const cityIndex = city[index] ?? 0;
    let mask = hasCityFilter && !cityFlags[cityIndex] ? cityBit : 0;
    if (hasPriceFilter) {
      const listingPrice = price[index] ?? 0;
      if (listingPrice < minPrice || listingPrice > maxPrice) mask |= priceBit;
    }
    if (hasYearFilter) {
      const listingYear = year[index] ?? 0;
      if (listingYear < minYear || listingYear > maxYear) mask |= yearBit;
    }

    const groupIndex = group[index] ?? 0;
    if (mask === 0) groupCounts[groupIndex] = (groupCounts[groupIndex] ?? 0) + 1;
    mask |= groupMasks[groupIndex] ?? 0;
    if (mask === 0 || mask === cityBit) cityCounts[cityIndex] = (cityCounts[cityIndex] ?? 0) + 1;
    if (mask === 0) positions[matchCount++] = index;
    else countsByMask[mask] = (countsByMask[mask] ?? 0) + 1;
  }
  return {
    ...splitGroupCounts(groupCounts, groupMasks),
    cities: [...cityCounts],
    positions: positions.subarray(0, matchCount),
    countsByMask,
  };
}
