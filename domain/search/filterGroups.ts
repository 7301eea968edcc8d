import { NO_FILTERS, type SearchCriteria, type SearchFilters } from './criteria';

/** The filters of the UI. The two bounds of a range form one group. */
export const FILTER_GROUPS = [
  'brands',
  'cities',
  'conditions',
  'price',
  'year',
  'box',
  'papers',
] as const;
export type FilterGroup = (typeof FILTER_GROUPS)[number];

export type CriteriaPart = FilterGroup | 'query';

export const RANGE_BOUNDS = {
  price: ['minPrice', 'maxPrice'],
  year: ['minYear', 'maxYear'],
} as const;
export type RangeGroup = keyof typeof RANGE_BOUNDS;

export function withoutPart(
  { query, filters }: SearchCriteria,
  part: CriteriaPart,
): SearchCriteria {
  if (part === 'query') return { query: '', filters };
  const fields = part === 'price' || part === 'year' ? RANGE_BOUNDS[part] : [part];
  const cleared = Object.fromEntries(fields.map((field) => [field, NO_FILTERS[field]]));
  return { query, filters: { ...filters, ...cleared } };
}

/** The ranges whose minimum is above their maximum. */
export const invertedRanges = (filters: SearchFilters): RangeGroup[] =>
  (['price', 'year'] as const).filter((range) => {
    const [min, max] = RANGE_BOUNDS[range];
    return (filters[min] ?? -Infinity) > (filters[max] ?? Infinity);
  });
