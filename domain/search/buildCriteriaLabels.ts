import type { Translate } from '@/locales/types';
import { leftToRight } from '../language/bidi';
import type { Language } from '../language/languages';
import { formatShekels } from '../money/formatShekels';
import { cityName } from '../places/cities';
import { brandName } from '../watches/brands';
import type { SearchFilters } from './criteria';
import { RANGE_BOUNDS, type RangeGroup } from './filterGroups';

export interface CriteriaLabel {
  /** Unique among the labels of one search. */
  key: string;
  label: string;
  /** The filter values that remove this filter. */
  removal: Partial<SearchFilters>;
}

function formatRange(group: RangeGroup, filters: SearchFilters, t: Translate): string | null {
  const formatBound = group === 'price' ? formatShekels : String;
  const [min, max] = RANGE_BOUNDS[group].map((bound) => {
    const value = filters[bound];
    return value === null ? null : formatBound(value);
  });
  if (min && max) return leftToRight(min === max ? min : `${min}–${max}`);
  if (min) return t(`search.range.${group}.from`, { min });
  if (max) return t(`search.range.${group}.upTo`, { max });
  return null;
}

/** Returns one label per selected option, range and accessory in `filters`. */
export function buildCriteriaLabels(
  filters: SearchFilters,
  language: Language,
  t: Translate,
): CriteriaLabel[] {
  const buildOptionLabels = <Option extends string>(
    group: keyof SearchFilters,
    options: Option[],
    formatOption: (option: Option) => string,
  ) =>
    options.map((option) => ({
      key: `${group}:${option}`,
      label: formatOption(option),
      removal: { [group]: options.filter((other) => other !== option) },
    }));

  const buildRangeLabels = (group: RangeGroup) => {
    const label = formatRange(group, filters, t);
    const [minBound, maxBound] = RANGE_BOUNDS[group];
    return label ? [{ key: group, label, removal: { [minBound]: null, [maxBound]: null } }] : [];
  };

  const buildAccessoryLabels = (group: 'box' | 'papers') =>
    filters[group]
      ? [{ key: group, label: t(`search.${group}`), removal: { [group]: false } }]
      : [];

  return [
    ...buildOptionLabels('brands', filters.brands, (brand) => brandName(brand, language)),
    ...buildRangeLabels('price'),
    ...buildRangeLabels('year'),
    ...buildOptionLabels('conditions', filters.conditions, (condition) =>
      t(`common.condition.${condition}`),
    ),
    ...buildAccessoryLabels('box'),
    ...buildAccessoryLabels('papers'),
    ...buildOptionLabels('cities', filters.cities, (city) => cityName(city, language)),
  ];
}
