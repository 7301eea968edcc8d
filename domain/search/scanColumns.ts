import { HAS_BOX, HAS_PAPERS } from '../catalogue/columns';
import { flagsFor, type Segment } from '../catalogue/segments';
import { CONDITIONS } from '../listings/types';
import type { SearchFilters } from './criteria';

const HIGHEST = 2 ** 30 - 1;

const allowed = (table: readonly string[], chosen: readonly string[]): Uint8Array =>
  chosen.length > 0 ? flagsFor(table, chosen) : new Uint8Array(table.length).fill(1);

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
  const { watch, seller, city, condition, extras, price, year } = columns.listings;
  const [nameOf, brandOf] = [columns.watches.name, columns.names.brand];
  const hidden = flagsFor(columns.sellers, hiddenSellers);
  const brandAllowed = allowed(columns.brands, filters.brands);
  const cityAllowed = allowed(columns.cities, filters.cities);
  const conditionAllowed = allowed(CONDITIONS, filters.conditions);
  const wantedExtras = (filters.box ? HAS_BOX : 0) | (filters.papers ? HAS_PAPERS : 0);
  const bothExtras = HAS_BOX | HAS_PAPERS;
  const [minPrice, maxPrice] = [filters.minPrice ?? 0, filters.maxPrice ?? HIGHEST];
  // A missing year is stored as 0, which any year filter leaves out.
  const [minYear, maxYear] = [Math.max(1, filters.minYear ?? 1), filters.maxYear ?? HIGHEST];

  const [anyReplaced, anyHidden] = [replaced.includes(1), hidden.includes(1)];
  const [byBrand, byCity] = [filters.brands.length > 0, filters.cities.length > 0];
  const byCondition = filters.conditions.length > 0;
  const byPrice = filters.minPrice !== null || filters.maxPrice !== null;
  const byYear = filters.minYear !== null || filters.maxYear !== null;

  const brands = columns.brands.map(() => 0);
  const cities = columns.cities.map(() => 0);
  const conditions = CONDITIONS.map(() => 0);
  /** By value of the `extras` column. */
  const sets = [0, 0, 0, 0];
  /** How many listings each filter alone keeps out. */
  const keptOut = { brands: 0, cities: 0, conditions: 0, price: 0, year: 0, box: 0, papers: 0 };
  const positions = new Int32Array(watch.length);
  let total = 0;

  for (let at = 0, count = watch.length; at < count; at++) {
    const itsWatch = watch[at] ?? 0;
    if (qualities[itsWatch] === 0) continue;
    if ((anyReplaced && replaced[at]) || (anyHidden && hidden[seller[at] ?? 0])) continue;

    let failed: keyof typeof keptOut | null = null;
    if (byPrice) {
      const itsPrice = price[at] ?? 0;
      if (itsPrice < minPrice || itsPrice > maxPrice) failed = 'price';
    }
    if (byYear) {
      const itsYear = year[at] ?? 0;
      if (itsYear < minYear || itsYear > maxYear) {
        if (failed) continue;
        failed = 'year';
      }
    }
    const itsSet = extras[at] ?? 0;
    const lacking = wantedExtras & ~itsSet;
    if (lacking) {
      if (failed || lacking === bothExtras) continue;
      failed = lacking === HAS_BOX ? 'box' : 'papers';
    }
    const itsCity = city[at] ?? 0;
    if (byCity && !cityAllowed[itsCity]) {
      if (failed) continue;
      failed = 'cities';
    }
    const itsCondition = condition[at] ?? 0;
    if (byCondition && !conditionAllowed[itsCondition]) {
      if (failed) continue;
      failed = 'conditions';
    }
    const itsBrand = brandOf[nameOf[itsWatch] ?? 0] ?? 0;
    if (byBrand && !brandAllowed[itsBrand]) {
      if (failed) continue;
      failed = 'brands';
    }

    if (failed) keptOut[failed]++;
    else {
      positions[total++] = at;
      sets[itsSet] = (sets[itsSet] ?? 0) + 1;
    }
    if (!failed || failed === 'brands') brands[itsBrand] = (brands[itsBrand] ?? 0) + 1;
    if (!failed || failed === 'cities') cities[itsCity] = (cities[itsCity] ?? 0) + 1;
    if (!failed || failed === 'conditions') {
      conditions[itsCondition] = (conditions[itsCondition] ?? 0) + 1;
    }
  }
  return { positions: positions.subarray(0, total), brands, cities, conditions, sets, keptOut };
}
