export const COLLAPSED_OPTION_COUNT = 5;

export interface FilterOption<Value extends string = string> {
  value: Value;
  label: string;
  count: number;
}

/** Options that have results or are in `selectedValues`, by descending result count. */
export function buildFilterOptions(
  counts: ReadonlyMap<string, number>,
  selectedValues: readonly string[],
  formatLabel: (value: string) => string,
): FilterOption[] {
  return [...new Set([...counts.keys(), ...selectedValues])]
    .map((value) => ({ value, label: formatLabel(value), count: counts.get(value) ?? 0 }))
    .sort((a, b) => b.count - a.count || (a.value < b.value ? -1 : 1));
}

/** The first `COLLAPSED_OPTION_COUNT` options, plus any later one in `selectedValues`. */
export const collapseOptions = <Value extends string>(
  options: FilterOption<Value>[],
  selectedValues: readonly Value[],
): FilterOption<Value>[] =>
  options.filter(
    ({ value }, index) => index < COLLAPSED_OPTION_COUNT || selectedValues.includes(value),
  );

export function sortOptionsByLabel<Value extends string>(
  options: FilterOption<Value>[],
  locale: string,
): FilterOption<Value>[] {
  const collator = new Intl.Collator(locale);
  return [...options].sort((a, b) => collator.compare(a.label, b.label));
}
