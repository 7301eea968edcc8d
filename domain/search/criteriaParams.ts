import { LISTING_LIMITS } from '../listings/limits';
import { CONDITIONS } from '../listings/types';
import { nameKey } from '../watches/words';
import {
  NO_FILTERS,
  SEARCH_LIMITS,
  SORTS,
  type SearchCriteria,
  type SearchFilters,
  type Sort,
} from './criteria';

/** Search criteria and sort order as URL parameters. Unset values are omitted. */
type SearchParams = Partial<Record<'q' | 'sort' | keyof SearchFilters, string>>;

/** A free-text brand can contain a comma, which is the separator of choices. */
const escapeChoice = (choice: string) => choice.replace(/~/g, '~0').replace(/,/g, '~1');
const unescapeChoice = (choice: string) => choice.replace(/~1/g, ',').replace(/~0/g, '~');

function toText(value: SearchFilters[keyof SearchFilters]): string {
  if (Array.isArray(value)) return value.map(escapeChoice).join(',');
  return value === null || value === false ? '' : String(Number(value));
}

export function toSearchParams(
  { query, filters }: SearchCriteria,
  sort: Sort = 'relevance',
): SearchParams {
  const entries = [
    ['q', query],
    ...Object.entries(filters).map(([field, value]) => [field, toText(value)]),
    ['sort', sort === 'relevance' ? '' : sort],
  ];
  return Object.fromEntries(entries.filter(([, text]) => text !== ''));
}

/** Parses the untrusted `params`. Invalid values are treated as unset. */
export function fromSearchParams(params: Partial<Record<keyof SearchParams, unknown>> = {}): {
  criteria: SearchCriteria;
  sort: Sort;
} {
  const readText = (name: keyof SearchParams) => {
    const value = params[name];
    return typeof value === 'string' ? value : '';
  };
  const readNumber = (name: keyof SearchParams) =>
    /^\d{1,9}$/.test(readText(name)) ? Number(readText(name)) : null;
  const readChoices = (name: keyof SearchParams) =>
    [...new Set(readText(name).split(',').map(unescapeChoice))]
      .filter((choice) => choice !== '' && choice.length <= LISTING_LIMITS.brandLength)
      .slice(0, SEARCH_LIMITS.choices);

  const filters: SearchFilters = {
    brands: readChoices('brands'),
    cities: readChoices('cities'),
    conditions: readChoices('conditions').flatMap((choice) =>
      CONDITIONS.filter((c) => c === choice),
    ),
    minPrice: readNumber('minPrice'),
    maxPrice: readNumber('maxPrice'),
    minYear: readNumber('minYear'),
    maxYear: readNumber('maxYear'),
    box: readText('box') === '1',
    papers: readText('papers') === '1',
  };
  return {
    criteria: { query: readText('q'), filters },
    sort: SORTS.find((sort) => sort === readText('sort')) ?? 'relevance',
  };
}

const joinSorted = (parts: string[]): string => parts.filter(Boolean).sort().join();

/** Compares `a` and `b`, ignoring case, spacing, punctuation and the order of words and choices. */
export function sameCriteria(a: SearchCriteria, b: SearchCriteria): boolean {
  const isEqualBy = (read: (criteria: SearchCriteria) => string) => read(a) === read(b);
  const fields = Object.keys(NO_FILTERS) as (keyof SearchFilters)[];
  return (
    fields.every((field) =>
      isEqualBy(({ filters }) => joinSorted(toText(filters[field]).split(','))),
    ) &&
    (isEqualBy(({ query }) => nameKey(query)) ||
      isEqualBy(({ query }) => joinSorted(query.split(/\s+/).map(nameKey))))
  );
}
